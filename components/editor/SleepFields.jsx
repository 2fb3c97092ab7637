import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { MINUTE } from '@/constants/time';
import { useToday } from '@/hooks/useClock';
import { dayOf, wholeMinute } from '@/lib/days';
import { napDraft } from '@/lib/drafts/sleepDefaults';
import {
	longReading,
	nudged,
	withBedClock,
	withBedDate,
	withWakeClock,
	withWakeDate,
} from '@/lib/drafts/sleepDraft';
import { formatMinutes } from '@/lib/words';
import { QualityField } from './QualityField';
import { SleepEnd } from './SleepEnd';
import { SleepLength } from './SleepLength';

const NAP_MINUTES = [20, 30, 45, 60, 90, 120];
const LONG_READINGS = { bed: 'Bedtime was the day before', wake: 'Woke up the day after' };

export function SleepTimes({ draft, errors, existing, onChange }) {
	const { sleep } = draft;
	const reading = longReading(sleep);
	const set = (next) => onChange({ sleep: next });

	return (
		<>
			<SleepLength sleep={sleep} ownId={existing?.id} />
			<SleepEnd
				label="Bedtime"
				dateLabel="Bedtime date"
				moment={sleep.bed}
				onDay={(day) => set(withBedDate(sleep, day))}
				onClock={(clock) => set(withBedClock(sleep, clock))}
				onNudge={(minutes) => set(nudged(sleep, 'bed', minutes))}
			/>
			<SleepEnd
				label="Wake time"
				dateLabel="Wake date"
				moment={sleep.wake}
				day={sleep.wakeDay}
				error={(errors.sleepEnd ?? errors.occurredAt)?.message}
				below={
					reading && (
						<Button
							label={LONG_READINGS[reading.end]}
							variant="secondary"
							onPress={() => set(reading?.sleep)}
						/>
					)
				}
				onDay={(day) => set(withWakeDate(sleep, day))}
				onClock={(clock) => set(withWakeClock(sleep, clock, Date.now()))}
				onNudge={(minutes) => set(nudged(sleep, 'wake', minutes))}
			/>
		</>
	);
}

export function SleepQuality({ draft, onChange }) {
	return (
		<QualityField
			value={draft.sleepQuality}
			onChange={(sleepQuality) => onChange({ sleepQuality })}
		/>
	);
}

export function NapChips({ draft: { sleep, when }, existing, onChange }) {
	const today = useToday();
	// An editor that is open as midnight passes is still for today.
	const [isForToday] = useState(dayOf(when.instant) === today);
	if (existing || !isForToday) return null;
	return (
		<Field label="Or a nap that just ended">
			<ChipStrip label="Nap that just ended">
				{NAP_MINUTES.map((minutes) => (
					<Chip
						key={minutes}
						label={formatMinutes(minutes)}
						aria-label={`Nap of ${formatMinutes(minutes)}`}
						selected={
							sleep.wake.instant >= wholeMinute(when.instant) &&
							sleep.wake.instant - sleep.bed.instant === minutes * MINUTE
						}
						onPress={() => onChange({ sleep: napDraft(Date.now(), minutes) })}
					/>
				))}
			</ChipStrip>
		</Field>
	);
}
