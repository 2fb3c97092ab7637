// The model's first step. It sees no symptom and no date, so however it sorts, the sorting cannot
// lean towards a result and the statistics stay as honest as they are without it.
import * as z from 'zod';
import { groupBy, unique } from '../../lib/collections.js';
import { nameKey } from '../../lib/diary/names.js';
import { dayOfItem } from '../../schemas/analysisRequest.js';
import { GROUPS, TAGS } from './choices.js';
import { choicesOf, idUpTo, listed, withIds } from './question.js';

const NAMED = ['food', 'drink', 'activity'];
// A note on a symptom or a remedy would give the symptom away.
const NOTED = [...NAMED, 'sleep', 'note'];

// With the task and the reply, about what a context of 4,000 tokens holds.
const CHARS_PER_CALL = 4000;
const MOST_CALLS = 3;
// The id, quotes and commas around a text.
const CHARS_AROUND = 10;
const FEWEST_NOTE_CHARS = 100;

const GROUPING = {
	name: 'groups',
	rows: 'names',
	labels: GROUPS,
	task: 'Sort the names of foods, drinks and activities into groups. They may be in any language. A name may be in several groups or in none. Include a dish when it usually contains the thing.',
};

const TAGGING = {
	name: 'tags',
	rows: 'notes',
	labels: TAGS,
	task: "Each note is one day's, in any language. Tag a note only with what it says happened on that day. A note may have several tags or none.",
};

/** `{ key, text }` for each name, commonest first. */
function namesIn(items) {
	const named = items.filter(({ category }) => NAMED.includes(category));
	return [...groupBy(named, ({ name }) => nameKey(name)).values()]
		.sort((a, b) => b.length - a.length)
		.map(([{ name }]) => ({ key: name, text: name.trim() }));
}

/** The same for each day's notes, newest first, cut to an equal share of `chars`. */
function notesIn(items, chars) {
	const noted = items.filter(({ category, note }) => NOTED.includes(category) && note?.trim());
	const days = [...groupBy(noted, dayOfItem)].sort(([a], [b]) => (a < b ? 1 : -1));
	const perCall = Math.ceil(days.length / MOST_CALLS);
	const share = Math.max(FEWEST_NOTE_CHARS, Math.floor(chars / perCall)) - CHARS_AROUND;
	return days.map(([day, entries]) => {
		const text = entries.map(({ note }) => note).join(' / ');
		return { key: day, text: text.slice(0, share).toWellFormed() };
	});
}

function inCalls(rows, chars) {
	const calls = [];
	let room = 0;
	for (const row of rows) {
		const size = row.text.length + CHARS_AROUND;
		if (size > chars) continue;
		if (size > room) {
			calls.push([]);
			room = chars;
		}
		calls.at(-1).push(row);
		room -= size;
	}
	return calls.slice(0, MOST_CALLS);
}

function questionOf(kind, rows) {
	const labels = Object.keys(kind.labels);
	const pile = z.object({
		label: z.enum(labels),
		ids: choicesOf(idUpTo(rows.length), rows.length),
	});
	return {
		name: kind.name,
		task: `${kind.task}\n${listed(kind.labels)}\nReply with JSON such as {"${kind.name}": [{"label": "${labels[0]}", "ids": [1, 4]}]}. Leave out labels that have no ids.`,
		data: { [kind.rows]: withIds(rows.map(({ text }) => text)) },
		schema: z.object({ [kind.name]: choicesOf(pile, labels.length) }),
		keys: rows.map(({ key }) => key),
	};
}

/** The questions that sort a request's names and notes, each with at most `chars` of them. */
export function sortingQuestions({ entries, includeNotes }, chars = CHARS_PER_CALL) {
	const about = (kind, rows) => inCalls(rows, chars).map((some) => questionOf(kind, some));
	return [
		...about(GROUPING, namesIn(entries)),
		...about(TAGGING, includeNotes ? notesIn(entries, chars) : []),
	];
}

/** Asks them all, and resolves to the `groups` and `dayTags` for `findPatterns`. */
export async function sortDiary(questions, ask) {
	const answers = await Promise.all(questions.map(ask));
	const placings = questions.flatMap(({ name, keys }, index) =>
		answers[index][name].flatMap(({ label, ids }) =>
			ids.map((id) => ({ label, key: keys[id - 1] })),
		),
	);
	const keysUnder = (label) =>
		unique(placings.filter((placing) => placing.label === label).map(({ key }) => key));
	return {
		// A group of one is already tested under its own name.
		groups: Object.keys(GROUPS)
			.map((label) => ({ label, names: keysUnder(label) }))
			.filter(({ names }) => names.length > 1),
		dayTags: Object.keys(TAGS).map((label) => ({ label, days: keysUnder(label) })),
	};
}
