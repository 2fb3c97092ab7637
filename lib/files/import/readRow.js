// Turns one row into entries, or throws the reason why it is left out.
import { CATEGORIES, fieldLabel, hasField } from '../../../constants/categories.js';
import { LIMITS } from '../../../constants/limits.js';
import { HOUR } from '../../../constants/time.js';
import { atClock, clockOf, toIso } from '../../days.js';
import { isTooFarAhead } from '../../diary/entries.js';
import { LONGEST_EPISODE_DAYS } from '../../diary/episodes.js';
import { DiaryError } from '../../errors.js';
import { formatCount } from '../../words.js';
import {
	decimalIn,
	isNo,
	isYes,
	minutesIn,
	ratingIn,
	refuse,
	wholeNumberIn,
	withUnit,
} from './cells.js';
import { categoryOf } from './columns.js';
import { fittedEntries } from './fitting.js';
import { itemsOf } from './items.js';
import { NAMED_CATEGORIES } from './roles.js';
import { rescaled } from './scales.js';
import { minutesToEnd, readSleepSpan, readStart } from './times.js';

/**
 * What one row holds.
 * @typedef {object} Reading
 * @property {string} day
 * @property {number} instant
 * @property {object[]} entries Their fields
 * @property {number} [steps]
 * @property {boolean} [isFine] Whether it rates a symptom 0
 * @property {number} [loneQuality] A sleep quality that came without its sleep
 */

function ratingOf(text, scaleTop, newTop, what) {
	const { value, top = scaleTop } = ratingIn(text) ?? refuse(text, `is not a ${what}`);
	if (value < 0 || value > top) refuse(text, `is outside the ${what} scale of 0 to ${top}`);
	return rescaled(value, top, newTop);
}

function intensityOf(text, top, context) {
	if (text === undefined || isYes(text)) return null;
	if (isNo(text)) return 0;
	if (!top) context.noteRating(text);
	return ratingOf(text, top ?? context.scaleTop, LIMITS.intensity, 'severity');
}

function durationOf(text) {
	const minutes = minutesIn(text);
	if (minutes === null || minutes < 0) refuse(text, 'is not a duration, such as 90 min or 1.5 h');
	if (minutes > LONGEST_EPISODE_DAYS * LIMITS.durationMin) {
		refuse(text, `is longer than ${LONGEST_EPISODE_DAYS} days`);
	}
	return minutes;
}

const VALUE_MEANS = { symptom: 'severity', activity: 'duration' };
const DETAIL_FIELDS = [
	['severity', 'intensity', 'Severity'],
	['amount', 'amount', 'Amount'],
	['duration', 'durationMin', 'Duration'],
	['bodyArea', 'bodyArea', 'Body area'],
];

/** An item's values for an entry, or null when the row says that it did not happen. */
function valuesOf(item, context) {
	const { category, name, value } = item;
	if (item.isDenial || (value && (isNo(value) || decimalIn(value) === 0))) return null;

	const notes = [];
	if (value && !isYes(value)) {
		const detail = VALUE_MEANS[category] ?? 'amount';
		const text = withUnit(value, category !== 'symptom' && item.unit);
		if (item[detail]) notes.push(text);
		else item[detail] = text;
	}
	for (const [detail, field, label] of DETAIL_FIELDS) {
		const text = item[detail];
		// "All day" or "2-3 hours" is worth keeping, though it is no one number of minutes.
		const isVague = detail === 'duration' && /[a-z]/i.test(text ?? '') && minutesIn(text) === null;
		if (text === undefined || (hasField(category, field) && !isVague)) continue;
		notes.push(`${label}: ${text}`);
		item[detail] = undefined;
	}
	if (category === 'note') return { category, notes: [name, ...notes, item.note] };

	const intensity = intensityOf(item.severity, item.top, context);
	const durationMin = item.duration && durationOf(item.duration);
	if (intensity === 0 && !durationMin && !context.app.keepsZeros) return null;
	const { amount, bodyArea } = item;
	return { category, name, amount, intensity, durationMin, bodyArea, notes: [...notes, item.note] };
}

function stepsOf(text, { app }) {
	if (text === undefined) return undefined;
	const count = wholeNumberIn(text);
	if (count === null || count < 0 || count > LIMITS.steps) {
		refuse(text, `is not a step count from 0 to ${formatCount(LIMITS.steps)}`);
	}
	return count === 0 && app.skipsZeroSteps ? undefined : count;
}

