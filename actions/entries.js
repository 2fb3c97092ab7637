import { hapticSuccess } from '@/device/haptics';
import { unique } from '@/lib/collections';
import { dayOf } from '@/lib/days';
import { figureOf, titleOf, withAmount } from '@/lib/diary/describe';
import { repeatOf } from '@/lib/diary/names';
import { followsGoingToBed, isSleep } from '@/lib/diary/sleep';
import { formatDay } from '@/lib/format';
import { countOf, listOf } from '@/lib/words';
import { deleteEntry, saveEntries } from '@/storage/entries';
import { readSettings, updateSettings } from '@/storage/settings';
import { notify, reportingFailure } from './notices';

// More would make the toast cover the rows that it is about. Every dose is named even so.
const MOST_NAMED = 2;

function namesText(entries) {
	const doses = entries.filter((entry) => entry.category === 'medication');
	const rest = entries.filter((entry) => !doses.includes(entry));
	const label = (entry) => [titleOf(entry), figureOf(entry)].filter(Boolean).join(' ');
	const labels = unique(rest.map(label));
	return listOf([
		...doses.map(withAmount),
		...(labels.length > MOST_NAMED ? [countOf(labels.length, 'entry', 'entries')] : labels),
	]);
}

function savedText(entries, existing, expectedDay) {
	const names = namesText(entries);
	const day = dayOf(entries[0].occurredAt);
	if (day === expectedDay) return `Saved ${names}`;
	return `${existing ? 'Moved' : 'Saved'} ${names} to ${formatDay(day, dayOf(Date.now()))}`;
}

/** Forgets "Going to bed" once a new sleep accounts for it. Resolves to the way to bring it back. */
async function settleBedtime(sleep) {
	const { wentToBedAt } = await readSettings();
	if (!wentToBedAt || !followsGoingToBed(sleep, Date.parse(wentToBedAt))) return null;
	await updateSettings({ wentToBedAt: null });
	return async () => {
		if (!(await readSettings()).wentToBedAt) await updateSettings({ wentToBedAt });
	};
}

/**
 * Saves entries and resolves to the `{ text, undo }` to show for it, or null if nothing changed.
 * The text names the day when that is not `expectedDay`.
 */
export async function recordEntries(fieldSets, { existing, expectedDay }) {
	const { entries, undo } = await saveEntries(fieldSets, existing);
	if (!undo) return null;
	hapticSuccess();
	// The sleep is saved by now. Failing here would invite a second Save, and so a second sleep.
	const restoreBedtime =
		!existing && isSleep(entries[0]) ? await settleBedtime(entries[0]).catch(() => null) : null;
	return {
		text: savedText(entries, existing, expectedDay),
		async undo() {
			await undo();
			await restoreBedtime?.();
		},
	};
}

export function recordRepeats(entries, intensity = null) {
	const now = Date.now();
	const fieldSets = entries.map((entry) => ({ ...repeatOf(entry, now), intensity }));
	return recordEntries(fieldSets, { expectedDay: dayOf(now) });
}

export const logAgainNow = reportingFailure(async (entries, intensity) => {
	const { text, undo } = await recordRepeats(entries, intensity);
	await notify(text, { undo });
});

export const removeEntry = async (entry) => ({
	text: `Deleted ${titleOf(entry)}`,
	undo: await deleteEntry(entry),
});
