import { HOUR, MINUTE } from '../../constants/time.js';
import { clockOf, wholeMinute } from '../days.js';

export const HOURS_AFTER_A_DOSE = 4;
const WINDOW = HOURS_AFTER_A_DOSE * HOUR;
// People take the pill first and then write down why.
const LOGGED_TOGETHER = 15 * MINUTE;

const timeOf = (entry) => wholeMinute(entry.occurredAt);

// An imported row with no time puts both at noon, which says nothing of what followed what.
const areUntimed = (time, episode) => time === episode.start && clockOf(time) === '12:00';

const ratingsOf = (episodes) =>
	episodes
		.flatMap(({ entries }) => entries)
		.filter(({ intensity }) => intensity !== null)
		.sort((a, b) => timeOf(a) - timeOf(b));

/** The rating that stood at `time`, or the episode's first if that came just after. */
function ratingAt(time, episode) {
	const ratings = ratingsOf([episode]);
	return ratings.findLast((entry) => timeOf(entry) <= Math.max(time, episode.start));
}

/** The episode that a dose was most likely taken for: the strongest of each symptom's latest. */
function episodeTreated(time, episodes) {
	const latest = new Map();
	for (const episode of episodes.filter(({ start }) => start <= time + LOGGED_TOGETHER)) {
		const isUnderWay = time < episode.end + (episode.isOpen ? WINDOW : 0);
		if (episode.start <= time) latest.delete(episode.key);
		if (isUnderWay && !latest.has(episode.key) && ratingAt(time, episode)?.intensity !== 0) {
			latest.set(episode.key, episode);
		}
	}
	const strength = (episode) => ratingAt(time, episode)?.intensity ?? 0;
	return [...latest.values()].sort((a, b) => strength(b) - strength(a))[0];
}

/**
 * What was logged in the four hours after a dose. `episodes` are those around it, oldest first.
 * @returns {'eased'|'continued'|'unrecorded'} 'eased' also stands for ended
 */
export function whatFollowed(dose, episodes) {
	const time = timeOf(dose);
	const treated = episodeTreated(time, episodes);
	if (!treated || areUntimed(time, treated)) return 'unrecorded';

	const before = ratingAt(time, treated);
	const after = ratingsOf(episodes.filter(({ key }) => key === treated.key)).findLast(
		(entry) => timeOf(entry) > Math.max(time, treated.start) && timeOf(entry) <= time + WINDOW,
	);
	const hasEnded = !treated.isOpen && treated.end <= time + WINDOW;
	const cameBack = after && timeOf(after) > treated.end;
	if ((hasEnded && !cameBack) || after?.intensity === 0) return 'eased';
	if (before && after) return after.intensity < before.intensity ? 'eased' : 'continued';
	return treated.end > time + WINDOW ? 'continued' : 'unrecorded';
}
