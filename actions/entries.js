import { hapticSuccess } from '@/device/haptics';
import { unique } from '@/lib/collections';
import { dayOf } from '@/lib/days';
import { figureOf, titleOf, withAmount } from '@/lib/diary/describe';
import { isMedicine } from '@/lib/diary/medicines';
import { joinPieces } from '@/lib/diary/rows';
import { isSleep } from '@/lib/diary/sleep';
import { formatDay } from '@/lib/format';
import { countOf, listOf } from '@/lib/words';
import { replaceEntries } from '@/storage/entries';
import { settleBedtime } from './bedtime';
import { offerToRenameAll } from './names';

// More would make the toast cover the rows that it is about. Every dose is named even so.
const MOST_NAMED = 2;

function namesText(entries) {
	const doses = entries.filter(isMedicine);
	const rest = entries.filter((entry) => !doses.includes(entry));
	const label = (entry) => [titleOf(entry), figureOf(entry)].filter(Boolean).join(' ');
	const labels = unique(rest.map(label));
	return listOf([
		...doses.map(withAmount),
		...(labels.length > MOST_NAMED ? [countOf(labels.length, 'entry', 'entries')] : labels),
	]);
}

function savedText(entries, existing, shownDay) {
	const names = namesText(joinPieces(entries));
	const [day, today] = [dayOf(entries[0].occurredAt), dayOf(Date.now())];
	const expectedDay = existing ? dayOf(existing.occurredAt) : (shownDay ?? today);
	if (day === expectedDay) return `Saved ${names}`;
	return `${existing ? 'Moved' : 'Saved'} ${names} to ${formatDay(day, today)}`;
}

/**
 * Saves entries, in the place of any that are `stored`, and resolves to the notice to show for it,
 * or null if nothing changed. The text names the day when an edit moved to it, or when a new entry is
 * not on `expectedDay`, which is today unless given. `isUp` is for a sleep ended by "I'm up".
 */
export async function recordEntries(fieldSets, { stored = [], expectedDay, isUp } = {}) {
	const { entries, undo } = await replaceEntries(stored, fieldSets);
	if (!undo) return null;
	hapticSuccess();
	const restoreBedtime = isSleep(entries[0]) ? await settleBedtime(entries[0], isUp) : null;
	return {
		text: savedText(entries, stored[0], expectedDay),
		offer: stored.length > 0 ? offerToRenameAll(stored, entries[0]) : null,
		async undo() {
			await undo();
			await restoreBedtime?.();
		},
	};
}

/** Deletes an entry, or all the pieces of an episode. */
export const removeEntries = async (stored) => ({
	text: `Deleted ${titleOf(stored[0])}`,
	undo: (await replaceEntries(stored, [])).undo,
});
