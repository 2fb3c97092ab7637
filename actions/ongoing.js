import { titleOf } from '@/lib/diary/describe';
import { readSettings, updateSettings } from '@/storage/settings';
import { notify, reportingFailure } from './notices';

// An episode lapses within days, so only the latest few dismissals still matter.
const MOST_KEPT = 20;

async function changeDismissed(change) {
	const { dismissedEpisodes } = await readSettings();
	await updateSettings({ dismissedEpisodes: change(dismissedEpisodes).slice(-MOST_KEPT) });
}

/** Stops Today asking about an open episode. Its entries stay as they are. */
export const dismissEpisode = reportingFailure(async ({ id, entries }) => {
	await changeDismissed((ids) => [...ids, id]);
	await notify(`${titleOf(entries[0])} is kept with no end time`, {
		undo: () => changeDismissed((ids) => ids.filter((other) => other !== id)),
	});
});
