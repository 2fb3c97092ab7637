import { CAVEAT, CLAIMS, FORBIDDEN } from './vocabulary.js';

const MAX_TITLE = 120;
const MAX_DETAIL = 400;
const MAX_ADDITIONS = 2;
const UNTESTED = 'The language model noticed this. It was not tested and could be chance.';

const folded = (text) =>
	text.normalize('NFKC').toLowerCase().replaceAll('’', "'").replace(/\s+/g, ' ').trim();

const asWord = (subject) =>
	new RegExp(`(?<!\\w)${folded(subject).replace(/[^\w ]/g, '\\$&')}s?(?!\\w)`, 'g');

const mentions = (text, subject) => asWord(subject).test(folded(text));

const bothTexts = ({ title, detail }) => `${title} ${detail}`;

/** The model's own words: "7 Up" or "Pain-free yoga" as a subject is the user's, and claims nothing. */
function ownWords(text, subject) {
	const words = folded(text).replace(CAVEAT, 'maybe');
	return subject ? words.replace(asWord(subject), 'it') : words;
}

const claimsIn = (text, subject) =>
	Object.keys(CLAIMS).filter((claim) => CLAIMS[claim].test(ownWords(text, subject)));

const isAllowed = (text, limit, subject) =>
	text.trim() !== '' &&
	text.length <= limit &&
	!FORBIDDEN.some((pattern) => pattern.test(ownWords(text, subject)));

const isPrintable = ({ title, detail }, subject) =>
	isAllowed(title, MAX_TITLE, subject) && isAllowed(detail, MAX_DETAIL, subject);

/** Whether the title claims just what the finding does, and the sentence nothing beyond it. */
function isFaithful({ title, detail }, finding) {
	const { subject } = finding;
	const computed = claimsIn(finding.title, subject);
	return (
		mentions(title, subject) &&
		claimsIn(title, subject).join() === computed.join() &&
		claimsIn(detail, subject).every((claim) => computed.includes(claim))
	);
}

// Otherwise a second suspect could ride on the confidence of the first.
const addsSuspect = (draft, finding, suspects) =>
	suspects.some(
		(suspect) => mentions(bothTexts(draft), suspect) && !mentions(bothTexts(finding), suspect),
	);

const shown = (draft, { detail, confidence }) => ({
	title: draft.title.trim(),
	detail: `${draft.detail.trim()} ${detail}`,
	confidence,
});

/**
 * The findings in the model's words where those pass the checks, then its own additions. Every
 * finding stays, with its computed figures and confidence, whatever the drafts say. `suspects`
 * names everything that was or could have been tested.
 */
export function checkedWording(findings, drafts, suspects) {
	const worded = findings.map((finding, index) => {
		const draft = drafts.find((candidate) => candidate.finding === index + 1);
		const passes =
			draft &&
			isPrintable(draft, finding.subject) &&
			isFaithful(draft, finding) &&
			!addsSuspect(draft, finding, suspects);
		return passes ? shown(draft, finding) : finding;
	});
	// An addition on the subject of a finding could only repeat it or contradict it.
	const isNew = (draft) => !findings.some(({ subject }) => mentions(bothTexts(draft), subject));
	const additions = drafts
		.filter((draft) => draft.finding === null && isPrintable(draft) && isNew(draft))
		.slice(0, MAX_ADDITIONS)
		.map((draft) => shown(draft, { detail: UNTESTED, confidence: 'low' }));
	return [...worded, ...additions];
}
