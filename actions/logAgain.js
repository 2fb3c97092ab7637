import { atClock, dayOf, shiftDay } from '@/lib/days';
import { entryFields } from '@/lib/diary/entries';
import { isMedicine } from '@/lib/diary/medicines';
import { repeatOf } from '@/lib/diary/names';
import { NO_SYMPTOMS } from '@/lib/diary/symptoms';
import { justLogged } from '@/lib/logAgain/doses';
import { readDays } from '@/storage/days';
import { attempt } from './attempt';
import { recordEntries } from './entries';
import { notify, reportingFailure } from './notices';

/** Saves entries again at this moment. Resolves to the `{ text, undo }` to show. */
export function recordRepeats(entries, intensity = null) {
	const now = Date.now();
	const fieldSets = entries.map((entry) => ({ ...repeatOf(entry, now), intensity }));
	return recordEntries(fieldSets, { expectedDay: dayOf(now) });
}

export const logAgainNow = reportingFailure(async (entries, intensity) => {
	const { text, undo } = await recordRepeats(entries, intensity);
	await notify(text, { undo });
});

/** Asks the store, since a screen can be a moment behind it. If that fails, so will the save. */
export async function dosesJustLogged(entries) {
	if (!entries.some(isMedicine)) return [];
	const today = dayOf(Date.now());
	const { result: days = [] } = await attempt(() =>
		readDays(shiftDay(today, -1), shiftDay(today, 1)),
	);
	const logged = days.flatMap((day) => day.entries);
	return justLogged(entries, logged, Date.now());
}

export const logFineDay = reportingFailure(async (day) => {
	const now = Date.now();
	const occurredAt = day === dayOf(now) ? now : atClock(day, '12:00');
	const fields = entryFields({ category: 'symptom', name: NO_SYMPTOMS, intensity: 0, occurredAt });
	const { text, undo } = await recordEntries([fields], { expectedDay: dayOf(now) });
	await notify(text, { undo });
});
