import { readClockSettings } from '@/device/clock';
import { hapticSuccess } from '@/device/haptics';
import { unique } from '@/lib/collections';
import { dayOf, toIso, wholeMinute } from '@/lib/days';
import { figureOf, titleOf, withAmount } from '@/lib/diary/describe';
import { isMedicine } from '@/lib/diary/medicines';
import { joinPieces } from '@/lib/diary/rows';
import { isSleep } from '@/lib/diary/sleep';
import { formatDay } from '@/lib/format';
import { countOf, listOf } from '@/lib/words';
import { replaceEntries } from '@/storage/entries';
import { readSettings, updateSettings } from '@/storage/settings';
import { attempt } from './attempt';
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

/** Entries keep no time zone, so this is how the chips learn of a journey. */
async function noteDoseZone(now) {
	const { zone } = readClockSettings();
	const { doseZone } = await readSettings();
	if (doseZone?.zone === zone) return;
	await updateSettings({ doseZone: { zone, since: doseZone && toIso(now) } });
}

/**
 * Saves entries, in the place of any that are `stored`, and resolves to the notice to show for it,
 * or null if nothing changed. The text names the day when an edit moved to it, or when a new entry is
 * not on `expectedDay`, which is today unless given. `isUp` is for a sleep ended by "I'm up".
 */
export async function recordEntries(fieldSets, { stored = [], expectedDay, isUp } = {}) {
	const now = wholeMinute(Date.now());
	const { entries, undo } = await replaceEntries(stored, fieldSets);
	if (!undo) return null;
	hapticSuccess();
	// The dose is saved by now. Reporting a failure here would invite a second one.
	if (entries.some(isMedicine)) await attempt(() => noteDoseZone(now));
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
