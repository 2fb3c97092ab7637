import { useLocalSearchParams, useNavigation } from 'expo-router';
import { View } from 'react-native';
import { openEntry } from '@/actions/navigation';
import { MonthFigures } from '@/components/diary/MonthFigures';
import { SeverityBadge } from '@/components/diary/SeverityBadge';
import { Card } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { FirstFew } from '@/components/ui/FirstFew';
import { Tappable } from '@/components/ui/Tappable';
import { Heading, Text } from '@/components/ui/Text';
import { EARLIEST_DAY } from '@/constants/time';
import { useToday, useUses24Hours } from '@/hooks/useClock';
import { isDay } from '@/lib/days';
import { countDays, lengthOf } from '@/lib/report/counts';
import { sinceDiaryBegan } from '@/lib/report/history';
import { earlier, lastWholeMonths, monthOf, wholeMonth } from '@/lib/report/ranges';
import { lengthText, momentText, monthSentence } from '@/lib/report/wording';
import { CalendarSection } from './CalendarSection';
import { InsightsPage } from './InsightsPage';

const EPISODES_AT_ONCE = 15;

function EpisodeRow({ episode }) {
	const uses24Hours = useUses24Hours();
	return (
		<Tappable className="border-t border-line py-2" onPress={() => openEntry(episode.entries[0])}>
			<View className="flex-row flex-wrap items-center justify-between gap-x-3">
				<Text variant="strong" className="max-w-full">
					{episode.name}
				</Text>
				{episode.intensity !== null && <SeverityBadge intensity={episode.intensity} />}
			</View>
			<Figures parts={[momentText(episode.start, uses24Hours), lengthText(lengthOf(episode))]} />
		</Tappable>
	);
}

function Month({ history, month, keys }) {
	const navigation = useNavigation();
	const { from, to } = wholeMonth(month);
	const asked = { from, to: earlier(to, history.to), keys };
	const kept = sinceDiaryBegan(history, asked);
	const counts = countDays(history, kept.from <= kept.to ? kept : asked);
	return (
		<>
			<CalendarSection
				month={month}
				keys={keys}
				onMonth={(next) => navigation.setParams({ month: next })}
			/>
			<Card accessible role="group" aria-label={monthSentence(counts)} className="p-3">
				<MonthFigures month={counts} />
			</Card>
			{counts.episodes.length > 0 && (
				<Card className="px-3">
					<Heading variant="strong" className="py-3">
						Episodes that began this month
					</Heading>
					<FirstFew
						key={month}
						items={counts.episodes}
						count={EPISODES_AT_ONCE}
						moreLabel="More episodes"
					>
						{(episode) => <EpisodeRow key={episode.id} episode={episode} />}
					</FirstFew>
				</Card>
			)}
		</>
	);
}

/** The days and episodes behind a month's row. */
export function MonthScreen() {
	const asked = useLocalSearchParams().month;
	const today = useToday();
	const thisMonth = monthOf(today);
	const month = isDay(`${asked}-01`) ? earlier(asked, thisMonth) : thisMonth;
	// One read of everything serves each further step back.
	const from = `${month}-01` < lastWholeMonths(12, today).from ? EARLIEST_DAY : today;
	return (
		<InsightsPage title="Month" from={from}>
			{(history, keys) => <Month history={history} month={month} keys={keys} />}
		</InsightsPage>
	);
}
