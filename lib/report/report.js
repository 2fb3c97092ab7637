import { SLEEP_QUALITY_WORDS } from '../../constants/categories.js';
import { groupBy, median } from '../collections.js';
import { shiftDay } from '../days.js';
import { intensityText } from '../diary/describe.js';
import { isolated } from '../direction.js';
import { countOf, formatCount, formatHours, listOf } from '../words.js';
import { DAYS_COMPARED } from './beforeAfter.js';
import { countDays, countEach, lengthOf } from './counts.js';
import { chosen } from './dayFacts.js';
import { sinceDiaryBegan, symptomsIn } from './history.js';
import { medicinesIn } from './medicines.js';
import { periodStarts } from './periods.js';
import { within } from './ranges.js';
import * as sections from './sections.js';
import { lengthText } from './wording.js';

/**
 * @typedef {object} Report
 * @property {string} from
 * @property {string} to
 * @property {string} subject Which symptoms it counts
 * @property {{ figure: string, label: string }[]} headlines
 * @property {import('./counts.js').Counts[]} months Their `days` also say if each `startsPeriod`
 * @property {import('./sections.js').Section[]} sections
 * @property {string} caveat
 */

const MOST_NAMED = 5;

function subjectOf(symptoms, keys) {
	const names = symptoms.map(({ name }) => isolated(name));
	if (names.length > MOST_NAMED) names.push(countOf(names.splice(MOST_NAMED - 1).length, 'other'));
	if (keys) return `${listOf(names)} only`;
	return listOf(names) || 'No symptoms logged';
}

function usualQuality(days) {
	const ratings = days.flatMap(({ entries }) =>
		entries.flatMap(({ sleepQuality }) => sleepQuality ?? []),
	);
	return (
		ratings.length > 0 && `usually rated “${SLEEP_QUALITY_WORDS[Math.round(median(ratings))]}”`
	);
}

/** Of the most frequent symptom that is timed, since a short aura would halve a migraine's length. */
function lengthHeadline(symptoms, episodes) {
	const timed = groupBy(
		episodes.filter((episode) => lengthOf(episode) !== null),
		({ key }) => key,
	);
	const symptom = symptoms.find(({ key }) => timed.has(key));
	if (!symptom) return [];
	const lengths = timed.get(symptom.key).map(lengthOf);
	const longest = lengths.length > 1 ? `, longest ${lengthText(Math.max(...lengths))}` : '';
	return [
		lengthText(median(lengths)),
		`usual length of ${isolated(symptom.name)}`,
		`${formatCount(lengths.length)} timed${longest}`,
	];
}

function headlinesOf(counts, symptoms, days) {
	const { dayCount, loggedDays, medicineDays, nights } = counts;
	const ofLogged = (count) => `${formatCount(count)} of ${formatCount(loggedDays)}`;
	const headlines = [
		[
			ofLogged(counts.symptomDays),
			'logged days had symptoms',
			dayCount > loggedDays && `${countOf(dayCount - loggedDays, 'day')} not logged`,
		],
		[intensityText(counts.usualIntensity), 'usual intensity on symptom days'],
		lengthHeadline(symptoms, counts.episodes),
		[medicineDays && ofLogged(medicineDays), 'logged days had medicine as needed'],
		[
			nights && formatHours(counts.usualSleep),
			`usual sleep over ${countOf(nights, 'day')}`,
			usualQuality(days),
		],
	];
	return headlines
		.filter(([figure]) => figure)
		.map(([figure, ...parts]) => ({ figure, label: parts.filter(Boolean).join('\n') }));
}

function monthsOf(history, scope) {
	const starts = periodStarts(history);
	return countEach('month', history, scope).map((month) => ({
		...month,
		days: month.days.map((day) => ({ ...day, startsPeriod: starts.has(day.day) })),
	}));
}

function caveatOf(history, range) {
	const damaged = within(history.damagedDays, range).length;
	return [
		'Self-recorded by the patient. This is not a diagnosis.',
		damaged && `Some data of ${countOf(damaged, 'day')} could not be read and is left out.`,
	]
		.filter(Boolean)
		.join(' ');
}

/**
 * @param {import('./history.js').History} history
 * @param {import('./history.js').Scope} asked
 * @returns {?Report} Null when nothing was logged in the range
 */
export function buildReport(history, asked, extras) {
	const { findings = [], hasEpisodes, hasNotes, comparedDay, uses24Hours } = extras;
	const days = within(history.days, asked);
	if (days.length === 0) return null;

	const scope = sinceDiaryBegan(history, asked);
	const { from, to, keys } = scope;
	const counts = countDays(history, scope);
	const symptoms = symptomsIn(history, scope);
	const { daily, asNeeded } = medicinesIn(history, scope);
	const canCompare = comparedDay >= shiftDay(history.from, DAYS_COMPARED) && comparedDay <= to;

	return {
		from,
		to,
		subject: subjectOf(keys ? chosen(history.symptoms, keys) : symptoms, keys),
		headlines: headlinesOf(counts, symptoms, days),
		months: monthsOf(history, scope),
		sections: [
			sections.asNeededSection(asNeeded, history, scope),
			sections.dailySection(daily, scope),
			sections.eachSymptomSection(symptoms, history, scope),
			sections.beforeAfterSection(daily, canCompare && comparedDay, history, scope),
			sections.togetherSection(history, scope),
			sections.patternsSection(findings, scope),
			hasEpisodes && sections.episodesSection(counts.episodes, uses24Hours),
			hasNotes && sections.notesSection(days, keys, uses24Hours),
		].filter((section) => section?.rows?.length > 0),
		caveat: caveatOf(history, asked),
	};
}
