// Guesses each column's role: by its heading where that is known, and then by its values.
import { LIMITS } from '../../../constants/limits.js';
import { sum, unique } from '../../collections.js';
import { yieldIfDue } from '../../slices.js';
import { weekdayNumber } from './calendarWords.js';
import { decimalIn, isNumber, namesIn, ratingIn, wholeNumberIn, wordsOf } from './cells.js';
import { isLength, isMark, isRating, isValue, mostly } from './columns.js';
import { dateCell, momentIn, timeCell } from './moments.js';
import { columnsNamedBy, namingColumns, timedColumn, timesIn } from './ownTimes.js';
import { isSharedRole, NAMED_CATEGORIES, TIMED_ROLES } from './roles.js';
import {
	CATEGORY_WORDS,
	categoryOf,
	firstMatch,
	HEADINGS,
	MEAL_NAME,
	NAME_WORDS,
	OWN_TIME,
} from './vocabulary.js';

const LONGEST_TYPICAL_NAME = 30;
const FEWEST_TYPICAL_STEPS = 1500;

const isYearless = (text) => !isNumber(text) && !timeCell(text) && momentIn(`${text} 2000`)?.date;
const isWording = (text) =>
	!isValue(text) && !timeCell(text) && !isYearless(text) && !weekdayNumber(wordsOf(text));

// One "dark room" among them would be counted as a dose.
const listsOnlyMedicines = ({ samples, holdsValues }) =>
	!holdsValues &&
	samples.every((text) => namesIn(text).every((name) => NAME_WORDS.medication.test(wordsOf(name))));

function momentRole(column) {
	const { words } = column;
	const is = (heading) => HEADINGS[heading].test(words);
	const holdsDates = mostly(column, (text) => dateCell(text)?.date);
	const holdsTimes = mostly(column, timeCell);
	if (is('year')) return 'year';
	if (is('month') && !holdsDates) return 'month';
	if (is('day') && mostly(column, (text) => /^\d\d?(\.0?)?$/.test(text))) return 'day';
	if (is('wake') && holdsTimes) return 'wake';
	if (is('bedtime') && holdsTimes && !(is('sleepLength') && mostly(column, isNumber))) {
		return 'bedtime';
	}
	if (is('end') && holdsTimes) return holdsDates ? 'endDate' : 'end';
	if (!is('when')) return undefined;
	if (holdsDates || mostly(column, isYearless)) return 'date';
	// "Screen time" and "Cycle day" hold numbers that could pass for hours.
	return HEADINGS.time.test(words) && (holdsTimes || !column.holdsValues) ? 'time' : undefined;
}

function roleByHeading(column) {
	const { words, holdsValues, timeUnit } = column;
	const is = (heading) => HEADINGS[heading].test(words);
	const category = firstMatch(CATEGORY_WORDS, words);
	if (is('sleepQuality') && holdsValues) return 'sleepQuality';
	if (is('sleepLength') && mostly(column, isLength)) {
		const isLow = column.samples.every((text) => ratingIn(text)?.value <= LIMITS.sleepQuality);
		return column.top || (isLow && !timeUnit) ? 'sleepQuality' : 'sleepLength';
	}
	if (is('category') && mostly(column, (text) => categoryOf(text))) return 'category';
	if (is('severity')) return 'severity';
	if (is('circumstance') && mostly(column, (text) => isMark(text) || /^[01]$/.test(text)))
		return 'activity';
	if (is('taken') && mostly(column, isMark)) return 'taken';
	if (is('duration') || is('timeUnit')) return timeUnit === 'h' ? 'hours' : 'duration';
	if (is('name') && !holdsValues) return 'name';
	if (category === 'food' && mostly(column, (text) => MEAL_NAME.test(wordsOf(text)))) {
		return 'remark';
	}
	if (category === 'sleep' || is('sleepQuality')) return 'remark';
	if (!category && is('treatment') && listsOnlyMedicines(column)) return 'medication';
	const detail = ['value', 'amount', 'unit', 'bodyArea', 'remark'].find(is);
	return category ?? detail ?? (holdsValues ? firstMatch(NAME_WORDS, words) : undefined);
}

const isRowNumber = ({ samples }) =>
	samples.length > 2 && samples.every((text, at) => decimalIn(text) - at === decimalIn(samples[0]));

const averageLength = ({ samples }) => sum(samples.map(({ length }) => length)) / samples.length;

/** The columns' roles while they are being guessed. A role goes to the first column offered it. */
function casting(columns) {
	const holderOf = (role) => columns.find((column) => column.role === role);
	return {
		holderOf,
		has: (...roles) => roles.some(holderOf),
		free: (test) => columns.filter((column) => !column.role && test(column)),
		give(column, role) {
			if (column && role && (isSharedRole(role) || !holderOf(role))) column.role = role;
		},
	};
}

