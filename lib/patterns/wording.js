// Findings in a patient's words. They say what went together, and never diagnose or advise.
import { SLEEP_QUALITY_WORDS } from '../../constants/categories.js';
import { isolated } from '../direction.js';
import { capitalised, countOf, formatCount, formatTenths } from '../words.js';
import { wordProgress } from './progressWording.js';
import { wordRhythms } from './rhythmWording.js';
import { SOON_HOURS } from './thresholds.js';

export const NOT_A_CAUSE = 'A pattern is not proof of a cause.';

const SURENESS = { low: 'Low confidence', medium: 'Medium confidence', high: 'High confidence' };

const MEANINGS = {
	low: 'Take it as something to watch, and no more.',
	medium: 'Chance alone gives a pattern this clear in fewer than 1 diary in 20.',
	high: 'Chance alone gives a pattern this clear in fewer than 1 diary in 100.',
};

const CAVEATS = {
	weekend: (factor) =>
		`It cannot be told from the weekend, since ${factor} keeps to the same days of the week.`,
	order: () => 'The order is unknown: they were logged together or without a time.',
	response: () => 'It could also be something that you turn to when a day is already bad.',
	twins: () => 'These nearly always came together, so it could be any of them.',
};

const EXACTLY = {
	often: (name, limit) => `${name} ${limit} or more times a day`,
	sleepHours: (_, limit) => `nights of ${formatTenths(limit)} hours or less`,
	sleepQuality: (_, limit) =>
		`nights rated ${SLEEP_QUALITY_WORDS[limit]}${limit > 1 ? ' or worse' : ''}`,
	steps: (_, limit) => `${formatCount(limit)} steps or more`,
};

const WHEN = { nextDay: 'the day after', twoDays: 'two days after', around: 'around' };

function whenOf({ delay, kind, caveats }) {
	const isUnordered = caveats.includes('order') || kind === 'steps' || kind === 'tag';
	return WHEN[delay] ?? (isUnordered ? 'on days with' : 'after');
}

function usually(minutes) {
	if (minutes === null) return '';
	const time =
		minutes < 55
			? `${Math.round(minutes / 5) * 5} minutes`
			: countOf(Math.round(minutes / 60), 'hour');
	return `, usually after ${time}`;
}

/** A share as people say it: "1 in 8", "7 in 10". */
function odds({ mean }) {
	if (mean === 0 || mean === 1) return mean ? 'every time' : 'never';
	return mean < 0.37
		? `1 in ${Math.round(1 / mean)}`
		: `${Math.min(9, Math.round(10 * mean))} in 10`;
}

function sentenceOf(finding, symptom, factor) {
	const { delay, kind, measure, exposed, unexposed, direction } = finding;
	const when = delay === 'around' ? 'in the five days around' : whenOf(finding);
	const otherwise = kind in EXACTLY || delay === 'around' ? 'Otherwise' : 'Without it';
	if (measure === 'intensity') {
		const [first, second] = [exposed, unexposed].map(({ mean }) => formatTenths(mean));
		return `${symptom} averaged ${first} ${when} ${factor} (${exposed.count} days). ${otherwise}: ${second}.`;
	}
	const hits = `${direction === 'less' ? 'only ' : ''}${exposed.hits} of ${exposed.count}`;
	const isPlain = when === 'after' && !(kind in EXACTLY);
	const lead = isPlain ? `followed ${factor}` : `came ${when} ${factor},`;
	const times = delay === 'around' ? `on ${hits} days` : `${hits} times`;
	return `${symptom} ${lead} ${times}${usually(finding.usualMinutes)}. ${otherwise}: ${odds(unexposed)}.`;
}

/**
 * @param {import('./findPatterns.js').Finding} finding
 * @returns {{ title: string, sentence: string, sureness: string, meaning: string, doubts: string[], detail: string }}
 *   `doubts` are particular to the finding, and `detail` is all of it as one paragraph.
 */
export function wordFinding(finding) {
	const { kind, limit, direction, confidence, caveats, measure } = finding;
	const [symptom, name] = [capitalised(finding.symptom), finding.factor].map(isolated);
	const sentence = sentenceOf(finding, symptom, EXACTLY[kind]?.(name, limit) ?? name);
	const doubts = caveats.map((caveat) => CAVEATS[caveat](name));
	const isLowByNature = caveats.includes('weekend') || caveats.includes('order');
	if (confidence === 'low' && !isLowByNature) doubts.push('This could still be chance.');
	const change = {
		more: { onset: '', intensity: 'worse ' },
		less: { onset: 'rarer ', intensity: 'milder ' },
	};
	return {
		title: `${symptom} ${change[direction][measure]}${whenOf(finding)} ${kind === 'often' ? 'more ' : ''}${name}`,
		sentence,
		sureness: SURENESS[confidence],
		meaning: `${MEANINGS[confidence]} ${NOT_A_CAUSE}`,
		doubts,
		detail: [sentence, ...doubts, NOT_A_CAUSE].join(' '),
	};
}

/** What leads from an occasion's factor to its symptom: "The day after", or "No bloating that day". */
export function wordOccasion({ value, after }, { symptom, delay }) {
	const when = { ...WHEN, hours: `within ${SOON_HOURS} hours`, around: null }[delay] ?? 'that day';
	if (value > 0) return capitalised(when);
	return `No ${after.length > 0 ? 'new ' : ''}${isolated(symptom.toLowerCase())} ${when}`;
}

/** All that an analysis has to say, as `{ title, detail, confidence, finding? }`. */
export function observationsOf(patterns) {
	const found = patterns.findings.map((finding) => {
		const { title, detail } = wordFinding(finding);
		return { title, detail, confidence: finding.confidence, finding };
	});
	const plain = [
		found.length === 0 && wordProgress(patterns, patterns.overall),
		...wordRhythms(patterns.overall),
	];
	return [
		...found,
		...plain.filter(Boolean).map(({ title, detail }) => ({ title, detail, confidence: 'low' })),
	];
}
