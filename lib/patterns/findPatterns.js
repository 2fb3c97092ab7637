// The way in to the statistics. The work is written once, as a generator that pauses often, and is
// either run straight through or a few milliseconds at a time.
import { sum, unique } from '../collections.js';
import { yieldToScreen } from '../slices.js';
import { listOf } from '../words.js';
import { factorsIn } from './factors.js';
import { layOut } from './layOut.js';
import { linksAmong } from './links.js';
import { hasOnlyBadDays, outcomeOf } from './outcomes.js';
import { questionsFor } from './questions.js';
import { summariesOf } from './summaries.js';
import { checkSuspect } from './suspects.js';
import { MIN_DAYS } from './thresholds.js';

/**
 * @typedef {object} Finding
 * @property {string} id The same for the same symptom and factor
 * @property {string} symptom
 * @property {string} symptomKey
 * @property {string} factor Such as "garlic", "cheese and crackers" or "short sleep"
 * @property {import('./factors.js').Factor['kind']} kind
 * @property {?number} limit The times a day, hours, quality or steps at which the factor counts
 * @property {string[]} members The names in a model's group
 * @property {boolean} fromNotes
 * @property {'more'|'less'} direction
 * @property {'low'|'medium'|'high'} confidence
 * @property {'hours'|'sameDay'|'nextDay'|'twoDays'|'around'} delay
 * @property {('weekend'|'order'|'twins')[]} caveats
 * @property {'onset'|'intensity'} measure
 * @property {import('./summaries.js').Side} exposed
 * @property {import('./summaries.js').Side} unexposed
 * @property {?number} usualMinutes From the factor to the symptom, where both have a time
 * @property {{ date: string, value: number, entries: object[] }[]} occasions Those in `exposed`
 *
 * @typedef {object} Patterns
 * @property {Finding[]} findings Surest first
 * @property {?string} from
 * @property {?string} to
 * @property {number} loggedDays
 * @property {boolean} hasOnlyBadDays
 * @property {import('./summaries.js').Summary} overall
 * @property {import('./summaries.js').Summary[]} symptoms Commonest first
 */

const FINDINGS_PER_SYMPTOM = 5;
const SLICE_MS = 12;

function findingOf({ outcome, question, factor, twins, direction, confidence, fit, tally }) {
	const names = [factor, ...twins].map(({ name }) => name);
	const distinct = names.filter(
		(name) => !names.some((n) => n !== name && ` ${n} `.includes(` ${name} `)),
	);
	const isGroup = factor.kind === 'group';
	return {
		id: `${outcome.key} ${factor.family}`,
		symptom: outcome.name,
		symptomKey: outcome.key,
		factor: listOf(unique(distinct)),
		kind: factor.kind,
		limit: factor.limit ?? null,
		members: isGroup ? unique(factor.takings.map(({ entry }) => entry.name.trim())) : [],
		fromNotes: factor.kind === 'tag',
		direction,
		confidence,
		delay: question.delay,
		caveats: [
			fit.isWeekendBound && 'weekend',
			fit.isUnordered && 'order',
			distinct.length > 1 && 'twins',
		].filter(Boolean),
		...tally,
	};
}

function* examine({ entries, dailySteps = [], groups = [], dayTags = [] }) {
	const { symptoms, ...laidOut } = yield* layOut(entries, dailySteps);
	const factors = yield* factorsIn(laidOut, { groups, dayTags });
	const diary = { ...laidOut, outcomes: [] };
	for (const symptom of symptoms) {
		diary.outcomes.push(outcomeOf(symptom, diary.days));
		yield;
	}
	diary.burdens = diary.days.map((_, day) => sum(diary.outcomes.map(({ intensities }) => intensities[day])));
	for (const outcome of diary.outcomes) {
		const isCommon = outcome.byDay.size >= MIN_DAYS;
		outcome.questions = isCommon ? yield* questionsFor(diary, outcome, factors) : [];
	}
	diary.hasOnlyBadDays = hasOnlyBadDays(diary.days, diary.outcomes);
	const { links, compared } = yield* linksAmong(diary.outcomes, factors);
	const isAmongSurest = (link) =>
		links.filter(({ outcome }) => outcome === link.outcome).indexOf(link) < FINDINGS_PER_SYMPTOM;
	const summaries = yield* summariesOf(diary, compared);
	const patterns = {
		findings: links.filter(isAmongSurest).map(findingOf),
		from: diary.days[0]?.date ?? null,
		to: diary.days.at(-1)?.date ?? null,
		loggedDays: diary.days.filter(({ isLogged }) => isLogged).length,
		goodAgainstBad: summaries.overall.goodAgainstBad,
		hasOnlyBadDays: diary.hasOnlyBadDays,
		...summaries,
	};
	const check = (symptomKey, text) =>
		checkSuspect({ diary, links }, symptomKey, text).map(({ link, ...answer }) => ({
			...answer,
			finding: link && findingOf(link),
		}));
	return { patterns, check };
}

/**
 * The patterns in the last twelve months that have entries.
 * @param {object} rows
 * @param {object[]} rows.entries As in a backup, or the items of an analysis request
 * @param {{ date: string, count: number }[]} [rows.dailySteps]
 * @param {{ label: string, names: string[] }[]} [rows.groups] Names that a model put together
 * @param {{ label: string, days: string[] }[]} [rows.dayTags] What a model read in the notes
 * @returns {Patterns}
 */
export function findPatterns(rows) {
	const work = examine(rows);
	for (;;) {
		const { done, value } = work.next();
		if (done) return value.patterns;
	}
}

/**
 * The same without ever holding up the screen, as `{ patterns, check }`. `check(symptomKey, text)`
 * gives the answers about a suspect, each with any `finding` in place of its link.
 */
export async function studyInSlices(rows, signal) {
	const work = examine(rows);
	for (let resumedAt = performance.now(); ;) {
		const { done, value } = work.next();
		if (done) return value;
		if (performance.now() - resumedAt < SLICE_MS) continue;
		await yieldToScreen();
		if (signal?.aborted) throw new Error('The search for patterns was cancelled');
		resumedAt = performance.now();
	}
}

export const findPatternsInSlices = async (rows, signal) =>
	(await studyInSlices(rows, signal)).patterns;
