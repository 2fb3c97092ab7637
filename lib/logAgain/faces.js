import { groupBy, unique } from '../collections.js';
import { dayOf, daysBetween } from '../days.js';
import { amountText, joinDetails, titleOf, withAmount } from '../diary/describe.js';
import { itemKey, repeatOf } from '../diary/names.js';
import { formatDate, formatTime } from '../format.js';
import { listOf } from '../words.js';
import { offerOf, standingOf } from './doses.js';
import { strengthOf } from './slots.js';

/**
 * What a Chip says and does at one moment.
 * @typedef {object} Face
 * @property {string} title
 * @property {string} detail
 * @property {string} spoken Both, for a screen reader
 * @property {import('../diary/entries.js').Entry[]} entries What a tap is about
 * @property {boolean} [isTaken]
 * @property {boolean} [isInDoubt]
 * @property {import('./slots.js').Dose[]} [choices] For one medicine whose dose is in doubt
 */

const namesOf = (entries) => [...groupBy(entries, itemKey).values()].map(([one]) => titleOf(one));

/** One medicine's tablets: "100 mcg + 25 mcg". */
export const doseText = (entries) => entries.map(amountText).filter(Boolean).join(' + ');

/** "08:00" today, "yesterday 22:00", and before that the date. */
export function whenText(instant, now, uses24Hours) {
	const daysAgo = daysBetween(dayOf(instant), dayOf(now));
	if (daysAgo > 1) return formatDate(dayOf(instant), dayOf(now));
	return `${daysAgo === 1 ? 'yesterday ' : ''}${formatTime(instant, uses24Hours)}`;
}

/** One medicine has its dose beside its name. A set lists its doses under its names. */
export function medicineLines(entries, status) {
	const names = namesOf(entries);
	const doses = [...groupBy(entries, itemKey).values()].map(doseText);
	if (names.length === 1) return { title: `${names[0]} ${doses[0]}`.trim(), detail: status };
	const listed = doses.some(Boolean) && doses.map((dose) => dose || '–').join(', ');
	return { title: names.join(', '), detail: joinDetails([listed, status]) };
}

function statusOf(standings, offer, when) {
	const latest = (doses) => when(Math.max(...doses.map(({ time }) => time)));
	const taken = standings.map((standing) => standing.taken).filter(Boolean);
	if (offer.isTaken) return `Taken ${latest(taken)}`;
	if (taken.length > 0) {
		const entries = taken.flatMap((dose) => dose.entries);
		const tablets = `${entries.length} of ${entries.length + offer.entries.length}`;
		const part = standings.length > 1 ? listOf(namesOf(entries)) : tablets;
		return `${part} taken ${latest(taken)}`;
	}
	if (standings.every(({ isExpected }) => isExpected)) return 'Not yet taken';
	return `Last taken ${latest(standings.map(({ last }) => last))}`;
}

/** @returns {Face} A chip as it stands on any day, with nothing about what was taken. */
export function plainFaceOf(chip) {
	const entries = chip.entries.map((entry) => repeatOf(entry, 0));
	const lines =
		chip.kind === 'medicine'
			? medicineLines(entries, '')
			: { title: namesOf(entries).join(', '), detail: entries[1] ? '' : amountText(entries[0]) };
	return { ...lines, spoken: listOf(entries.map(withAmount)), entries: chip.entries };
}

/** @returns {Face} */
export function faceOf(chip, medicines, now, uses24Hours) {
	if (!chip.items.every((item) => medicines.has(item))) return plainFaceOf(chip);
	const standings = chip.items.map((item) => standingOf(medicines.get(item), now));
	const offer = offerOf(standings);
	const status = statusOf(standings, offer, (time) => whenText(time, now, uses24Hours));
	const face = {
		...offer,
		...medicineLines(offer.entries, status),
		spoken: `${listOf(offer.entries.map(withAmount))}. ${status}`,
	};
	if (!offer.isInDoubt || standings.length > 1) return face;

	// In a fixed order, so that each dose is under the same finger every day.
	const choices = [...standings[0].choices].sort((a, b) => strengthOf(a) - strengthOf(b));
	if (offer.isTaken) return { ...face, choices };
	const [name] = namesOf(offer.entries);
	const doses = unique(choices.map((dose) => doseText(dose.entries)).filter(Boolean));
	const either = `${name} ${doses.join(' or ')}`;
	const title = doses.length === 2 ? either : `${name}, which dose?`;
	return { ...face, choices, title, spoken: `${either}. ${status}` };
}
