// Answers "is it this?". Only a link that passed with the whole diary's tests is ever called one, so
// asking about many suspects finds no more than chance allows.
import { nameKey } from '../diary/names.js';
import { extremesOf, factorFrom, MEASURED, waysToCount } from './factors.js';
import { wordsOf } from './terms.js';
import { MIN_DAYS, SETTLED_DAYS } from './thresholds.js';

/**
 * @typedef {object} Answer
 * @property {string} suspect
 * @property {'linked'|'noLink'|'unsure'} verdict
 * @property {import('./links.js').Link} [link] Also with `unsure`, for one of low confidence
 * @property {string} [lack] With `unsure`, what is missing: a key of `LACKS` in suspectWording.js
 * @property {number} [days] How many days of it
 * @property {string[]} [delays] With `noLink`, those that were tested
 * @property {number} [hidden] With `noLink`, the largest effect that the diary leaves room for
 * @property {'onset'|'intensity'} [measure] What `hidden` is measured in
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

const keysOf = (name) => wordsOf(name).map(({ key }) => key);
const holdsAll = (keys, wanted) => wanted.length > 0 && wanted.every((key) => keys.includes(key));

function matcherFor(text) {
	const [wanted, whole] = [keysOf(text), nameKey(text)];
	const known = new Map();
	return (name) => {
		if (!known.has(name))
			known.set(name, holdsAll(keysOf(name), wanted) || nameKey(name) === whole);
		return known.get(name);
	};
}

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
	if (fit.isTogether) return unsure('times');
	return unsure('length', Math.max(SETTLED_DAYS - knownDays, daysToGrow(knownDays, 1.2)));
}

/** What keeps a suspect from being compared at all, if anything does. */
function shortfall(diary, outcome, [present, absent], knownDays) {
	const freeDays = outcome.values.filter((value) => value === 0).length;
	const needsFreeDays = diary.hasOnlyBadDays || outcome.measure === 'onset';
	return [
		unsure('with', MIN_DAYS - present),
		unsure('without', MIN_DAYS - absent),
		unsure('symptomDays', MIN_DAYS - (knownDays - freeDays)),
		unsure('freeDays', needsFreeDays ? MIN_DAYS - freeDays : 0),
		unsure('length', SETTLED_DAYS - 1 - knownDays),
	].find(({ days }) => days > 0);
}

function judge({ diary, links }, outcome, subject) {
	const knownDays = outcome.values.filter((value) => value !== null).length;
	const own = links.filter((link) => link.outcome === outcome);
	const link = own.find((each) => isAbout(each, subject));
	if (link) {
		return link.confidence === 'low'
			? { ...doubtAbout(link, knownDays), link }
			: { verdict: 'linked', link };
	}

	const isMeasured = subject.kind in MEASURED;
	const factors = isMeasured
		? extremesOf(subject.kind, diary.days)
		: waysToCount(subject, diary.days);
	const isKnown = (day) => (isMeasured ? day[subject.kind] !== null : day.isKept);
	const present =
		factors.at(isMeasured ? -1 : 0)?.days.filter((day) => isKnown(diary.days[day])).length ?? 0;
	const sides = [present, diary.days.filter(isKnown).length - present];
	const lacking = shortfall(diary, outcome, sides, knownDays);
	if (lacking) return lacking;

	const sure = own.filter(({ confidence }) => confidence !== 'low');
	const tests = outcome.questions.flatMap((question) =>
		factors
			.filter((factor) => question.kinds.includes(factor.kind) && question.glance(factor) !== null)
			.map((factor) => ({ ...question, ...question.fit(factor, sure) })),
	);
	if (tests.some(({ isWeekendBound }) => isWeekendBound)) return unsure('weekdays');
	const sized = tests.filter(({ error }) => error !== undefined);
	if (sized.length === 0 || tests.some(({ z }) => z === undefined)) return unsure('mixing');

	const lean = Math.max(...tests.map(({ z, shares }) => (shares.less ? Math.abs(z) : z)));
	if (lean > LEANING) return unsure('length', daysToGrow(knownDays, CONVINCING / lean));
	const { measure } = outcome;
	const hidden = Math.max(
		...sized.map(({ effect, error }) => Math.max(0, effect) + UPPER_LIMIT * error),
	);
	if (hidden > WIDEST_DOUBT[measure]) {
		return unsure('length', daysToGrow(knownDays, hidden / WIDEST_DOUBT[measure]));
	}
	return {
		verdict: 'noLink',
		delays: [...new Set(sized.map(({ delay }) => delay))],
		hidden,
		measure,
		sides,
	};
}

/** @returns {Answer[]} One for each thing that `text` can mean: sleep has a length and a quality. */
export function checkSuspect(study, symptomKey, text) {
	const { outcomes, takings, medicines } = study.diary;
	const outcome = outcomes.find(({ key }) => key === symptomKey);
	const name = text.trim().toLowerCase();
	const matches = matcherFor(name);
	const item = factorFrom(
		takings.filter(({ entry }) => matches(entry.name)),
		{ name },
	);
	const measured = keysOf(name).flatMap((key) => MEASURED_BY_WORD.get(key) ?? []);
	const subjects = [...new Set(measured)].map((kind) => ({ kind, name: MEASURED[kind].name }));
	if (item.takings.length > 0) subjects.push(item);
	if (subjects.length === 0) {
		return [
			{ suspect: name, ...unsure(medicines.some(matches) ? 'medicine' : 'entries', MIN_DAYS) },
		];
	}
	return subjects.map((subject) => ({ suspect: subject.name, ...judge(study, outcome, subject) }));
}
