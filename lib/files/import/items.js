// Finds the things that a row names, and hands each the row's details, still as text.
import { hasField } from '../../../constants/categories.js';
import { DiaryError } from '../../errors.js';
import {
	activityIn,
	decimalIn,
	isAbsent,
	isNo,
	isYes,
	medicineIn,
	namesIn,
	withUnit,
	wordsOf,
} from './cells.js';
import { onOneLine } from './excerpt.js';
import { shareTimes, timeInCell } from './ownTimes.js';
import { NAMED_CATEGORIES } from './roles.js';
import { categoryOf, firstMatch, NAME_WORDS } from './vocabulary.js';

/**
 * @typedef {object} Item
 * @property {string} category
 * @property {string} name
 * @property {string} [value] A rating, an amount or a length, whichever its category takes
 * @property {string} [unit] Of its value
 * @property {number} [top] Of its own column's scale
 * @property {string} [severity]
 * @property {string} [amount]
 * @property {string} [duration]
 * @property {string} [bodyArea]
 * @property {string} [note]
 * @property {string[]} [times] Where it has any apart from its row's
 * @property {boolean} [isSubject] Whether the row as a whole is about it
 * @property {boolean} [awaitsRating] Whether it is ticked before a severity column: "Headache? Severity"
 * @property {boolean} [isUnnamed] Whether the file gave it no name
 * @property {boolean} [isDenial] Whether it says that there was none, as "No medication" does
 */

export const DETAILS = [
	{ detail: 'severity', field: 'intensity', label: 'Severity' },
	{ detail: 'amount', field: 'amount', label: 'Amount' },
	{ detail: 'duration', field: 'durationMin', label: 'Duration' },
	{ detail: 'bodyArea', field: 'bodyArea', label: 'Body area' },
];

const MOST_ITEMS = 500;
// Beside a symptom or an activity, 1:30 may be a length.
const CONSUMED = ['medication', 'food', 'drink'];
const FELT_FINE = /^(?:(?:all|felt|feeling) )?(?:fine|good|ok|okay)(?: day)?$/;
const DENIAL = /^(?:no|keine?|aucune?|pas de|sin|nessuna?|geen) (.+)$/;

function aboutName(written) {
	const name = onOneLine(written);
	const words = wordsOf(name);
	const denied = DENIAL.exec(words)?.[1];
	return {
		name,
		isDenial:
			isAbsent(name) ||
			FELT_FINE.test(words) ||
			Boolean(denied && (categoryOf(denied) || NAME_WORDS.symptom.test(denied))),
		likelyCategory: firstMatch(NAME_WORDS, words),
		medication: medicineIn(name),
		activity: activityIn(name),
	};
}

/** With a dose in a cell of its own, a strength or a length in a name is part of the name. */
function namedItem(category, about, hasOwnDose) {
	const { name, amount, duration } = (!hasOwnDose && about[category]) || about;
	return { category, name, amount, duration, isDenial: about.isDenial };
}

/** The item that a column is named after, of which `text` is the rating, amount or tick. */
function headedItem(column, text, { remembered, tickColumns, severityIndex }) {
	const { role: category, name, top } = column;
	const unit = category === 'activity' ? column.timeUnit : column.unit;
	const value = text === '1' && tickColumns.includes(column) ? 'yes' : text;
	if (
		category === 'medication' &&
		remembered(medicineIn, name).amount &&
		(isYes(value) || decimalIn(value) > 0)
	) {
		// Under "Sumatriptan 50 mg", a number counts the tablets.
		return { category, ...remembered(medicineIn, `${isYes(value) ? 1 : value} x ${name}`) };
	}
	const awaitsRating = isYes(value) && column.index < severityIndex;
	return { category, name, value, unit, top, awaitsRating };
}

function listedItems({ column, text, names, ownTime, ...details }, record, context) {
	const { remembered } = context;
	const isHeaded = column.holdsValues && !names;
	const items = (names ?? (isHeaded ? [text] : namesIn(text))).map((written) => {
		const { rest = written, times } =
			CONSUMED.includes(column.role) && remembered(timeInCell, written);
		const item = isHeaded
			? headedItem(column, rest, context)
			: namedItem(column.role, remembered(aboutName, rest), details.amount ?? record.amount);
		return Object.assign(item, details, { times });
	});
	if (ownTime) shareTimes(items, ownTime);
	return items;
}

