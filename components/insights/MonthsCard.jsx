import { View } from 'react-native';
import { openMonth } from '@/actions/insights';
import { Legend } from '@/components/diary/MarkLegend';
import { MEDICINE_KEY, MonthFigures } from '@/components/diary/MonthFigures';
import { Card } from '@/components/ui/Card';
import { FirstFew } from '@/components/ui/FirstFew';
import { Tappable } from '@/components/ui/Tappable';
import { Heading } from '@/components/ui/Text';
import { countDays } from '@/lib/report/counts';
import { sinceDiaryBegan } from '@/lib/report/history';
import { earlier, lastWholeMonths, monthOf, splitRange } from '@/lib/report/ranges';
import { monthSentence } from '@/lib/report/wording';

const FEWEST_MONTHS = 3;
const MONTHS_AT_ONCE = 13;

function MonthRow({ history, from, to, keys }) {
	const month = countDays(history, { from, to, keys });
	return (
		<Tappable
			aria-label={monthSentence(month)}
			className="border-t border-line py-2.5"
			onPress={() => openMonth(monthOf(from))}
		>
			<MonthFigures month={month} />
		</Tappable>
	);
}

/** A row for each month since `from`, newest first. A short range still gets the last three. */
export function MonthsCard({ history, from, keys }) {
	const least = lastWholeMonths(FEWEST_MONTHS, history.to);
	const range = sinceDiaryBegan(history, {
		...least,
		from: earlier(`${monthOf(from)}-01`, least.from),
	});
	return (
		<Card className="px-3">
			<View className="flex-row flex-wrap items-center justify-between gap-x-3 py-3">
				<Heading variant="strong" className="max-w-full">
					Symptom days by month
				</Heading>
				<Legend items={[MEDICINE_KEY]} className="max-w-full" />
			</View>
			<FirstFew
				items={splitRange(range, 'month').reverse()}
				count={MONTHS_AT_ONCE}
				moreLabel="Earlier months"
			>
				{(month) => <MonthRow key={month.from} history={history} keys={keys} {...month} />}
			</FirstFew>
		</Card>
	);
}
