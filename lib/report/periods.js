import { daysBetween } from '../days.js';
import { keysOf } from '../patterns/terms.js';
import { remembering } from '../remembering.js';

const PERIOD = keysOf(
	`period menstruation menses mens periode periodo regel règles regla menstruación menstruação
	mestruazioni menstruatie menstruace miesiączka okres kuukautiset regl месячные менструация
	місячні περίοδος מחזור حيض पीरियड 生理 月经 月經 생리`,
);
// Any other word may make it something else, as in "Period pain" or "Period ended".
const BEGUN = keysOf(
	`start started began begins came got first day menstrual heavy light flow 🩸
	beginn begonnen tag début jour inicio día inizio giorno dag początek начало начались день`,
);
const SHORTEST_CYCLE_DAYS = 14;

function namesAPeriod(name) {
	const keys = keysOf(name).filter((key) => !BEGUN.includes(key));
	return keys.length === 1 && PERIOD.includes(keys[0]);
}

/** The days on which a period began. Someone who logs every day of one still has one start. */
export function periodStarts(history) {
	const isPeriod = remembering(namesAPeriod);
	const starts = [];
	for (const { day, entries } of history.days) {
		if (!entries.some(({ name }) => name !== null && isPeriod(name))) continue;
		if (starts.length === 0 || daysBetween(starts.at(-1), day) >= SHORTEST_CYCLE_DAYS) {
			starts.push(day);
		}
	}
	return new Set(starts);
}
