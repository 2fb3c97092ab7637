// Turns one row into entries, or throws the reason why it is left out.
import { LIMITS } from '../../../constants/limits.js';
import { MINUTE } from '../../../constants/time.js';
import { toIso } from '../../days.js';
import { DiaryError } from '../../errors.js';
import { formatCount } from '../../words.js';
import { refuse, wholeNumberIn } from './cells.js';
import { fittedEntries } from './fitting.js';
import { itemsOf } from './items.js';
import { readItem } from './readItem.js';
import { NAMED_CATEGORIES } from './roles.js';
import { readRating } from './scales.js';
import { minutesToEnd, readOwnStart, readSleepSpan, refuseFuture } from './times.js';
import { categoryOf } from './vocabulary.js';

/**
 * What one row holds.
 * @typedef {object} Reading
 * @property {string} day
 * @property {number} instant
 * @property {boolean} isTimed
 * @property {object[]} entries Their fields
 * @property {number} [steps]
 * @property {boolean} isFine Whether it rates a symptom 0
 * @property {?number} [loneQuality] A sleep quality that came without its sleep
 */

const labelled = (...parts) => parts.filter(Boolean).join(': ');

/**
 * A record with its category as a key. Under one that takes no name, its cells move to the roles
 * that they have there. A category that the diary lacks, such as "Weather", makes a note unless the
 * person gives it another.
 */
function underCategory(record, { app, remembered, applyNameChoice }) {
	if (!record.category) return record;
	const known = remembered(categoryOf, record.category);
	const kind = { category: known ?? 'note', name: record.category };
	if (!known && !applyNameChoice(kind)) return { names: [], lists: [], notes: [] };
	const { category } = kind;
	if (NAMED_CATEGORIES.includes(category)) return Object.assign(record, { category });

	const { name, value, amount, ...rest } = record;
	if (category === 'steps') return { ...rest, category, steps: record.steps ?? amount ?? value };
	if (category !== 'sleep') {
		const line = labelled(!known && record.category, name, value);
		return { ...rest, category: 'note', amount, notes: [line, ...record.notes] };
	}
	const { duration, end, sleepLength = duration ?? value ?? amount, ...night } = rest;
	if (app.isExact && !sleepLength) throw new DiaryError('Its sleep has no length');
	const span = end && { bedtime: record.time, wake: end, isDatedByBedtime: true };
	return { ...night, ...span, category, sleepLength, notes: [name, ...record.notes] };
}

function readSteps({ steps }, { app }) {
	if (steps === undefined) return undefined;
	const count = wholeNumberIn(steps);
	if (count === null || count < 0 || count > LIMITS.steps) {
		refuse(steps, `is not a step count from 0 to ${formatCount(LIMITS.steps)}`);
	}
	return count === 0 && app.skipsZeroSteps ? undefined : count;
}

const readQuality = ({ sleepQuality }, { qualityTop }) =>
	(sleepQuality && readRating(sleepQuality, qualityTop, LIMITS.sleepQuality, 'sleep quality')) ||
	null;

function readSleep(record, start, context) {
	const span = readSleepSpan(record, start, context);
	return (
		span && {
			category: 'sleep',
			occurredAt: span.end,
			notes: [],
			sleepStart: toIso(span.start),
			sleepEnd: toIso(span.end),
			sleepQuality: readQuality(record, context),
		}
	);
}

const atOwnTimes = (values, times, start, context) =>
	times?.map((time) => {
		const own = readOwnStart(time, start, context);
		return { ...values, notes: [...values.notes], occurredAt: own.instant, start: own };
	}) ?? [values];

/** The values that a row's items `made`, the first that it is about, and what else it says. */
function readItems(record, start, context) {
	const { items, leftOver } = itemsOf(record, context);
	const read = { made: [], subject: null, isFine: false, notes: [...record.notes, ...leftOver] };
	let isWanted;
	for (const item of items) {
		const isKept = item.isDenial || context.applyNameChoice(item);
		if (item.isSubject) isWanted ||= isKept;
		if (!isKept) continue;

		const values = readItem(item, start.instant, context);
		const made = values ? atOwnTimes(values, item.times, start, context) : [];
		read.made.push(...made);
		if (!values && item.category === 'symptom') read.isFine = true;
		if (item.isSubject) read.subject ??= made[0];
	}
	// The notes about something that was left out go with it.
	if (isWanted === false) read.notes = [];
	return read;
}

/** @returns {Reading} */
export function readRow(written, start, context) {
	if (written.formulaError) refuse(written.formulaError, "is a formula's error");
	const record = underCategory(written, context);
	if ((record.end || record.endDate) && !record.duration) {
		const minutes = minutesToEnd(record, start, context);
		record.duration = minutes && `${minutes} min`;
	}
	const { made, subject, isFine, notes } = readItems(record, start, context);
	const sleep = readSleep(record, start, context);
	if (sleep) made.push(sleep);

	// A row's notes go with what it is about. If it is about several things, they stand alone.
	const isNote = record.category === 'note';
	const holder = !isNote && (subject ?? (made.length === 1 && !isFine && made[0]));
	if (holder) holder.notes.push(...notes);
	else if (notes.some(Boolean) || (isNote && context.app.isExact)) {
		made.push({ category: 'note', occurredAt: start.instant, notes });
	}

	let entries = [];
	const steps = readSteps(record, context);
	const loneQuality = sleep ? null : readQuality(record, context);
	if (isFine || steps !== undefined || loneQuality) refuseFuture(start.instant, start, context);
	for (const values of made) {
		// The later pieces of a long attack are entries too.
		const reach = values.durationMin > LIMITS.durationMin ? values.durationMin * MINUTE : 0;
		refuseFuture(values.occurredAt + reach, values.start ?? start, context);
		const fitted = fittedEntries(values);
		entries = entries.length ? entries.concat(fitted) : fitted;
	}
	const { day, instant, isTimed } = start;
	return { day, instant, isTimed, entries, steps, isFine, loneQuality };
}
