import { shiftDay } from '../days.js';
import { formatDayAs } from '../format.js';
import { formatHours, listOf } from '../words.js';
import { sleepTimesText } from './describe.js';
import { hoursOn } from './nights.js';

/** In a narrow card it wraps between its two times, never inside one. */
export const formatSpan = ({ start, end }, uses24Hours) =>
	sleepTimesText({ sleepStart: start, sleepEnd: end }, uses24Hours).replace(
		/ (?=[AP]M)/g,
		'\u00a0',
	);

/** What a broken night's rows do not show: the time awake, and a part that is on the day before. */
export function describeBreaks(night, day, uses24Hours) {
	const awake = `Awake ${listOf(night.breaks.map((span) => formatSpan(span, uses24Hours)))}.`;
	const dayBefore = shiftDay(day, -1);
	const earlier = hoursOn(night, dayBefore);
	if (earlier === 0) return awake;
	return `${awake} The first ${formatHours(earlier)} ended before midnight, and count for ${formatDayAs(dayBefore, 'EEEE')}.`;
}
