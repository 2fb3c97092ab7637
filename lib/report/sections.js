// The report's tables as plain text, which the preview and the printed page both lay out.
import { unique } from '../collections.js';
import { intensityText, titleOf } from '../diary/describe.js';
import { nameKey } from '../diary/names.js';
import { isRealSymptom } from '../diary/symptoms.js';
import { isolated } from '../direction.js';
import { formatDayAs } from '../format.js';
import { NOT_A_CAUSE, wordFinding } from '../patterns/wording.js';
import { countOf, formatCount } from '../words.js';
import { compareAround, FEWEST_LOGGED_DAYS } from './beforeAfter.js';
import { countDays, lengthOf } from './counts.js';
import { lastWholeMonths, splitRange, within } from './ranges.js';
import { symptomsTogether } from './together.js';
import * as words from './wording.js';

/**
 * @typedef {object} Section
 * @property {string} title
 * @property {{ title: string, isFigure?: boolean }[]} columns The first names each row
 * @property {(Cell|Cell[])[][]} rows A pair in a cell is a figure and what it rests on. In a short
 *   row, the last cell takes the room that is left.
 * @property {boolean} [isStacked] Whether the halves of a pair are printed one above the other
 * @property {string} [note]
 * @typedef {?(string|number)} Cell
 */

const MOST_MONTH_COLUMNS = 13;
// These keep three months within two pages.
const MOST_SYMPTOMS = 6;
const MOST_PAIRS = 4;
const MOST_PATTERNS = 6;
const MOST_COMPARISONS = 6;

const CHANGES_BEFORE_THE_RANGE = 2;

const text = (title) => ({ title });
const figure = (title) => ({ title, isFigure: true });

/** A column for each month of a scope, or for each year if that would be too many. */
function periodColumns(history, scope) {
	const months = splitRange(scope, 'month');
	const [periods, pattern] =
		months.length > MOST_MONTH_COLUMNS ? [splitRange(scope, 'year'), 'yyyy'] : [months, 'MMM'];
	return periods.map((period) => ({
		...figure(formatDayAs(period.from, pattern)),
		period,
		isLogged: within(history.days, period).length > 0,
	}));
}

const periodCells = (columns, count) =>
	columns.map(({ period, isLogged }) => (isLogged ? count(period) : null));

const onlySome = (which, shown, all) =>
	shown.length < all.length ? `Only the ${which} ${shown.length} of ${all.length} are shown. ` : '';

export function eachSymptomSection(symptoms, history, scope) {
	const periods = periodColumns(history, scope);
	const rowOf = (name, keys) => {
		const counts = countDays(history, { ...scope, keys });
		return [
			[name],
			...periodCells(periods, (period) => countDays(history, { ...period, keys }).symptomDays),
			formatCount(counts.episodes.length),
			words.lengthText(counts.usualMinutes),
			intensityText(counts.usualIntensity),
		];
	};
	const rest = symptoms.length > MOST_SYMPTOMS ? symptoms.slice(MOST_SYMPTOMS - 1) : [];
	const rows = symptoms
		.slice(0, symptoms.length - rest.length)
		.map(({ key, name }) => rowOf(isolated(name), [key]));
	if (rest.length) {
		const keys = rest.map(({ key }) => key);
		rows.push(rowOf(countOf(rest.length, 'other'), keys));
	}
	return {
		title: 'Days with each symptom',
		columns: [
			text('Symptom'),
			...periods,
			...['Episodes', 'Usual length', 'Usual intensity'].map(figure),
		],
		// For one symptom, the month table has said it all.
		rows: symptoms.length > 1 ? rows : [],
	};
}

export function asNeededSection(medicines, history, scope) {
	const periods = periodColumns(history, scope);
	return {
		title: 'Days with each as-needed medicine',
		columns: [text('Medicine'), ...periods, text(words.FOLLOWED_TITLE)],
		rows: medicines.map((medicine) => [
			[isolated(medicine.name), words.doseText(medicine)],
			...periodCells(periods, (period) => within(medicine.taken, period).length),
			words.followedText(medicine.followed),
		]),
	};
}

/** A medicine's changes in a scope, with the start and last few before it, which explain the dose. */
function changesToTell({ changes }, scope) {
	const before = changes.filter(({ day }) => day < scope.from);
	const start = before.findLast(({ type }) => type === 'started') ?? [];
	return unique([start, before.slice(-CHANGES_BEFORE_THE_RANGE), within(changes, scope)].flat());
}

export const dailySection = (medicines, scope) => ({
	title: medicines.some(({ schedule }) => schedule)
		? 'Daily and other regular medicines'
		: 'Daily medicines',
	columns: ['Medicine', 'Taken on', 'Changes'].map(text),
	rows: medicines.map((medicine) => [
		[isolated(medicine.name), words.doseText(medicine)],
		words.takenText(medicine),
		changesToTell(medicine, scope).map(words.changeText).join('\n') || 'None logged',
	]),
});

