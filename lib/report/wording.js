// The figures in words, the same on screen and on paper. They describe, and never judge a treatment.
import { LIMITS } from '../../constants/limits.js';
import { dayOf, monthEnd, shiftDay } from '../days.js';
import { intensityText } from '../diary/describe.js';
import { BAD_DAY_MIN_PAIN, GOOD_DAY_MAX_PAIN } from '../diary/symptoms.js';
import { isolated } from '../direction.js';
import { formatDayAs, formatTime } from '../format.js';
import { countOf, formatCount, formatMinutes, formatTenths } from '../words.js';
import { HOURS_AFTER_A_DOSE } from './afterDose.js';
import { DAYS_COMPARED, FEWEST_LOGGED_DAYS, RATE_DAYS } from './beforeAfter.js';
import { monthOf } from './ranges.js';

export const MARK_WORDS = {
	fine: 'None',
	unrated: 'Not rated',
	mild: `Mild 1–${GOOD_DAY_MAX_PAIN}`,
	moderate: `Moderate ${GOOD_DAY_MAX_PAIN + 1}–${BAD_DAY_MIN_PAIN - 1}`,
	severe: `Severe ${BAD_DAY_MIN_PAIN}–${LIMITS.intensity}`,
};

export const RATE_TITLE = `Symptom days in every ${RATE_DAYS} logged`;
export const CHANGE_CAVEAT = `Up to ${DAYS_COMPARED} days on each side. Symptoms also change by themselves, so a difference does not show what caused it.`;

export const dateText = (day) => formatDayAs(day, 'd MMM yyyy');

export const momentText = (instant, uses24Hours) =>
	`${formatDayAs(dayOf(instant), 'EEE d MMM yyyy')}, ${formatTime(instant, uses24Hours)}`;

export const rangeText = ({ from, to }) => `${dateText(from)} – ${dateText(to)}`;

export const monthText = ({ from }) => formatDayAs(from, 'MMMM yyyy');

/** The days that a month's figures cover, when that is not all of it. */
export function partMonthText({ from, to }) {
	if (from.endsWith('-01') && to === monthEnd(monthOf(to))) return null;
	const first = from === to ? '' : `${formatDayAs(from, 'd')}–`;
	return `partial month, ${first}${formatDayAs(to, 'd MMM')}`;
}

export const ofLoggedDays = (count, loggedDays) =>
	`${formatCount(count)} of ${countOf(loggedDays, 'logged day')}`;

// Nobody times a long attack to the minute.
const ROUNDED_FROM_MINUTES = 6 * 60;

export function lengthText(minutes) {
	if (minutes === null) return null;
	const step = minutes < ROUNDED_FROM_MINUTES ? 1 : 60;
	return formatMinutes(Math.round(minutes / step) * step);
}

export const episodeFigures = ({ episodes, usualMinutes, worstIntensity }) => [
	countOf(episodes.length, 'episode'),
	usualMinutes !== null &&
		`${episodes.length > 1 ? 'usually' : 'lasted'} ${lengthText(usualMinutes)}`,
	worstIntensity !== null && `worst ${intensityText(worstIntensity)}`,
];

/** A month's row as one sentence, for a screen reader. */
export function monthSentence(month) {
	const [episodes, ...aboutThem] = episodeFigures(month);
	const figures = [
		`${countOf(month.loggedDays, 'day')} logged`,
		countOf(month.symptomDays, 'symptom day'),
		episodes,
		`${countOf(month.medicineDays, 'day')} with as-needed medicine`,
		...aboutThem,
		partMonthText(month),
	];
	return `${monthText(month)}: ${figures.filter(Boolean).join(', ')}`;
}

/** What a day's mark says, for a screen reader. */
export const levelText = ({ mark, pain }) =>
	({ fine: 'no symptoms', unrated: 'symptom not rated' })[mark] ?? `highest pain ${pain}`;

export const FOLLOWED_TITLE = `In the ${HOURS_AFTER_A_DOSE} hours after a dose`;

export function followedText({ eased, continued, unrecorded }) {
	const doses = countOf(eased + continued + unrecorded, 'dose');
	if (eased + continued === 0) return `No outcome recorded after ${doses}`;
	return [
		`Ended or eased after ${formatCount(eased)} of ${doses}`,
		unrecorded && `${formatCount(unrecorded)} not recorded`,
		continued && `still there after ${formatCount(continued)}`,
	]
		.filter(Boolean)
		.join('; ');
}

const timesText = (times) => ({ 1: '', 2: ' twice a day' })[times] ?? `, ${times} times a day`;

const regimenText = (regimen) =>
	regimen?.map(({ amount, times }) => isolated(amount) + timesText(times)).join(' + ');

const MOST_AMOUNTS_NAMED = 3;

export function doseText({ regimen, amounts, changes, schedule }) {
	const others = amounts.slice(0, MOST_AMOUNTS_NAMED).map(isolated).join(' or ');
	const strengths = [regimenText(regimen), others].filter(Boolean).join(', some days ');
	const dose = [strengths, schedule && `logged ${schedule.name}`].filter(Boolean).join(', ');
	return changes?.at(-1)?.type === 'stopped' ? `${dose} (stopped)`.trim() : dose;
}

/** A weekly dose on 8 of 56 days would read as one that is mostly missed. */
export const takenText = ({ taken, daysDue, schedule }) =>
	schedule ? countOf(taken.length, 'day') : ofLoggedDays(taken.length, daysDue);

export function changeText({ type, day, regimen }) {
	if (type === 'stopped') return `Stopped after ${dateText(shiftDay(day, -1))}`;
	const verb = type === 'started' ? 'Started' : 'Changed to';
	return [verb, regimenText(regimen), 'on', dateText(day)].filter(Boolean).join(' ');
}

export const rateText = ({ rate }) => formatTenths(rate);

export const tooEarlyText = ({ before, after }) =>
	`Too early to compare: ${countOf(before.loggedDays, 'logged day')} before and ${after.loggedDays} after. Each side needs ${FEWEST_LOGGED_DAYS}.`;
