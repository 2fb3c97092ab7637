// Reads an item's text as the values of an entry.
import { hasField } from '../../../constants/categories.js';
import { LIMITS } from '../../../constants/limits.js';
import { LONGEST_EPISODE_DAYS } from '../../diary/episodes.js';
import { isAbsent, isNo, isYes, minutesIn, ratingIn, refuse, withUnit } from './cells.js';
import { DETAILS } from './items.js';
import { readRating } from './scales.js';

const VALUE_MEANS = { symptom: 'severity', activity: 'duration' };

function intensityOf({ severity, top }, context) {
	if (severity === undefined || isYes(severity)) return null;
	if (isNo(severity)) return 0;
	return readRating(severity, context.scaleTopFor(severity, top), LIMITS.intensity, 'severity');
}

function minutesOf({ duration }) {
	if (duration === undefined) return null;
	const minutes = minutesIn(duration);
	if (minutes === null || minutes < 0)
		refuse(duration, 'is not a duration, such as 90 min or 1.5 h');
	if (minutes > LONGEST_EPISODE_DAYS * LIMITS.durationMin) {
		refuse(duration, `is longer than ${LONGEST_EPISODE_DAYS} days`);
	}
	return minutes;
}

// "All day" or "2-3 hours" is worth keeping, though it is no one number of minutes.
const isVagueLength = (text) => /[a-z]/.test(text) && minutesIn(text) === null;

/** Moves the details that an item's entry has no field for to its `notes`. */
function moveMisfits(item, notes) {
	for (const { detail, field, label } of DETAILS) {
		const text = item[detail];
		if (text === undefined) continue;
		if (hasField(item.category, field) && !(detail === 'duration' && isVagueLength(text))) continue;
		notes.push(`${label}: ${text}`);
		item[detail] = undefined;
	}
}

/**
 * @param {import('./items.js').Item} item
 * @returns {?import('./fitting.js').Values} Null when the row says that it did not happen.
 */
export function readItem(item, occurredAt, context) {
	const { category, name, value } = item;
	if (item.isDenial || (value && isAbsent(value))) return null;

	const notes = [];
	if (value && !isYes(value)) {
		const detail = VALUE_MEANS[category] ?? 'amount';
		const text = withUnit(value, category !== 'symptom' && item.unit);
		if (item[detail]) notes.push(text);
		else item[detail] = text;
	}
	moveMisfits(item, notes);
	const isRough = item.severity && context.remembered(ratingIn, item.severity)?.isRough;
	notes.push(isRough && `Severity: ${item.severity}`, item.note);
	if (category === 'note') return { category, occurredAt, notes: [name, ...notes] };

	const [intensity, durationMin] = [intensityOf(item, context), minutesOf(item)];
	const { amount, bodyArea } = item;
	const isZero = (intensity === 0 && !durationMin) || (amount && /^0( |$)/.test(amount));
	if (isZero && !context.app.keepsZeros) return null;
	return { category, occurredAt, notes, name, amount, intensity, durationMin, bodyArea };
}
