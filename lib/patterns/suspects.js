// Answers "is it this?". Only a link that passed with the whole diary's tests is ever called one, so
// asking about many suspects finds no more than chance allows.
import { unique } from '../collections.js';
import { nameKey } from '../diary/names.js';
import { byDay } from './byDay.js';
import { extremesOf, factorFrom, MEASURED, waysToCount } from './factors.js';
import { findingOf } from './finding.js';
import { fullDaysLacking } from './fullDays.js';
import { keysOf } from './terms.js';
import { MIN_DAYS, SETTLED_DAYS } from './thresholds.js';

/**
 * @typedef {object} Answer
 * @property {string} suspect
 * @property {string} [symptom] Left out where the answer is the same for all
 * @property {'linked'|'noLink'|'unsure'} verdict
 * @property {import('./finding.js').Finding} [finding] Also with `unsure`, for one of low confidence
 * @property {string} [lack] With `unsure`, what is missing: a key of `LACKS` in suspectWording.js
 * @property {number} [days] How many days of it
 * @property {string[]} [delays] With `noLink`, those that were tested
 * @property {number} [hidden] With `noLink`, the largest effect that the diary leaves room for
 * @property {'onset'|'intensity'} [measure] What `hidden` is measured in
 * @property {string[]} [beside] With `noLink`, the linked factors that were allowed for
 * @property {[number, number]} [sides] With `noLink`, the days with it and without
 */

const MEASURED_BY_WORD = new Map([
	['sleep', ['sleepHours', 'sleepQuality']],
	['night', ['sleepHours', 'sleepQuality']],
	['step', ['steps']],
]);

// Normal scores: one that cannot be dismissed, one that would be a finding, and a 95% upper limit.
const [LEANING, CONVINCING, UPPER_LIMIT] = [2.4, 4, 1.645];

// A diary that leaves room for more than this has ruled out nothing worth saying.
const WIDEST_DOUBT = { onset: 0.45, intensity: 2.5 };

const holdsAll = (keys, wanted) => wanted.length > 0 && wanted.every((key) => keys.includes(key));

function isAbout(link, { name, kind, takings }) {
	return [link.factor, ...link.twins].some((factor) => {
		if (kind in MEASURED) return factor.kind === kind;
		const own = new Set(factor.takings);
		const shared = takings.filter((taking) => own.has(taking)).length;
		const [asked, found] = [name, factor.name].map(keysOf);
		const isSame = shared === own.size && shared === takings.length;
		return shared > 0 && (isSame || holdsAll(asked, found) || holdsAll(found, asked));
	});
}

const unsure = (lack, days) => ({ verdict: 'unsure', lack, days });

/** The days that it would take for the evidence so far to grow by `ratio`. */
const daysToGrow = (days, ratio) => Math.max(7, Math.ceil(days * (ratio ** 2 - 1)));

function doubtAbout({ fit }, knownDays) {
	if (fit.isWeekendBound) return unsure('weekdays');
	if (fit.isUnordered) return unsure('times');
	return unsure('length', Math.max(SETTLED_DAYS - knownDays, daysToGrow(knownDays, 1.2)));
}

const knownDaysOf = ({ values }) => values.filter((value) => value !== null).length;

const firstLack = (lacks) => lacks.find(({ days }) => days > 0);

/** The ways of counting a subject as `factors`, and as `sides` its days with and without. */
function daysOf(subject, { days }) {
	const isMeasured = subject.kind in MEASURED;
	const factors = isMeasured
		? extremesOf(subject.kind, days).reverse()
		: waysToCount(subject, days);
	const isKnown = (day) => (isMeasured ? day[subject.kind] !== null : day.isKept);
	const present = factors[0]?.days.filter((day) => isKnown(days[day])).length ?? 0;
	const around = factors.find(({ kind }) => kind === 'cycle')?.days.length ?? 0;
	const having = Math.max(present, around);
	return { factors, sides: [having, days.filter(isKnown).length - having] };
}

function foundAbout({ links }, outcome, suspect) {
	const link = links.find((each) => each.outcome === outcome && isAbout(each, suspect));
	if (!link) return null;
	const answer =
		link.confidence === 'low' ? doubtAbout(link, knownDaysOf(outcome)) : { verdict: 'linked' };
	return { ...answer, finding: findingOf(link) };
}

/** What shares its days with a symptom, and yet is no finding, cannot be cleared. */
function sharesDays(diary, outcome, factor, links) {
	const wholeDays = byDay(diary, outcome, { lag: 0, source: 'takings' });
	return wholeDays?.fit(factor, links)?.z > LEANING;
}

