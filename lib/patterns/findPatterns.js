// The way in to the statistics. The work is written once, as generators that pause often, and is
// either run straight through or a few milliseconds at a time.
import { groupBy } from '../collections.js';
import { yieldToScreen } from '../slices.js';
import { factorsIn } from './factors.js';
import { findingOf } from './finding.js';
import { layOut } from './layOut.js';
import { linksAmong } from './links.js';
import { withOutcomes } from './outcomes.js';
import { questionsAbout } from './questions.js';
import { summariesOf } from './summaries.js';
import { checkSuspect, usualSuspects } from './suspects.js';

/**
 * @typedef {object} Patterns
 * @property {import('./finding.js').Finding[]} findings Surest first
 * @property {?string} from
 * @property {?string} to
 * @property {number} loggedDays
 * @property {boolean} hasOnlyBadDays
 * @property {import('./summaries.js').Summary} overall
 * @property {import('./summaries.js').Summary[]} symptoms Commonest first
 * @property {import('./summaries.js').Summary['goodAgainstBad']} goodAgainstBad That of `overall`
 */

const FINDINGS_PER_SYMPTOM = 5;
const SLICE_MS = 16;

function* examine({ entries, dailySteps = [], groups = [], dayTags = [] }) {
	const diary = yield* withOutcomes(yield* layOut(entries, dailySteps));
	const factors = yield* factorsIn(diary, { groups, dayTags });
	const questions = yield* questionsAbout(diary, factors);
	const { links, compared } = yield* linksAmong(questions, factors);
	const summaries = yield* summariesOf(diary, factors, compared);
	const bySymptom = groupBy(links, ({ outcome }) => outcome);
	const isAmongSurest = (link) => bySymptom.get(link.outcome).indexOf(link) < FINDINGS_PER_SYMPTOM;
	const patterns = {
		findings: links.filter(isAmongSurest).map(findingOf),
		from: diary.days[0]?.date ?? null,
		to: diary.days.at(-1)?.date ?? null,
		loggedDays: diary.days.filter(({ isLogged }) => isLogged).length,
		hasOnlyBadDays: diary.hasOnlyBadDays,
		goodAgainstBad: summaries.overall.goodAgainstBad,
		...summaries,
	};
	return { patterns, diary, factors, questions, links };
}

async function runInSlices(work, signal) {
	let resumedAt = performance.now();
	for (;;) {
		const { done, value } = work.next();
		if (done) return value;
		if (performance.now() - resumedAt < SLICE_MS) continue;
		await yieldToScreen();
		if (signal?.aborted) throw new Error('The search for patterns was cancelled');
		resumedAt = performance.now();
	}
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

/** The same without ever holding up the screen. */
export const findPatternsInSlices = async (rows, signal) =>
	(await runInSlices(examine(rows), signal)).patterns;

/** The `patterns`, and the means to `check` a suspect against the same tests. */
export async function studyInSlices(rows, signal) {
	const study = await runInSlices(examine(rows), signal);
	return {
		patterns: study.patterns,
		everyFinding: study.links.map(findingOf),
		suspects: usualSuspects(study.factors),
		check: (text, symptomKey) => runInSlices(checkSuspect(study, text, symptomKey)),
	};
}
