import { CATEGORIES, SLEEP_QUALITY_WORDS } from '../../constants/categories.js';
import { LIMITS } from '../../constants/limits.js';
import { formatTime } from '../format.js';
import { formatHours, formatMinutes } from '../words.js';
import { isSleep, sleepHours } from './sleep.js';

export const joinDetails = (parts) => parts.filter(Boolean).join(' · ');

export const titleOf = (entry) => entry.name ?? CATEGORIES[entry.category].label;

const intensityText = ({ intensity }) =>
	intensity === null ? null : `${intensity}/${LIMITS.intensity}`;

export const qualityText = ({ sleepQuality }) =>
	sleepQuality && `${SLEEP_QUALITY_WORDS[sleepQuality]} (${sleepQuality}/${LIMITS.sleepQuality})`;

export const sleepTimesText = (sleep, uses24Hours) =>
	`${formatTime(sleep.sleepStart, uses24Hours)} – ${formatTime(sleep.sleepEnd, uses24Hours)}`;

const durationText = ({ durationMin }) => durationMin !== null && formatMinutes(durationMin);

/** The amount, dose, body area and duration that an entry has. */
export const amountText = (entry) =>
	joinDetails([entry.amount, entry.bodyArea, durationText(entry)]);

export const withAmount = (entry) => [entry.name, amountText(entry)].filter(Boolean).join(' ');

/** The number that sums an entry up, if it has one: a sleep's hours or a symptom's intensity. */
export const figureOf = (entry) =>
	isSleep(entry) ? formatHours(sleepHours([entry])) : intensityText(entry);

export function detailsOf(entry, uses24Hours) {
	const own = isSleep(entry)
		? [sleepTimesText(entry, uses24Hours), SLEEP_QUALITY_WORDS[entry.sleepQuality]]
		: [amountText(entry)];
	return joinDetails([...own, entry.note?.replace(/\s+/g, ' ')]);
}
