import { foldText } from '../../lib/text.js';
import { CAVEATS, CLAIMS, NEUTRAL, ORDERING } from './vocabulary.js';

const MAX_TITLE = 120;
const MAX_DETAIL = 400;
const MAX_ADDITIONS = 2;
const UNTESTED = 'The language model noticed this. It was not tested and could be chance.';

const folded = (text) => foldText(text).replace(/\s+/g, ' ').trim();

const asWord = (phrase) =>
	new RegExp(`(?<!\\w)${folded(phrase).replace(/[^\w ]/g, '\\$&')}s?(?!\\w)`, 'g');

/** The model's own words: a name such as "7 Up" or "Pain-free yoga" is the user's, and claims nothing. */
const ownWords = (text, names) =>
	[...CAVEATS, ...names]
		.reduce((rest, phrase) => rest.replace(asWord(phrase), 'it'), folded(text))
		.split(/[ ,.;:]+/)
		.filter(Boolean);

function usesOnly(allowed, text, names, limit) {
	const used = ownWords(text, names);
	return used.length > 0 && text.length <= limit && used.every((word) => allowed.includes(word));
}

/** Whether a sentence is about this finding alone, and claims nothing that its title does not. */
function isFaithful(sentence, { title, subject }) {
	const computed = ownWords(title, [subject]);
	const claims = Object.values(CLAIMS).filter((claim) =>
		claim.some((word) => computed.includes(word)),
	);
	// "No clear trigger" would lend its denial to any sentence, so it takes neutral words only.
	const allowed = claims.filter((claim) => claim !== CLAIMS.denied).flat();
	return usesOnly([...NEUTRAL, ...allowed], sentence, [subject], MAX_DETAIL);
}

/**
 * The findings, each led by the model's sentence if that passes the checks, then its own additions.
 * Every finding keeps its computed title, figures and confidence, whatever the drafts say.
 * `suspects` names everything that was or could have been tested.
 */
export function checkedWording(findings, drafts, suspects) {
	const worded = findings.map((finding, index) => {
		const draft = drafts.find((candidate) => candidate.finding === index + 1);
		if (!draft || !isFaithful(draft.detail, finding)) return finding;
		return { ...finding, detail: `${draft.detail.trim()} ${finding.detail}` };
	});

	const everyWord = [...NEUTRAL, ...ORDERING, ...Object.values(CLAIMS).flat()];
	// An addition on the subject of a finding could only repeat it or contradict it.
	const isSound = ({ title, detail }) =>
		usesOnly(everyWord, title, suspects, MAX_TITLE) &&
		usesOnly(everyWord, detail, suspects, MAX_DETAIL) &&
		!findings.some(({ subject }) => asWord(subject).test(folded(`${title} ${detail}`)));
	const additions = drafts
		.filter((draft) => draft.finding === null && isSound(draft))
		.slice(0, MAX_ADDITIONS)
		.map(({ title, detail }) => ({
			title: title.trim(),
			detail: `${detail.trim()} ${UNTESTED}`,
			confidence: 'low',
		}));
	return [...worded, ...additions];
}
