import { dayRange } from '@/lib/days';
import { inTimeOrder } from '@/lib/diary/entries';
import { learnMedicines } from '@/lib/logAgain/learning';
import { suggest } from '@/lib/logAgain/suggestions';
import { at } from './drafts';
import { fieldsAt, stored } from './entries';

export const TODAY = '2027-01-15';
export const YESTERDAY = '2027-01-14';
export const LAST_WEEK = dayRange('2027-01-08', YESTERDAY);

export const once = (day, clock, category, name, values) =>
	stored(fieldsAt(`${day}T${clock}`, category, { name, ...values }));

export const daily = (...habit) => LAST_WEEK.map((day) => once(day, ...habit));

/** The chips at a clock time today, with the `medicines` and the `now` that they come from. */
export function chipsAt(clock, entries, options) {
	const history = entries.flat().sort(inTimeOrder);
	const now = at(`${TODAY}T${clock}`);
	const medicines = learnMedicines(history, now, options);
	return { ...suggest(history, medicines, now), medicines, now };
}
