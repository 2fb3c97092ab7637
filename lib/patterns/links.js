// Tests every factor against every symptom, and keeps the links that chance and each other cannot
// explain.
import { CONFIDENCES } from '../../constants/analysis.js';
import { groupBy } from '../collections.js';
import { tailBeyond } from './statistics.js';
import { SETTLED_DAYS } from './thresholds.js';

/**
 * @typedef {object} Link
 * @property {import('./outcomes.js').Outcome} outcome
 * @property {import('./questions.js').Question} question
 * @property {import('./factors.js').Factor} factor
 * @property {import('./factors.js').Factor[]} twins Others that nearly always come with it
 * @property {'more'|'less'} direction
 * @property {import('./dayModel.js').Fit} fit
 * @property {number} risk The chance of so strong a link anywhere in a diary that holds none
 * @property {'low'|'medium'|'high'} confidence
 */

// Medium stops short of the promised 5%, since real diaries fit no model exactly.
const RISKS = { high: 0.003, medium: 0.03, low: 0.12 };
const DAYS_FOR_HIGH = 10;
const WORTH_TESTING = 2.2;
const SIGNS = { more: 1, less: -1 };
const TWIN_OVERLAP = 0.85;
// As normal scores. A model's grouping gets less benefit of the doubt than a shared word.
const ADDED_BY_THE_WHOLE = { item: 1.3, group: 2.5 };

/** A test's weight. Little is spent on those that could hardly pass, or that others nearly repeat. */
const shareOf = ({ question, direction, factor }) =>
	question.shares[direction] *
	(factor.isNarrow ? 0.3 : 1) *
	(factor.days.length < DAYS_FOR_HIGH ? 0.5 : 1);

const chanceOf = (link, fit) =>
	(fit ? tailBeyond(SIGNS[link.direction] * fit.z) : 1) / shareOf(link);

/** Every test that might pass, and the weight of all the tests, passing or not. */
function* testAll(questions, factors) {
	const tests = [];
	let weight = 0;
	const compared = new Map(questions.map(({ outcome }) => [outcome, new Set()]));
	for (const question of questions) {
		const { outcome, kinds, shares } = question;
		const directions = Object.keys(shares);
		for (const factor of factors) {
			const glance = kinds.includes(factor.kind) ? question.glance(factor) : null;
			if (glance === null) continue;
			compared.get(outcome).add(factor.family);
			for (const direction of directions) {
				const test = { outcome, question, factor, direction };
				weight += shareOf(test);
				const fit = SIGNS[direction] * glance > WORTH_TESTING && question.fit(factor, []);
				if (fit) tests.push({ ...test, fit, twins: [] });
			}
			yield;
		}
	}
	return { tests, weight, compared };
}

/** The most that can be said for a link, however strong. */
function ceilingOf({ factor, fit, tally }) {
	const sides = [tally.exposed.count, tally.unexposed.count];
	// What is not known to have come before a symptom is as likely to be an answer to it.
	if (fit.isWeekendBound || fit.isUnordered || factor.kind === 'tag') return 'low';
	if (sides[0] + sides[1] < SETTLED_DAYS - 1) return 'low';
	return Math.min(...sides) < DAYS_FOR_HIGH ? 'medium' : 'high';
}

function confidenceOf(link) {
	const allowed = CONFIDENCES.slice(0, CONFIDENCES.indexOf(ceilingOf(link)) + 1);
	return allowed.findLast((confidence) => link.risk <= RISKS[confidence]);
}

/** Whether the plain counts, which are all that a person sees, point the same way. */
const showsInCounts = ({ tally: { exposed, unexposed }, direction }) =>
	exposed.count > 0 &&
	unexposed.count > 0 &&
	SIGNS[direction] * (exposed.mean - unexposed.mean) > 0;

function isTwinOf({ question, factor }, other) {
	if (factor.kind !== 'item' || other.factor.kind !== 'item' || question !== other.question) {
		return false;
	}
	const [own, its] = [factor, other.factor].map(question.daysTouched);
	const either = new Set([...own, ...its]).size;
	return own.length + its.length - either >= TWIN_OVERLAP * either;
}

/** Whether something broad, such as tea or dairy, says more than its strongest part does alone. */
function addsToItsParts({ factor, question, direction }, candidates) {
	if (!(factor.kind in ADDED_BY_THE_WHOLE)) return true;
	const own = new Set(factor.takings);
	const isPart = ({ takings }) =>
		factor.kind === 'group'
			? takings.some((taking) => own.has(taking))
			: takings.length < own.size && takings.every((taking) => own.has(taking));
	const part = candidates.find((other) => other.factor.kind === 'item' && isPart(other.factor));
	if (!part || (factor.kind === 'item' && part.confidence === 'low')) return true;
	return SIGNS[direction] * question.fit(factor, [part])?.z > ADDED_BY_THE_WHOLE[factor.kind];
}

/** Whether a delayed link merely echoes one that the factor has, as strongly, on its own day. */
const isEcho = (link, candidates) =>
	link.question.lag > 0 &&
	candidates.some(
		({ factor, question, fit }) =>
			factor === link.factor && !question.lag && fit.z > 0.95 * Math.abs(link.fit.z),
	);

/** Of one symptom's candidates, surest first, those that still pass beside the ones before them. */
function* standing(candidates, weight) {
	const kept = [];
	for (const link of candidates) {
		yield;
		const named = kept.flatMap(({ factor, twins }) => [factor, ...twins]);
		if (named.some(({ family }) => family === link.factor.family)) continue;
		if (isEcho(link, candidates)) continue;
		if (!addsToItsParts(link, candidates)) continue;
		const twin = kept.find((other) => isTwinOf(link, other));
		if (twin) {
			twin.twins.push(link.factor);
			continue;
		}
		const rivals = kept.filter(({ factor }) => factor.kind !== 'tag');
		const risk = Math.max(
			link.risk,
			weight * chanceOf(link, link.question.fit(link.factor, rivals)),
		);
		const confidence = confidenceOf({ ...link, risk });
		if (confidence) kept.push({ ...link, risk, confidence });
	}
	return kept;
}

const surestFirst = (a, b) =>
	(a.confidence === 'low') - (b.confidence === 'low') || a.risk - b.risk;

/** Gives the `links`, surest first, and for each outcome the families of factors `compared`. */
export function* linksAmong(questions, factors) {
	const { tests, weight, compared } = yield* testAll(questions, factors);
	const candidates = [];
	for (const test of tests) {
		const risk = weight * chanceOf(test, test.fit);
		if (risk > RISKS.low) continue;
		const link = { ...test, risk, tally: test.question.tally(test.factor) };
		if (showsInCounts(link)) candidates.push({ ...link, confidence: confidenceOf(link) });
		yield;
	}
	const links = [];
	for (const own of groupBy(candidates.sort(surestFirst), ({ outcome }) => outcome).values()) {
		links.push(...(yield* standing(own, weight)));
	}
	const rankOf = ({ confidence }) => CONFIDENCES.indexOf(confidence);
	return { links: links.sort((a, b) => rankOf(b) - rankOf(a) || a.risk - b.risk), compared };
}
