// On which days a medicine is taken at present. Its times of day are in slots.js.
import { unique } from '../collections.js';
import { daysBetween, shiftDay } from '../days.js';
import { doseDay, latestSchedule } from '../diary/schedules.js';

const ONCE_A_DAY = { shortest: 1, longest: 1 };

export const daysTaken = (doses) => unique(doses.map(({ time }) => doseDay(time)));

export const daysSince = (time, now) => daysBetween(doseDay(time), doseDay(now));

const hasThreeRunning = (days) =>
	days.slice(2).some((day, index) => daysBetween(days[index], day) === 2);

/**
 * `schedule` bounds the days between the doses of a medicine that has no slots. A new one that has
 * been taken once every day gets one too, since it is probably daily.
 * @returns {{ days: string[], isDaily: boolean, schedule?: { shortest: number, longest: number } }}
 */
export function paceOf(doses, kind) {
	const days = daysTaken(doses);
	if (kind === 'daily') {
		const schedule = latestSchedule(days);
		if (schedule || hasThreeRunning(days)) return { days, isDaily: !schedule, schedule };
	}
	const span = daysBetween(days[0], days.at(-1)) + 1;
	const isOnceADay = span > 1 && days.length === span && doses.length === span;
	return { days, isDaily: false, schedule: isOnceADay ? ONCE_A_DAY : undefined };
}

/** Whether it was left out on this weekday in both of the last two weeks. */
export function isRestDay(days, now) {
	const ago = (count) => shiftDay(doseDay(now), -count);
	return days[0] <= ago(13) && !days.includes(ago(7)) && !days.includes(ago(14));
}
