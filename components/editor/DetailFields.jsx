import { View } from 'react-native';
import { hapticTap } from '@/actions/haptics';
import { Button } from '@/components/ui/Button';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/Field';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { CATEGORIES, COMMON_BODY_AREAS, fieldLabel } from '@/constants/categories';
import { LIMITS } from '@/constants/limits';
import { useRecentEntries } from '@/hooks/data/useHistory';
import { latestByText, nameKey } from '@/lib/diary/names';
import { formatMinutes } from '@/lib/words';

const DURATIONS = [5, 15, 30, 45, 60, 120, 240];
const MOST_AREAS = 10;

function IntensityField({ label, value, onChange }) {
	function choose(intensity) {
		if (intensity === value) return;
		hapticTap();
		onChange(intensity);
	}
	return (
		<View className="gap-1.5">
			<View className="flex-row flex-wrap items-center justify-between">
				<Text variant="label">
					{value === null ? label : `${label}: ${value} of ${LIMITS.intensity}`}
				</Text>
				{value !== null && (
					<Button
						label="Clear"
						aria-label="Clear rating"
						variant="plain"
						className="-my-3 min-h-11 px-1"
						onPress={() => choose(null)}
					/>
				)}
			</View>
			<Slider label={label} value={value} max={LIMITS.intensity} onChange={choose} />
		</View>
	);
}

function TypedField({ choices, choicesLabel, value, onChange, ...props }) {
	const chips = choices && (
		<ChipStrip label={choicesLabel}>
			{choices.map(({ label, text }) => {
				const isChosen = nameKey(text) === nameKey(value);
				return (
					<Chip
						key={text}
						label={label}
						selected={isChosen}
						onPress={() => onChange(isChosen ? '' : text)}
					/>
				);
			})}
		</ChipStrip>
	);
	return <TextField value={value} below={chips} onChangeText={onChange} {...props} />;
}

function BodyAreaField(props) {
	const common = COMMON_BODY_AREAS.map((bodyArea) => ({ bodyArea })).reverse();
	const areas = latestByText([...common, ...(useRecentEntries().data ?? [])], 'bodyArea');
	const choices = areas
		.slice(0, MOST_AREAS)
		.map(({ bodyArea }) => ({ label: bodyArea, text: bodyArea }));
	return <TypedField choices={choices} choicesLabel="Usual areas" {...props} />;
}

function DurationField(props) {
	const choices = DURATIONS.map((minutes) => ({
		label: formatMinutes(minutes),
		text: String(minutes),
	}));
	return (
		<TypedField inputMode="numeric" choices={choices} choicesLabel="Usual lengths" {...props} />
	);
}

const FIELDS = {
	intensity: IntensityField,
	amount: TypedField,
	bodyArea: BodyAreaField,
	durationMin: DurationField,
};

/** The fields that follow the name, as the draft's category lists them. */
export function DetailFields({ draft, errors, onChange }) {
	return CATEGORIES[draft.category].fields
		.filter((field) => field in FIELDS)
		.map((field) => {
			const DetailField = FIELDS[field];
			return (
				<DetailField
					key={field}
					label={fieldLabel(draft.category, field)}
					value={draft[field]}
					error={errors[field]?.message}
					onChange={(value) => onChange({ [field]: value })}
				/>
			);
		});
}
