// Finds the things that a row names, and hands each the row's details, still as text.
import { hasField } from '../../../constants/categories.js';
import { isNo, medicineIn, namesIn, withUnit, wordsOf } from './cells.js';
import { onOneLine } from './excerpt.js';
import { NAMED_CATEGORIES } from './roles.js';
import { CATEGORY_WORDS, categoryAmong, NAME_WORDS } from './vocabulary.js';

/**
 * @typedef {object} Item
 * @property {string} category
 * @property {string} name
 * @property {string} [value] A rating, an amount or a length, whichever its category takes
 * @property {number} [top] The top of its own column's scale
 * @property {string} [severity]
 * @property {string} [amount]
 * @property {string} [duration]
 * @property {string} [bodyArea]
 * @property {string} [note]
 * @property {boolean} [isSubject] Whether the row as a whole is about it
 * @property {boolean} [isUnnamed] Whether the file gave it no name
 * @property {boolean} [isDenial] Whether it says that there was none, as "No medication" does
 */

const DENIAL = /^(?:no|keine?|aucune?|pas de|sin|nessuna?|geen) (.+)$/;

function isDenial(name) {
	const denied = DENIAL.exec(wordsOf(name))?.[1];
	return (
		isNo(name) || denied === 'pain' || Boolean(denied && categoryAmong(CATEGORY_WORDS, denied))
	);
}

/** The category of a name that comes with none. */
const likelyCategory = (name) => categoryAmong(NAME_WORDS, wordsOf(name));

function namedItem(category, written, { app, remembered }) {
	if (app.isExact) return { category, name: written };
	const name = onOneLine(written);
	if (remembered(isDenial, name)) return { category, name, isDenial: true };
	return category === 'medication' ? { category, ...medicineIn(name) } : { category, name };
}

function listedItems({ column, text, names, note }, context) {
	const { role: category, name, top } = column;
	if (column.holdsValues && !names) {
		const unit = category === 'activity' ? column.timeUnit : column.unit;
		return [{ category, name, value: text, unit, top }];
	}
	return (names ?? namesIn(text)).map((each) => ({ ...namedItem(category, each, context), note }));
}

function subjectsOf(record, category, context) {
	const { name, names = name ? [name] : [], severity, value, unit, amount } = record;
	return names.map((each) => {
		const guess = severity ? 'symptom' : context.remembered(likelyCategory, each);
		const item = namedItem(category ?? guess ?? context.usualCategory, each, context);
		// With a dose of its own, a strength in the name is part of the name.
		const isWhole = item.amount && (amount ?? value);
		const whole = isWhole ? { category: item.category, name: onOneLine(each) } : item;
		return Object.assign(whole, { value, unit, isSubject: true });
	});
}

/**
 * @param {string} [category] What the row's category column says
 * @returns {{ items: Item[], leftOver: string[] }} `leftOver` are details that nothing could take.
 */
export function itemsOf(record, category, context) {
	const isNamedKind = !category || NAMED_CATEGORIES.includes(category);
	const subjects = isNamedKind ? subjectsOf(record, category, context) : [];
	const listed = record.lists.flatMap((list) => listedItems(list, context));
	const present = listed.filter((item) => !item.isDenial);
	const takers = (field) => present.filter((item) => hasField(item.category, field));

	if (subjects.length === 0 && !record.names && (category ?? 'symptom') === 'symptom') {
		const named = takers('intensity').filter((item) => !item.value);
		const isImplied =
			record.severity ??
			record.value ??
			category ??
			context.app.defaultName ??
			(context.isListOfAttacks || (record.duration && !takers('durationMin').length));
		if (named.length && !context.app.defaultName) {
			subjects.push(...named.map((item) => Object.assign(item, { isSubject: true })));
		} else if (isImplied) {
			const { defaultName: name } = context;
			subjects.push({
				category: 'symptom',
				name,
				value: record.value,
				isSubject: true,
				isUnnamed: true,
			});
		}
	}

	const leftOver = [];
	function handOut(detail, text, field, label) {
		if (text === undefined) return;
		const fitting = subjects.filter((item) => hasField(item.category, field));
		const others = takers(field).filter((item) => !item[detail] && item.value !== '0');
		const medicines = others.filter((item) => item.category === 'medication');
		const candidates = medicines.length ? medicines : others;
		// One dose beside two medicines belongs to neither for certain.
		const isShared = detail === 'amount' && candidates.length > 1;
		const receivers = [fitting, isShared ? [] : candidates.slice(0, 1), isShared ? [] : subjects];
		const chosen = receivers.find(({ length }) => length);
		if (!chosen) leftOver.push(`${label}: ${text}`);
		for (const item of chosen ?? []) item[detail] = text;
	}
	handOut('severity', record.severity, 'intensity', 'Severity');
	handOut('duration', record.duration, 'durationMin', 'Duration');
	handOut('bodyArea', record.bodyArea, 'bodyArea', 'Body area');
	handOut('amount', record.amount && withUnit(record.amount, record.unit), 'amount', 'Amount');

	return { items: [...new Set([...subjects, ...listed])], leftOver };
}
