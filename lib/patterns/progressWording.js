import { NO_SYMPTOMS } from '../diary/symptoms.js';
import { isolated } from '../direction.js';
import { countOf } from '../words.js';
import { MIN_DAYS, SETTLED_DAYS } from './thresholds.js';

export const LOG_FINE_DAYS = `When a day is fine, tap "${NO_SYMPTOMS}" on Today and log what you eat, drink and do.`;

/** The summary of a symptom, which may not have come in these months, or of all for a null key. */
export const summaryFor = ({ overall, symptoms }, symptomKey) =>
	[overall, ...symptoms].find(({ key }) => key === symptomKey) ?? { days: 0 };

/** Whether `wordProgress` has something to say even beside findings. */
export const isTooThin = ({ loggedDays, hasOnlyBadDays }, { fullDaysLacking }) =>
	hasOnlyBadDays || fullDaysLacking > 0 || loggedDays < SETTLED_DAYS;

/**
 * What to say where there is no finding: the plain counts, and whether anything could be tested.
 * @param {import('./findPatterns.js').Patterns} patterns
 * @param {import('./summaries.js').Summary} summary
 * @returns {{ title: string, detail: string, progress?: { share: number, figure: string } }}
 */
export function wordProgress({ loggedDays, hasOnlyBadDays }, summary) {
	const { name, days, freeDays, compared, fullDaysLacking } = summary;
	const counts = `${isolated(name) ?? 'Symptoms'} on ${days} of ${countOf(loggedDays, 'logged day')}.`;
	if (days === 0) {
		return {
			title: 'Nothing to explain yet',
			detail:
				'Log symptoms beside food, drink, activity and sleep, and what goes with them shows here.',
		};
	}
	if (hasOnlyBadDays) {
		return {
			title: 'Only bad days are logged',
			detail: `${counts} What you ate or did on them may be just as common on good days. ${LOG_FINE_DAYS}`,
		};
	}
	if (loggedDays < SETTLED_DAYS) {
		return {
			title: 'Too early to tell',
			detail: `${counts} A strong pattern can show after ${SETTLED_DAYS} logged days. Most take two months or more.`,
			progress: {
				share: loggedDays / SETTLED_DAYS,
				figure: `${loggedDays} of ${SETTLED_DAYS} days`,
			},
		};
	}
	if (days < MIN_DAYS) {
		return {
			title: 'Too little to tell',
			detail: `${counts} Nothing is compared until there are ${MIN_DAYS} such days.`,
		};
	}
	if (fullDaysLacking > 0) {
		return {
			title: 'Good days hold too little',
			detail: `${counts} Links on the same day could not all be tested: that takes ${countOf(fullDaysLacking, 'more good day')} logged in full. ${LOG_FINE_DAYS}`,
		};
	}
	if (compared === 0) {
		const need =
			freeDays < MIN_DAYS
				? 'That takes some days that are better than others, and'
				: `That takes one symptom on ${MIN_DAYS} days, and`;
		return {
			title: 'Nothing could be compared yet',
			detail: `${counts} ${need} a food, drink, activity or kind of night with ${MIN_DAYS} days that have it and ${MIN_DAYS} that do not.`,
		};
	}
	return {
		title: 'No clear pattern so far',
		detail: `${counts} Of ${countOf(compared, 'thing')} compared, none stood out from chance. A weak or rare link can still be hidden.`,
	};
}
