import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { openNewEntry } from '@/actions/navigation';
import { useSettings } from '@/hooks/data/useSettings';
import { mainNight, nightsOf } from '@/lib/diary/nights';
import { BedtimeBar, BedtimeButton } from './BedtimeControls';
import { SleepCard } from './SleepCard';
import { SleepDetails } from './SleepDetails';
import { StepsCard } from './StepsCard';

const LARGEST_TEXT_SIDE_BY_SIDE = 1.2;

/** The steps and sleep cards for the last of seven days. */
export function SleepAndSteps({ week, isToday }) {
	// On a phone, widths in rem do not follow the text size as they do in a browser.
	const isStacked = useWindowDimensions().fontScale > LARGEST_TEXT_SIDE_BY_SIDE;
	const [isOpen, setIsOpen] = useState(false);
	const inBedSince = useSettings().data?.wentToBedAt;
	const { day, steps } = week.at(-1);
	const night = mainNight(nightsOf(week.slice(-2).flatMap(({ entries }) => entries)), day);
	const addSleep = () => openNewEntry('sleep', isToday ? null : day);

	return (
		<View className="gap-2">
			<View className="flex-row flex-wrap gap-2">
				<View className={isStacked ? 'w-full' : 'max-w-full grow basis-[7.125rem]'}>
					<StepsCard day={day} steps={steps} />
				</View>
				<View className="max-w-full grow-[5] basis-[10.25rem]">
					<SleepCard
						week={week}
						night={night}
						isOpen={isOpen}
						onPress={night ? () => setIsOpen(!isOpen) : addSleep}
					>
						{isToday && !inBedSince && <BedtimeButton />}
					</SleepCard>
				</View>
			</View>
			{isToday && inBedSince && <BedtimeBar since={inBedSince} />}
			{night && isOpen && <SleepDetails week={week} night={night} onAdd={addSleep} />}
		</View>
	);
}
