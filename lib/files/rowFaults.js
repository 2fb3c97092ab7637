// The schemas' own messages are for someone filling in a form. These are for someone holding a file.
import { CATEGORY_FIELDS, CATEGORY_KEYS, hasField } from '../../constants/categories.js';
import { LIMITS } from '../../constants/limits.js';
import { EARLIEST_DAY, LATEST_DAY } from '../../constants/time.js';

const LONGEST_QUOTE = 40;

const YEARS = `from ${EARLIEST_DAY.slice(0, 4)} to ${LATEST_DAY.slice(0, 4)}`;
const TIME = `a time ${YEARS} with its zone, such as 2027-01-05T08:00:00Z`;
const DATE = `a date ${YEARS}, such as 2027-01-05`;
const textUpTo = (limit) => `text of at most ${limit} characters`;
const wholeNumber = (min, max) => `a whole number from ${min} to ${max}`;

const EXPECTED = {
	id: 'a UUID',
	occurredAt: TIME,
	name: `text of 1 to ${LIMITS.nameLength} characters`,
	amount: textUpTo(LIMITS.amountLength),
	intensity: wholeNumber(0, LIMITS.intensity),
	durationMin: wholeNumber(0, LIMITS.durationMin),
	bodyArea: textUpTo(LIMITS.bodyAreaLength),
	sleepStart: TIME,
	sleepEnd: `a time with its zone, up to ${LIMITS.sleepHours} hours after "sleepStart"`,
	sleepQuality: wholeNumber(1, LIMITS.sleepQuality),
	note: textUpTo(LIMITS.noteLength),
	createdAt: TIME,
	updatedAt: TIME,
	date: DATE,
	count: wholeNumber(0, LIMITS.steps),
	syncedAt: TIME,
	rangeStart: DATE,
	rangeEnd: DATE,
	entryCount: 'a whole number',
	observations: 'a list in which each has a title, a detail and a confidence',
	errorMessage: 'text',
};

function expectedOf({ category }, { path: [field, ...inner], values, code }) {
	if (values && inner.length === 0) return `one of ${values.join(', ')}`;
	if (category === 'sleep' && field === 'occurredAt' && code === 'custom') {
		return `the same time as "sleepEnd", ${YEARS}`;
	}
	const isForeign =
		CATEGORY_KEYS.includes(category) &&
		CATEGORY_FIELDS.includes(field) &&
		!hasField(category, field);
	return isForeign ? `null in a ${category} entry` : (EXPECTED[field] ?? 'as the app wrote it');
}

/** What is wrong with a row of a backup, from the schema's first `issue` with it. */
export function describeRowFault(row, issue) {
	// The schema lays any fault in a sleep's span at its end.
	const lacksStart = row.category === 'sleep' && !row.sleepStart && issue.path[0] === 'sleepEnd';
	const field = lacksStart ? 'sleepStart' : issue.path[0];
	const value = row[field] ?? null;
	if (value === null) return `has no "${field}"`;
	const quote = typeof value === 'object' ? '' : JSON.stringify(value);
	const found = quote && quote.length <= LONGEST_QUOTE ? `, not ${quote}` : '';
	return `has an invalid "${field}": it must be ${expectedOf(row, issue)}${found}`;
}
