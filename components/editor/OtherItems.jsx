import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Field, Input } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { CATEGORIES, fieldLabel } from '@/constants/categories';
import { listOf } from '@/lib/words';

/** The further names that one Save will log, each with its own amount, dose, area or duration. */
export function OtherItems({ others, errors, onChange }) {
	return others.map((item, index) => {
		const { repeats } = CATEGORIES[item.category];
		const label = `${fieldLabel(item.category, repeats)} for ${item.name}`;
		const error = errors[index]?.[repeats]?.message;
		const type = (text) =>
			onChange({
				others: others.map((other) => (other === item ? { ...item, [repeats]: text } : other)),
			});
		return (
			<Field key={`${item.category} ${item.name}`} label={label} error={error}>
				<View className="flex-row items-center">
					<Input
						label={label}
						className="min-w-0 flex-1"
						inputMode={repeats === 'durationMin' ? 'numeric' : 'text'}
						isInvalid={Boolean(error)}
						value={item[repeats]}
						onChangeText={type}
					/>
					<IconButton
						label={`Remove ${item.name}`}
						icon="close"
						tint="muted"
						onPress={() => onChange({ others: others.filter((other) => other !== item) })}
					/>
				</View>
			</Field>
		);
	});
}

function itemText(item) {
	const { repeats } = CATEGORIES[item.category];
	const detail = item[repeats].trim();
	return [item.name, detail, detail && repeats === 'durationMin' && 'min']
		.filter(Boolean)
		.join(' ');
}

/** Sits beside Save, because on a small screen the doses that chips fill in are out of sight. */
export function PickedSummary({ draft }) {
	return (
		<Text variant="secondary" aria-live="polite" numberOfLines={4}>
			{`Saves ${listOf([draft, ...draft.others].map(itemText))}`}
		</Text>
	);
}