function judge({ diary, questions, links }, outcome, { kind, factors, sides }) {
	const isItem = !(kind in MEASURED);
	const knownDays = knownDaysOf(outcome);
	const freeDays = outcome.values.filter((value) => value === 0).length;
	const lacking = firstLack([
		unsure('symptomDays', MIN_DAYS - (knownDays - freeDays)),
		unsure('freeDays', diary.hasOnlyBadDays ? MIN_DAYS : 0),
		unsure('fullDays', isItem ? fullDaysLacking(diary, outcome, [factors[0]]) : 0),
		unsure('freeDays', outcome.measure === 'onset' || !outcome.isDaily ? MIN_DAYS - freeDays : 0),
		unsure('length', SETTLED_DAYS - 1 - knownDays),
	]);
	if (lacking) return lacking;

	const sure = links.filter((link) => link.outcome === outcome && link.confidence !== 'low');
	const tests = questions
		.filter((question) => question.outcome === outcome)
		.flatMap((question) =>
			factors
				.filter(
					(factor) => question.kinds.includes(factor.kind) && question.glance(factor) !== null,
				)
				.map((factor) => ({ ...question, ...question.fit(factor, sure) })),
		);
	if (tests.some(({ isWeekendBound }) => isWeekendBound)) return unsure('weekdays');
	const sized = tests.filter(({ error }) => error !== undefined);
	if (sized.length === 0 || tests.some(({ z }) => z === undefined)) return unsure('mixing');

	const lean = Math.max(...tests.map(({ z, shares }) => (shares.less ? Math.abs(z) : z)));
	if (lean > LEANING) return unsure('length', daysToGrow(knownDays, CONVINCING / lean));
	if (isItem && sharesDays(diary, outcome, factors[0], sure)) return unsure('times');

	const { measure } = outcome;
	const hidden = Math.max(
		...sized.map(({ effect, error }) => Math.max(0, effect) + UPPER_LIMIT * error),
	);
	if (hidden > WIDEST_DOUBT[measure]) {
		return unsure('length', daysToGrow(knownDays, hidden / WIDEST_DOUBT[measure]));
	}
	return {
		verdict: 'noLink',
		delays: unique(sized.map(({ delay }) => delay)),
		hidden,
		measure,
		sides,
		beside: sure.map((link) => findingOf(link).factor),
	};
}

/** The things that a name can mean. Sleep is two: its length and its quality. */
function subjectsNamed(name, { takings }) {
	const words = keysOf(name);
	const wanted = words.length ? words : [nameKey(name)];
	const own = takings.filter(({ terms }) =>
		wanted.every((word) => terms.some(({ key }) => key === word)),
	);
	const isOwnThing = own.length > 0 && words.length > 1;
	const kinds = isOwnThing ? [] : unique(words.flatMap((word) => MEASURED_BY_WORD.get(word) ?? []));
	const named = kinds.filter((kind) => MEASURED[kind].name === name);
	return [
		...(named.length ? named : kinds).map((kind) => ({ kind, name: MEASURED[kind].name })),
		...(own.length ? [factorFrom(own, { name })] : []),
	];
}

const VERDICT_ORDER = ['linked', 'noLink', 'unsure'];
const rankOf = ({ verdict, finding }) => VERDICT_ORDER.indexOf(verdict) - (finding ? 1.5 : 0);

/** @returns {Generator<void, Answer[]>} For one symptom or, with no key, for each. Links come first. */
export function* checkSuspect(study, text, symptomKey) {
	const { days, outcomes, medicines, hasOnlyBadDays } = study.diary;
	const name = text.trim().replace(/\s+/g, ' ').toLowerCase();
	if (name === '') return [];
	const subjects = subjectsNamed(name, study.diary);
	if (subjects.length === 0) {
		const isNamed = (other) => holdsAll(keysOf(other), keysOf(name));
		if (medicines.some(isNamed)) return [{ suspect: name, ...unsure('medicine') }];
		const isSymptom = outcomes.some((outcome) => isNamed(outcome.name));
		return [{ suspect: name, ...(isSymptom ? unsure('symptom') : unsure('entries', MIN_DAYS)) }];
	}
	const hasThinDays = days.filter((day) => day.isLogged && !day.isKept).length > MIN_DAYS;
	const answers = [];
	for (const subject of subjects) {
		const suspect = { ...subject, ...daysOf(subject, study.diary) };
		const needsFullDays = (hasThinDays || hasOnlyBadDays) && !(subject.kind in MEASURED);
		const lacking = firstLack([
			unsure('with', MIN_DAYS - suspect.sides[0]),
			unsure(needsFullDays ? 'fullDays' : 'without', MIN_DAYS - suspect.sides[1]),
		]);
		const before = answers.length;
		for (const outcome of outcomes.filter(({ key }) => key === (symptomKey ?? key))) {
			const answer =
				foundAbout(study, outcome, suspect) ?? (!lacking && judge(study, outcome, suspect));
			if (answer) answers.push({ suspect: subject.name, symptom: outcome.name, ...answer });
			yield;
		}
		// What the suspect itself lacks is the same for every symptom, so it is said once.
		if (answers.length === before && lacking) answers.push({ suspect: subject.name, ...lacking });
	}
	return answers.sort((a, b) => rankOf(a) - rankOf(b));
}

/** What can be offered to check, each as `{ key, name }`, whole names before parts of dishes. */
export function usualSuspects(factors) {
	const isInDish = ({ takings }) =>
		takings[0].entry.category === 'food' && takings[0].terms.length > 1;
	const items = factors.filter(({ kind }) => kind === 'item' || kind === 'cycle');
	const names = unique([
		...factors.flatMap(({ kind }) =>
			kind in MEASURED ? (kind === 'steps' ? 'steps' : 'sleep') : [],
		),
		...items
			.sort((a, b) => isInDish(a) - isInDish(b) || b.days.length - a.days.length)
			.map(({ name }) => name),
	]);
	return names.map((name) => ({ key: nameKey(name), name }));
}
