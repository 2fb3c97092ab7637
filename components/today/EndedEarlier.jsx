import { useState } from 'react';
import { View } from 'react-native';
import { endEpisode, endProblem } from '@/actions/episodes';
import { ErrorText } from '@/components/ui/Announcement';
import { DateTimeInput } from '@/components/ui/DateTimeInput';
import { Text } from '@/components/ui/Text';
import { useNow, useUses24Hours } from '@/hooks/useClock';
import { atClock, clockOf, dayOf, shiftDay } from '@/lib/days';
import { minutesSince } from '@/lib/diary/episodes';
import { formatMinutes } from '@/lib/words';
import { Question } from './Question';
import { SmallButton } from './SmallButton';

/** Ends an episode at any time. Until a date is chosen, a time means the last time it came round. */
export function EndedEarlier({ episode, onCancel }) {
	const now = useNow();
	const uses24Hours = useUses24Hours();
	const [clock, setClock] = useState(clockOf(now));
	const [chosenDay, setChosenDay] = useState(null);
	const day = chosenDay ?? shiftDay(dayOf(now), clock > clockOf(now) ? -1 : 0);
	const end = atClock(day, clock, now);
	const problem = endProblem(episode, end, now);

	return (
		<Question text="When did it end?" onCancel={onCancel}>
			<View className="flex-row flex-wrap gap-2">
				<DateTimeInput mode="date" label="End date" value={day} onChange={setChosenDay} />
				<DateTimeInput
					mode="time"
					label="End time"
					value={clock}
					uses24Hours={uses24Hours}
					onChange={setClock}
				/>
			</View>
			<View className="flex-row flex-wrap items-center justify-end gap-1 pt-1">
				<View className="shrink grow basis-[7rem] px-1">
					<ErrorText>{problem}</ErrorText>
					{!problem && (
						<Text variant="secondary">{`Lasted ${formatMinutes(minutesSince(episode.start, end))}`}</Text>
					)}
				</View>
				<SmallButton label="Cancel" onPress={onCancel} />
				<SmallButton isMain label="Save end" onPress={() => problem || endEpisode(episode, end)} />
			</View>
		</Question>
	);
}
