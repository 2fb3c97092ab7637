import { View } from 'react-native';
import { EntryRow } from '@/components/diary/EntryRow';
import { Text } from '@/components/ui/Text';
import { rowsOfDay } from '@/lib/diary/rows';
import { formatDayAs } from '@/lib/format';
import { countOf } from '@/lib/words';
import { Section, ShortList } from './Section';

/** Each row of some days, with its `day` on the first. A day of steps alone has a line with no row. */
const linesOf = (days) =>
	days.flatMap((day) => {
		const [first, ...rest] = rowsOfDay(day).filter((row) => !row.isContinuing);
		return first || day.steps ? [{ day, row: first }, ...rest.map((row) => ({ row }))] : [];
	});

export function FirstEntries({ days }) {
	if (days.length === 0) return null;
	return (
		<Section title="First entries">
			<ShortList items={linesOf(days)} first={6} what="entries">
				{({ day, row }) => (
					<View className="px-4">
						{day && (
							<View
								className={`flex-row flex-wrap justify-between gap-x-3 pt-2.5 ${row ? '' : 'pb-2.5'}`}
							>
								<Text variant="strong" className="text-sm">
									{formatDayAs(day.day, 'EEE d MMM yyyy')}
								</Text>
								{day.steps && <Text variant="secondary">{countOf(day.steps.count, 'step')}</Text>}
							</View>
						)}
						{row && <EntryRow {...row} isPreview />}
					</View>
				)}
			</ShortList>
		</Section>
	);
}