function guessMomentsByValue({ has, free, give, holderOf }) {
	const holding = (test) => free((column) => mostly(column, test));
	const hasSplitDate = has('year') && has('month') && has('day');
	if (!hasSplitDate) give(holding((text) => momentIn(text)?.date)[0], 'date');
	// With no colon, 10.30 could be a rating and 2h30 a length, but 09.15 and 14h30 are times.
	const isClock = (text) =>
		(momentIn(text) || /^(0\d[.h]|\d\dh\d|kl)/i.test(text)) &&
		timeCell(text) &&
		!timeCell(text).date;
	const isUnknown = ({ words }) => !HEADINGS.when.test(words) && !HEADINGS.sleep.test(words);
	give(holding(isClock).find(isUnknown), 'time');
	const isStamp = ({ words }) => words === 'timestamp' || HEADINGS.time.test(words);
	give(holding((text) => momentIn(text)?.time).find(isStamp), 'time');

	// Beside a whole date, these only repeat a part of it or count days.
	const isWhole = has('date') && !mostly(holderOf('date'), isYearless);
	const repeats = isWhole ? ['year', 'month', 'day'] : has('date') ? ['month', 'day'] : [];
	for (const role of repeats) give(holderOf(role), 'unused');
}

/** A second severity needs a symptom of its own before it, or it is some other score. */
function dropSpareSeverities(columns, { give }) {
	const rated = columns.filter(({ role }) => role === 'symptom' || role === 'severity');
	const spare = rated.filter(({ role }, at) => role === 'severity' && rated[at - 1]?.role === role);
	for (const column of spare) give(column, 'unused');
}

function guessContentByValue(columns, { has, free, give, holderOf }) {
	const hasLists = columns.some(
		({ role, holdsValues }) => NAMED_CATEGORIES.includes(role) && !holdsValues,
	);
	// Beside a list of symptoms or foods, a column called "name" is the person's.
	if (hasLists && holderOf('name')?.words === 'name') give(holderOf('name'), 'unused');
	// Beside a list of medicines, "Tablets" counts them.
	const medicines = columns.filter(({ role }) => role === 'medication');
	const count = medicines.find((each) => HEADINGS.count.test(each.words) && mostly(each, isNumber));
	if (count && medicines.some(({ holdsValues }) => !holdsValues))
		give(count, has('amount') ? 'remark' : 'amount');
	// After "Headache?", a column called "Pain level" rates that headache.
	const [tick, rating, ...others] = columns.filter(({ role }) => role === 'symptom');
	const ratesTick =
		rating &&
		mostly(tick, isMark) &&
		mostly(rating, isRating) &&
		!others.some((other) => mostly(other, isRating));
	if (ratesTick && !has('severity') && ['pain', tick.words].includes(wordsOf(rating.name)))
		give(rating, 'severity');
	for (const column of free(({ words }) => HEADINGS.description.test(words))) {
		give(column, has('category') && !has('name') ? 'name' : 'note');
	}

	const isUnexplained = (column) => !HEADINGS.measurement.test(column.words) && !column.timeUnit;
	const holding = (test) => free((column) => isUnexplained(column) && mostly(column, test));
	const isOnScale = (column) =>
		column.top || mostly(column, (text) => ratingIn(text)?.value <= LIMITS.intensity);
	const ratings = holding(isRating).filter(
		(column) =>
			isOnScale(column) && !(column.index === 0 && (!column.words || isRowNumber(column))),
	);
	const isUnderstood = has('name', 'severity', 'steps', 'bedtime', ...NAMED_CATEGORIES);
	if (!isUnderstood) {
		const texts = holding(isWording);
		const isShort = (column) => averageLength(column) <= LONGEST_TYPICAL_NAME;
		const fullest = Math.max(...columns.map(({ samples }) => samples.length));
		const isUsual = ({ samples }) => samples.length > fullest * 0.8;
		if (ratings.length < 2) give(texts.filter(isUsual).find(isShort), 'name');
		for (const column of texts) if (!column.role) give(column, 'note');
		give(holding((text) => isLength(text) && !isNumber(text))[0], 'duration');
	}
	if (has('name') || columns.some(({ role, holdsValues }) => role === 'symptom' && !holdsValues)) {
		if (!has('value', 'severity')) give(ratings[0], 'severity');
	} else if (!has('severity', 'value')) {
		for (const column of ratings) {
			give(column, column.words || ratings.length > 1 ? 'symptom' : 'severity');
		}
	}

	const value = holderOf('value');
	if (value && !has('name', 'category', 'severity')) {
		const isSteps = mostly(value, (text) => wholeNumberIn(text) >= FEWEST_TYPICAL_STEPS);
		give(value, isSteps ? 'steps' : 'severity');
	}
}

