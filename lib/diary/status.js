// How the person is, as Today says it.
import { HOUR } from '../../constants/time.js';
import { groupBy } from '../collections.js';
import { formatMinutes } from '../words.js';
import { summariseDay } from './day.js';
import { titleOf } from './describe.js';
import { minutesSince } from './episodes.js';
import { isFineDayMark } from './symptoms.js';

// After this long without a rating, an open episode is as likely forgotten as still going on.
const FRESH_FOR = 18 * HOUR;

/**
 * `kind` is 'symptoms', 'fine' when the person said so, 'unsaid' for a day that has only other
 * entries, or 'unlogged'.
 * @param {import('./day.js').Day} day
 * @returns {{ kind: string, names: string[], pain: ?number }} The worst symptom is named first
 */
export function statusOfDay(day) {
	const worstFirst = [...day.episodes].sort((a, b) => b.intensity - a.intensity);
	const names = [...groupBy(worstFirst, ({ key }) => key).values()].map(([{ entries }]) =>
		titleOf(entries[0]),
	);
	return { kind: kindOf(day), names, pain: summariseDay(day).pain };
}

function kindOf({ episodes, entries }) {
	if (episodes.length > 0) return 'symptoms';
	if (entries.some(isFineDayMark)) return 'fine';
	return entries.length > 0 ? 'unsaid' : 'unlogged';
}

export const canBeMarkedFine = ({ kind }) => kind === 'unsaid' || kind === 'unlogged';

export const wasRatedLately = (episode, now) => now - episode.end < FRESH_FOR;

/** "Migraine, 14 h so far". Minutes stop mattering after the first hours. */
export function soFarText({ entries, start }, now) {
	const minutes = minutesSince(start, now);
	const rounded = minutes < 3 * 60 ? minutes : minutes - (minutes % 60);
	return `${titleOf(entries[0])}, ${minutes > 0 ? `${formatMinutes(rounded)} so far` : 'just started'}`;
}
