import { View } from 'react-native';
import { DateRangeFields } from '@/components/diary/DateRangeFields';
import { SymptomChips } from '@/components/diary/SymptomChips';
import { Segments } from '@/components/ui/Segments';
import { Toggle } from '@/components/ui/Toggle';
import { toggled } from '@/lib/collections';
import { earlier, lastWholeMonths, wholeDiary } from '@/lib/report/ranges';

const OWN_DATES = { label: 'Dates' };
const RANGES = [
	...[3, 12].map((count) => ({
		label: `${count} months`,
		until: (today) => lastWholeMonths(count, today),
	})),
	{ label: 'All', until: wholeDiary },
	OWN_DATES,
];
const EXTRAS = { hasEpisodes: 'List episodes', hasNotes: 'Include notes' };

export const firstChoice = (today) => ({
	range: RANGES[0],
	dates: RANGES[0].until(today),
	keys: null,
	hasEpisodes: false,
	hasNotes: false,
});

export const daysChosen = ({ range, dates }, today) =>
	range === OWN_DATES ? { ...dates, to: earlier(dates.to, today) } : range.until(today);

export function ReportChoices({ choice, symptoms, onChange }) {
	const { range, dates, keys } = choice;
	function toggleSymptom(key) {
		const next = key === null ? [] : toggled(keys ?? [], key);
		onChange({ keys: next.length ? next : null });
	}
	return (
		<View className="gap-2">
			<Segments
				label="Range"
				options={RANGES}
				value={range}
				onChange={(next) => onChange({ range: next })}
			/>
			{range === OWN_DATES && (
				<DateRangeFields
					range={dates}
					onChange={(end) => onChange({ dates: { ...dates, ...end } })}
				/>
			)}
			<SymptomChips symptoms={symptoms} keys={keys} className="-mx-4" onPress={toggleSymptom} />
			<View className="flex-row flex-wrap gap-x-3">
				{Object.entries(EXTRAS).map(([field, label]) => (
					<Toggle
						key={field}
						role="checkbox"
						label={label}
						value={choice[field]}
						className="max-w-full grow basis-[8.6rem] gap-2"
						onChange={(value) => onChange({ [field]: value })}
					/>
				))}
			</View>
		</View>
	);
}
