import { View } from 'react-native';
import { FirstFew } from '@/components/ui/FirstFew';
import { TABULAR, Text } from '@/components/ui/Text';
import { formatDayAs } from '@/lib/format';
import { earlier, monthOf, splitRange, wholeMonth, within } from '@/lib/report/ranges';
import { Bar } from '../Bar';

const MONTHS_AT_ONCE = 6;
const LONGEST_MONTH = 31;

/** The days on which a medicine was `taken`, for each month from its last back to its first. */
export function DaysEachMonth({ taken, history }) {
	const [first, last] = [taken[0], taken.at(-1)].map(({ day }) => wholeMonth(monthOf(day)));
	const months = splitRange({ from: first.from, to: earlier(last.to, history.to) }, 'month');
	return (
		<View className="gap-1">
			<Text variant="caption">Days taken, of the days logged</Text>
			<FirstFew items={months.reverse()} count={MONTHS_AT_ONCE} moreLabel="Earlier months">
				{(month) => {
					const count = within(taken, month).length;
					const logged = within(history.days, month).length;
					return (
						<View key={month.from} accessible className="flex-row flex-wrap items-center gap-x-2">
							<Text className="min-w-[4.25rem] text-sm">{formatDayAs(month.from, 'MMM yyyy')}</Text>
							<Bar share={count / LONGEST_MONTH} className="bg-medication" />
							<Text style={TABULAR} className="min-w-[3.75rem] text-right text-sm">
								{logged ? `${count} of ${logged}` : 'Not logged'}
							</Text>
						</View>
					);
				}}
			</FirstFew>
		</View>
	);
}
