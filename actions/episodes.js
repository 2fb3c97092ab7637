// Writes to a whole episode, each all or none and with one Undo.
import { hapticSuccess } from '@/device/haptics';
import { figureOf, titleOf } from '@/lib/diary/describe';
import { isTooFarAhead } from '@/lib/diary/entries';
import { minutesSince } from '@/lib/diary/episodes';
import { endingAt, piecesOf, ratedAt, stagesOf } from '@/lib/diary/pieces';
import { DiaryError } from '@/lib/errors';
import { formatMinutes } from '@/lib/words';
import { replaceEntries } from '@/storage/entries';
import { notify, reportingFailure } from './notices';

async function reshape({ entries }, change) {
	const saved = await replaceEntries(entries, change(stagesOf(entries)).flatMap(piecesOf));
	hapticSuccess();
	return saved;
}

/** Why an episode cannot end at an instant, or null when it can. */
export function endProblem(episode, end, now) {
	if (end < episode.start) return "The end can't be before the start";
	return isTooFarAhead(end, now) ? "Time can't be in the future" : null;
}

/** Ends an episode, or corrects its end. */
export const endEpisode = reportingFailure(async (episode, end = Date.now()) => {
	const problem = endProblem(episode, end, Date.now());
	if (problem) throw new DiaryError(problem);
	const { undo } = await reshape(episode, (stages) => endingAt(stages, end));
	const length = formatMinutes(minutesSince(episode.start, end));
	await notify(`${titleOf(episode)} ended after ${length}`, { undo });
});

/** Continues an open episode from now at a new intensity. At 0 it is over. */
export const rateEpisode = reportingFailure(async (episode, intensity) => {
	if (intensity === 0) return endEpisode(episode);
	const { entries, undo } = await reshape(episode, (stages) =>
		ratedAt(stages, Date.now(), intensity),
	);
	await notify(`${titleOf(episode)} is now ${figureOf(entries.at(-1))}`, { undo });
});