/** Where one name is expected, "Headache, nausea" is two, but "Pain, lower back" is not. */
function namesInOne(text) {
	const names = namesIn(text);
	return names.slice(1).some((name) => firstMatch(NAME_WORDS, wordsOf(name))) ? names : [text];
}

function namedSubjects(record, { app, remembered, headedCategory, usualCategory }) {
	const { name, value, unit } = record;
	const isOneName = app.name || record.amount || value;
	const names = record.names ?? (isOneName ? [name] : remembered(namesInOne, name));
	return names.map((written) => {
		const about = app.isExact ? { name: written } : remembered(aboutName, written);
		const category =
			record.category ??
			headedCategory ??
			(record.severity ? 'symptom' : (about.likelyCategory ?? usualCategory));
		const item = namedItem(category, about, app.isExact || record.amount || value);
		return Object.assign(item, { value, unit });
	});
}

/** What a row with no name of its own is about: the symptoms that it lists, or one unnamed. */
function impliedSubjects(record, present, context) {
	const { app, defaultName, isListOfAttacks, listsFurtherSymptoms } = context;
	const { category = 'symptom', value } = record;
	const lacksName = NAMED_CATEGORIES.includes(category) && category !== 'symptom';
	if (lacksName && present.length === 0) throw new DiaryError('It has no name');
	if (category !== 'symptom') return [];

	const symptoms = app.defaultName ? [] : present.filter((item) => item.category === 'symptom');
	const ticked = symptoms.find(({ awaitsRating }) => awaitsRating);
	const listed = ticked
		? [ticked]
		: symptoms.filter((item) => !item.value && !listsFurtherSymptoms);
	if (listed.length) return listed;
	const hasLoneDuration =
		record.duration && !present.some((item) => hasField(item.category, 'durationMin'));
	const isSymptom =
		record.severity ||
		value ||
		record.category ||
		hasLoneDuration ||
		app.defaultName ||
		isListOfAttacks;
	return isSymptom ? [{ category, name: defaultName, value, isUnnamed: true }] : [];
}

/** The items that one of a row's details describes. */
function receiversOf({ detail, field }, subjects, present) {
	const takes = (item) => hasField(item.category, field);
	if (subjects.some(takes)) return subjects.filter(takes);

	const others = present.filter(takes);
	const medicines = others.filter(({ category }) => category === 'medication');
	const candidates = medicines.length ? medicines : others;
	if (candidates.length === 0) return subjects;
	// One dose beside two medicines belongs to neither for certain.
	return detail === 'amount' && candidates.length > 1 ? [] : candidates.slice(0, 1);
}

/** @returns {{ items: Item[], leftOver: string[] }} `leftOver` are details that nothing could take. */
export function itemsOf(record, context) {
	const listed = record.lists.flatMap((list) => listedItems(list, record, context));
	const present = listed.filter(({ isDenial, value }) => !isDenial && !(value && isAbsent(value)));
	const named = (record.name || record.names) && namedSubjects(record, context);
	// "None" beside a rating of 3 is not a day with no symptoms.
	const isBelied = named?.[0]?.isDenial && record.severity && !isAbsent(record.severity);
	const subjects = named && !isBelied ? named : impliedSubjects(record, present, context);
	if (subjects.length + present.length > MOST_ITEMS) {
		throw new DiaryError(`It names more than ${MOST_ITEMS} things`);
	}
	for (const item of subjects) item.isSubject = true;
	if (record.taken && isNo(record.taken)) {
		for (const item of [...subjects, ...listed]) item.isDenial ||= item.category === 'medication';
	}

	const leftOver = [];
	for (const each of DETAILS) {
		const { detail, label } = each;
		if (record[detail] === undefined) continue;
		const text = withUnit(record[detail], detail === 'amount' && record.unit);
		const receivers = receiversOf(each, subjects, present);
		if (receivers.length === 0) leftOver.push(`${label}: ${text}`);
		for (const item of receivers) item[detail] = text;
	}
	return { items: subjects.concat(listed.filter((item) => !item.isSubject)), leftOver };
}