/** A row whose category takes no name, with its cells moved to the roles that they have there. */
function underCategory(record, category, app) {
	const { name, value, amount, duration, notes } = record;
	const cleared = { ...record, name: undefined, value: undefined, amount: undefined };
	if (category === 'steps') return { ...cleared, steps: record.steps ?? amount ?? value };
	if (category === 'sleep') {
		const span = record.end && { bedtime: record.time, wake: record.end, end: undefined };
		const sleepLength = record.sleepLength ?? duration ?? value ?? amount;
		if (app.isExact && !sleepLength) throw new DiaryError('Its sleep has no length');
		return { ...cleared, duration: undefined, sleepLength, ...span, notes: [name, ...notes] };
	}
	const label = category ? name : [record.category, name].filter(Boolean).join(': ');
	return { ...cleared, amount, notes: [[label, value].filter(Boolean).join(': '), ...notes] };
}

/** Our own rows are in time order, which tells the two passes of a repeated hour apart. */
function inOrder(start, previous) {
	if (!(start.instant < previous)) return start;
	const instant = atClock(start.day, clockOf(start.instant), start.instant + HOUR);
	return instant >= previous ? { ...start, instant } : start;
}

function refuseFuture({ day, instant, entries, isFine }, isTimed, { now, today, yesterday }) {
	const isAhead = (time) => isTooFarAhead(time, now);
	if (
		entries.some(
			(entry) => entry.occurredAt > yesterday && isAhead(Date.parse(entry.occurredAt)),
		) ||
		(isFine && isAhead(instant)) ||
		(day > today && isAhead(instant))
	) {
		throw new DiaryError(
			day === today && !isTimed
				? 'It has no time, so it goes to noon today. Import it again after then'
				: 'It is in the future',
		);
	}
}

/** @returns {Reading} */
export function readRow(written, context) {
	const { app } = context;
	const known = written.category && context.remembered(categoryOf, written.category);
	const category = written.category && (known ?? 'note');
	const isNamed = !category || NAMED_CATEGORIES.includes(category);
	const record = isNamed ? written : underCategory(written, known, app);
	if (
		category &&
		isNamed &&
		!(record.name || record.names || CATEGORIES[category].defaultName) &&
		!record.lists.length
	) {
		throw new DiaryError(`It has no ${fieldLabel(category, 'name').toLowerCase()}`);
	}

	const start = inOrder(readStart(record, context), app.isExact && context.previousInstant);
	if (record.end || record.endDate) {
		const minutes = record.duration ? undefined : minutesToEnd(record, start, context);
		if (minutes) record.duration = `${minutes} min`;
	}
	const { items, leftOver } = itemsOf(record, category, context);
	const wanted = items.filter((item) => item.isDenial || context.applyNameChoice(item));
	const reading = { day: start.day, instant: start.instant, steps: stepsOf(record.steps, context) };

	const made = [];
	let subject;
	for (const item of wanted) {
		const values = valuesOf(item, context);
		if (values) made.push(Object.assign(values, { occurredAt: start.instant }));
		else if (item.category === 'symptom') reading.isFine = true;
		if (item.isSubject) subject ??= values;
	}

	const hasSleep = record.bedtime ?? record.wake ?? record.sleepLength;
	const span = hasSleep && readSleepSpan(record, start, context);
	const sleepQuality =
		record.sleepQuality &&
		(ratingOf(record.sleepQuality, context.qualityTop, LIMITS.sleepQuality, 'sleep quality') ||
			null);
	if (span) {
		const [sleepStart, sleepEnd] = [toIso(span.start), toIso(span.end)];
		made.push({
			category: 'sleep',
			occurredAt: span.end,
			sleepStart,
			sleepEnd,
			sleepQuality,
			notes: [],
		});
	} else reading.loneQuality = sleepQuality;

	// A row's notes go with what it is about. If it is about several things, they stand alone.
	const notes = [...record.notes, ...leftOver].filter(Boolean);
	const isSubjectLeftOut =
		items.some((item) => item.isSubject) && !wanted.some((item) => item.isSubject);
	const holder =
		category !== 'note' && (subject ?? (made.length === 1 && !reading.isFine && made[0]));
	if (holder) holder.notes.push(...notes);
	else if ((notes.length && !isSubjectLeftOut) || (app.isExact && category === 'note')) {
		made.push({ category: 'note', occurredAt: start.instant, notes });
	}

	reading.entries = made.flatMap(fittedEntries);
	refuseFuture(reading, start.isTimed, context);
	return reading;
}
