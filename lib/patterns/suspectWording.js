import { isolated } from '../direction.js';
import { capitalised, countOf, formatTenths, listOf } from '../words.js';
import { LOG_FINE_DAYS } from './progressWording.js';

const VERDICTS = { linked: 'Linked', noLink: 'No link seen', unsure: 'Too little to tell' };

const DELAYS = {
	sameDay: 'that day',
	nextDay: 'the next day',
	twoDays: 'two days later',
	around: 'in the five days around it',
};

function stretchOf(days) {
	if (days <= 21) return countOf(days, 'more day');
	return days <= 70
		? `${Math.round(days / 7)} more weeks`
		: `${Math.min(12, Math.round(days / 30))} more months`;
}

const needs = (days, which) => `Comparing needs ${countOf(days, 'more day')} ${which}.`;

const LACKS = {
	entries: ({ suspect, days }) =>
		`No food, drink or activity in these months has this name. Try the word that you log it under, or log ${countOf(days, 'more day')} with ${suspect}.`,
	medicine: () =>
		'Medicines are not tested. They are taken because of symptoms, so they would always look linked.',
	symptom: () => 'One symptom is not tested against another.',
	with: ({ suspect, days }) => needs(days, `with ${suspect}`),
	without: ({ suspect, days }) => needs(days, `without ${suspect}`),
	symptomDays: ({ symptom, days }) => needs(days, `with ${symptom}`),
	freeDays: ({ symptom, days }) => `${needs(days, `without ${symptom}`)} ${LOG_FINE_DAYS}`,
	fullDays: ({ suspect, days }) =>
		`${needs(days, `without ${suspect}, logged in full`)} ${LOG_FINE_DAYS}`,
	length: ({ days }) =>
		`The diary can neither show a link nor rule one out. About ${stretchOf(days)} of logging may settle it.`,
	weekdays: ({ suspect }) =>
		`It cannot be told from the weekend. A few more days with ${suspect} at other times of the week would settle it.`,
	times: ({ suspect, symptom }) =>
		`They often fall on the same day, but the diary does not show that ${suspect} comes first. Logging it and ${symptom} each at the time it happened would settle that.`,
	mixing: ({ suspect }) =>
		`It came in one stretch, or always beside something else. A few weeks with ${suspect} on some days and not on others would settle it.`,
};

function noLink({ suspect, symptom, sides, delays, measure, hidden, beside }) {
	const when = listOf(
		Object.keys(DELAYS).flatMap((key) => (delays.includes(key) ? DELAYS[key] : [])),
	);
	const size =
		measure === 'onset'
			? `${countOf(Math.ceil(hidden * 10), 'extra time')} in 10`
			: `${formatTenths(Math.ceil(hidden * 10) / 10)} points`;
	const allowing = beside.length > 0 ? `, after allowing for ${listOf(beside.map(isolated))}` : '';
	return `Over ${sides[0]} days with ${suspect} and ${sides[1]} without, it made no clear difference to ${symptom} ${when}${allowing}. A link of up to ${size} could still be hidden.`;
}

/**
 * @param {import('./suspects.js').Answer} answer
 * @returns {{ subject: string, title: string, detail: ?string }} A link's detail is its finding.
 */
export function wordAnswer(answer) {
	const [suspect, symptom] = [answer.suspect, answer.symptom?.toLowerCase()].map(isolated);
	const explain = answer.verdict === 'noLink' ? noLink : LACKS[answer.lack];
	return {
		subject: capitalised(listOf([suspect, symptom].filter(Boolean))),
		title: VERDICTS[answer.verdict],
		detail: explain?.({ ...answer, suspect, symptom }) ?? null,
	};
}