// The steps of a taper must not crowd out the start of a preventive.
const COMPARED_FIRST = ['chosen', 'started', 'stopped', 'changed'];
const byDate = (a, b) => a.day.localeCompare(b.day);

function mainChanges(changes, room, { days }) {
	const isTooRecent = ({ day }) => day > days.at(-FEWEST_LOGGED_DAYS)?.day;
	const rankOf = (change) => 2 * COMPARED_FIRST.indexOf(change.type) + isTooRecent(change);
	const mainFirst = [...changes].sort((a, b) => rankOf(a) - rankOf(b) || byDate(b, a));
	return mainFirst.slice(0, room).sort(byDate);
}

export function beforeAfterSection(medicines, comparedDay, history, scope) {
	const changes = medicines.flatMap((medicine) =>
		changesToTell(medicine, scope).map((change) => ({
			...change,
			label: [isolated(medicine.name), words.changeText(change)],
		})),
	);
	if (comparedDay) {
		changes.push({
			type: 'chosen',
			day: comparedDay,
			label: ['Date chosen by the patient', words.dateText(comparedDay)],
		});
	}
	const room = Math.max(MOST_COMPARISONS, splitRange(scope, 'month').length);
	const shown = mainChanges(changes, room, history);
	const cellsOf = (side) => [
		[words.rateText(side), words.ofLoggedDays(side.symptomDays, side.loggedDays)],
		intensityText(side.usualIntensity),
	];
	return {
		title: `Before and after: ${words.RATE_TITLE.toLowerCase()}`,
		columns: ['Change', 'Before', 'Usual intensity', 'After', 'Usual intensity'].map(text),
		isStacked: true,
		rows: shown.map(({ day, label }) => {
			const comparison = compareAround(day, history, scope);
			return comparison.isTooEarly
				? [label, words.tooEarlyText(comparison)]
				: [label, ...cellsOf(comparison.before), ...cellsOf(comparison.after)];
		}),
		note: onlySome('main', shown, changes) + words.CHANGE_CAVEAT,
	};
}

export const togetherSection = (history, scope) => ({
	title: 'Symptoms that came together',
	columns: ['Symptoms', 'On the same day'].map(text),
	rows: symptomsTogether(history, scope)
		.slice(0, MOST_PAIRS)
		.map(({ commoner, rarer, dayCount }) => [
			`${isolated(commoner.name)} and ${isolated(rarer.name)}`,
			[commoner, rarer]
				.map((own) => `${dayCount} of ${own.dayCount} days with ${isolated(own.name)}`)
				.join('; '),
		]),
});

export function patternsSection(findings, { from, to, keys }) {
	const sure = findings.filter(
		({ confidence, symptomKey }) => confidence !== 'low' && (!keys || keys.includes(symptomKey)),
	);
	const shown = sure.slice(0, MOST_PATTERNS);
	const span =
		from < lastWholeMonths(12, to).from ? 'the last twelve months of these dates' : 'these dates';
	return {
		title: 'Patterns',
		columns: ['Pattern', 'Counts'].map(text),
		isStacked: true,
		rows: shown
			.map(wordFinding)
			.map(({ title, sureness, sentence, doubts }) => [
				[title, sureness],
				[sentence, ...doubts].join(' '),
			]),
		note: `${onlySome('surest', shown, sure)}Found by the app in the entries of ${span}. ${NOT_A_CAUSE}`,
	};
}

export const episodesSection = (episodes, uses24Hours) => ({
	title: 'Episodes',
	columns: [...['Began', 'Symptom', 'Body area'].map(text), ...['Length', 'Worst'].map(figure)],
	rows: episodes.map((episode) => [
		words.momentText(episode.start, uses24Hours),
		isolated(episode.name),
		unique(episode.entries.map(({ bodyArea }) => isolated(bodyArea)).filter(Boolean)).join(', ') ||
			null,
		words.lengthText(lengthOf(episode)),
		intensityText(episode.intensity),
	]),
});

/** The note of a symptom that was not chosen stays out with it. */
export function notesSection(days, keys, uses24Hours) {
	const isChosen = (entry) => !keys || !isRealSymptom(entry) || keys.includes(nameKey(entry.name));
	return {
		title: 'Notes',
		columns: ['When', 'With', 'Note'].map(text),
		rows: days
			.flatMap(({ entries }) => entries.filter((entry) => entry.note && isChosen(entry)))
			.map((entry) => [
				words.momentText(entry.occurredAt, uses24Hours),
				titleOf(entry),
				isolated(entry.note),
			]),
	};
}
