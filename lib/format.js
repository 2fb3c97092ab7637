// Dates and times as text.
import { format } from 'date-fns/format';
import { clockOf, dayOf, daysBetween } from './days.js';

export function formatClock(clock, uses24Hours) {
	if (uses24Hours) return clock;
	const hours = Number(clock.slice(0, 2));
	return `${hours % 12 || 12}${clock.slice(2)} ${hours < 12 ? 'AM' : 'PM'}`;
}

export const formatTime = (instant, uses24Hours) => formatClock(clockOf(instant), uses24Hours);

/** A day written with a date-fns pattern. `Date` reads and writes it, so its offset cancels out. */
export const formatDayAs = (day, pattern) => format(new Date(`${day}T12:00`), pattern);

/** "Tue 5 Jan", with the year when it is not this one. */
export const formatDate = (day, today) =>
	formatDayAs(day, day.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : 'EEE d MMM yyyy');

const NEARBY_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today, Wed 6 Jan" for a day next to this one, and the date alone for any other. */
export const formatDay = (day, today) =>
	[NEARBY_DAYS[daysBetween(today, day)], formatDate(day, today)].filter(Boolean).join(', ');

export const formatMoment = (instant, today, uses24Hours) =>
	`${formatDay(dayOf(instant), today)}, ${formatTime(instant, uses24Hours)}`;
