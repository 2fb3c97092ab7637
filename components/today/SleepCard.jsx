import { useState } from 'react';
import { View } from 'react-native';
import { openNewEntry } from '@/actions/navigation';
import { CategoryIcon } from '@/components/diary/CategoryIcon';
import { EntryRow } from '@/components/diary/EntryRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useUses24Hours } from '@/hooks/useClock';
import { joinDetails, qualityText, sleepTimesText } from '@/lib/diary/describe';
import { isSleep, longestSleep, sleepHours } from '@/lib/diary/sleep';
import { countOf, formatHours } from '@/lib/words';
import { BedtimeBar } from './BedtimeBar';
import { SleepWeek } from './SleepWeek';

/** The sleep of the last of seven days, with all seven at a glance. */
export function SleepCard({ week, isToday }) {
	const uses24Hours = useUses24Hours();
	const [isOpen, setIsOpen] = useState(false);
	const { day, entries } = week.at(-1);
	const sleeps = entries.filter(isSleep);
	const main = longestSleep(sleeps);
	const addSleep = () => openNewEntry('sleep', isToday ? null : day);
	const extras =
		main && joinDetails([qualityText(main), sleeps.length > 1 && countOf(sleeps.length, 'sleep')]);

	return (
		<Card>
			<Tappable
				aria-expanded={main ? isOpen : undefined}
				className="flex-row flex-wrap items-center gap-x-2 gap-y-1 p-3"
				onPress={main ? () => setIsOpen(!isOpen) : addSleep}
			>
				<View className="max-w-full grow">
					<View className="flex-row items-center gap-2.5">
						<CategoryIcon category="sleep" />
						<Text variant="figure">{main ? formatHours(sleepHours(sleeps)) : '–'}</Text>
					</View>
					<Text variant="secondary">
						{main ? sleepTimesText(main, uses24Hours) : 'No sleep logged'}
					</Text>
					{Boolean(extras) && <Text variant="secondary">{extras}</Text>}
				</View>
				<SleepWeek week={week} />
			</Tappable>
			{main && isOpen && (
				<View role="group" aria-label="Sleeps on this day" className="border-t border-line">
					{sleeps.map((sleep) => (
						<EntryRow key={sleep.id} entry={sleep} className="px-3" />
					))}
					<Button label="Add another sleep" icon="add" variant="plain" onPress={addSleep} />
				</View>
			)}
			{isToday && <BedtimeBar />}
		</Card>
	);
}
