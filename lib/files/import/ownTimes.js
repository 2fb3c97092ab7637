// A column such as "Time taken" or "Lunch time" times one thing in its row, and not the whole row.
import { refuse, wordsOf } from './cells.js';
import { momentIn } from './moments.js';
import { NAMED_CATEGORIES } from './roles.js';
import { categoryOf, firstMatch, OWN_TIME } from './vocabulary.js';

const TIME_LAST = /^(.{1,100}?)(?:,? at | ?@ ?| um | \()(\d[^()]{2,10})\)?$/i;

export const namingColumns = (columns) =>
	columns.filter(({ role }) => role === 'name' || NAMED_CATEGORIES.includes(role));

/** The columns of names that a time's heading speaks of: by their heading, or else their category. */
export function columnsNamedBy({ label }, columns) {
	const words = wordsOf(label);
	const subject = wordsOf(words.replace(OWN_TIME.fillers, ''));
	const category = categoryOf(subject.replace(/\d$/, '')) ?? firstMatch(OWN_TIME.hints, words);
	const tests = [
		(column) => subject && ` ${wordsOf(column.label)} `.includes(` ${subject} `),
		(column) => column.role === category,
		(column) => category && column.role === 'name' && !categoryOf(column.words),
	];
	return tests.map((test) => namingColumns(columns).filter(test)).find(([any]) => any) ?? [];
}

/** The column whose names a time is for. With a time for each they pair up in order. */
export function timedColumn(time, columns) {
	const named = columnsNamedBy(time, columns);
	const lists = named.length ? named : namingColumns(columns);
	const alike = columns.filter(({ words }) => words === time.words);
	if (alike.length === lists.length) return lists[alike.indexOf(time)];
	return lists.findLast(({ index }) => index < time.index) ?? lists[0];
}

export const timesIn = (text) => text.split(/(?<=\d:\d\d|[ap]m)(?: ?[,;&/\n] ?| and | \+ )(?=\d)/i);

/** Hands a cell of times to the items of a cell of names. One name has them all. */
export function shareTimes(items, text) {
	const times = timesIn(text);
	const isPaired = items.length > 1 && times.length > 1;
	if (isPaired && items.length !== times.length) {
		refuse(text, `is not one time for each of ${items.length} names`);
	}
	items.forEach((item, at) => (item.times ??= isPaired ? [times[at]] : times));
}

/** `{ rest, times }` from "Advil at 14:30", "400 mg (2 pm)", or a bare "14:30", which is a tick. */
export function timeInCell(text) {
	const [, rest = 'yes', time = text] = TIME_LAST.exec(text) ?? [];
	const times = timesIn(time);
	const isTimed = times.every((each) => momentIn(each)?.time !== undefined);
	return isTimed ? { rest, times } : { rest: text };
}
