import { daysBetween } from '../days.js';

// "Period started", which the editor offers, and the ways that people shorten it.
const PERIOD =
	/^((started|start of|first day of|got) )?(my )?(period|menstruation|menses)( (start|starts|started|began|day \d+))?$/i;
const SHORTEST_CYCLE_DAYS = 14;

const isPeriod = ({ name }) => name !== null && PERIOD.test(name);

/** The days on which a period began. Someone who logs every day of one still has one start. */
export function periodStarts(history) {
	const starts = [];
	for (const { day } of history.days.filter(({ entries }) => entries.some(isPeriod))) {
		if (starts.length === 0 || daysBetween(starts.at(-1), day) >= SHORTEST_CYCLE_DAYS) {
			starts.push(day);
		}
	}
	return new Set(starts);
}