/** In a table about sleep and nothing else, a start and an end are the bedtime and the wake time. */
function guessSleepSpan(columns, { has, give, holderOf }) {
	const isAboutSleep =
		(has('sleepQuality') || columns.some(({ words }) => HEADINGS.sleep.test(words))) &&
		!has('name', 'severity', 'symptom', 'bedtime', 'wake');
	if (!isAboutSleep) return;
	const start = holderOf('time') ?? holderOf('date');
	const end = holderOf('end') ?? holderOf('endDate');
	if (!start || !end) return;
	give(start, 'bedtime');
	give(end, 'wake');
	if (!has('endDate')) return;
	give(holderOf('date'), 'unused');
	give(holderOf('endDate'), 'date');
}

// "Ibuprofen taken" may hold 400 and "Times taken" 2, and neither is a time.
const mayBeOwnTime = (column) =>
	OWN_TIME.named.test(column.words)
		? mostly(column, (text) => text.length > 2 && timeCell(timesIn(text)[0]))
		: OWN_TIME.hints.medication.test(column.words) &&
			mostly(column, (text) => momentIn(text)?.time);

/** A time whose heading speaks of one of the row's things, or a second plain "Time", is that thing's. */
function guessOwnTimes(columns, { has, give, holderOf }) {
	const times = columns.filter(
		(column) =>
			column.role === 'time' ||
			([undefined, ...NAMED_CATEGORIES].includes(column.role) && mayBeOwnTime(column)),
	);
	const lists = namingColumns(columns).filter((column) => !times.includes(column));
	const isRepeat = ({ role, words }) => !role && lists[1] && words === holderOf('time')?.words;
	const own = times.filter((column) => isRepeat(column) || columnsNamedBy(column, lists).length);
	if (own.length === 0) return;
	for (const column of own) give(column, 'ownTime');

	// What a row is about has the row's time, from which its end is counted.
	const subjects = lists.filter(({ role }) => role === 'symptom' || role === 'name');
	const [subject, rival] = subjects.length || has('severity') ? subjects : lists;
	const isRowTime = (column) =>
		own.includes(column)
			? !rival &&
				timedColumn(column, columns) === subject &&
				column.samples.every((text) => timesIn(text).length === 1)
			: !column.role && momentRole(column) === 'time';
	give(columns.find(isRowTime), 'time');
}

const ROLE_NEEDS = [
	[['date', 'endDate'], (text) => dateCell(text)?.date || isYearless(text)],
	[TIMED_ROLES, timeCell],
	[['year'], (text) => /^(19|20)?\d\d(\.0)?$/.test(text)],
	[['month', 'day'], (text) => momentIn(`${text} 1 2000`)],
	[['steps'], isNumber],
	[['severity', 'sleepQuality'], isRating],
	[['duration', 'hours', 'sleepLength'], isLength],
	[['value'], isValue],
	[['name', 'category', 'unit'], (text) => !isNumber(text) && !momentIn(text)],
];

const unfitRoles = ({ samples, role }) =>
	ROLE_NEEDS.flatMap(([roles, fits]) =>
		roles.includes(role) || unique(samples).some((text) => fits(text)) ? [] : roles,
	);

/** The columns of one table, each with its likeliest `role`. */
export async function withGuessedRoles(described) {
	const columns = described.map((column) => ({ ...column }));
	const cast = casting(columns);

	// Where two want one role, "Date" beats "Created at", and "Symptom" beats "Name".
	const isPlainer = ({ words }) => HEADINGS.day.test(words) || CATEGORY_WORDS.symptom.test(words);
	for (const column of unique([...columns.filter(isPlainer), ...columns])) {
		await yieldIfDue();
		cast.give(column, momentRole(column) ?? roleByHeading(column));
		if (!column.role && CATEGORY_WORDS.symptom.test(column.words)) cast.give(column, 'symptom');
	}
	guessOwnTimes(columns, cast);
	guessMomentsByValue(cast);
	guessSleepSpan(columns, cast);
	dropSpareSeverities(columns, cast);
	guessContentByValue(columns, cast);
	if (cast.has('bedtime') && cast.has('wake')) cast.give(cast.holderOf('sleepLength'), 'unused');
	for (const column of columns) {
		await yieldIfDue();
		Object.assign(column, { role: column.role ?? 'unused', unfitRoles: unfitRoles(column) });
	}
	return columns;
}
