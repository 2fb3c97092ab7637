import { CATEGORIES, SLEEP_QUALITY_WORDS } from '../../constants/categories.js';
import { LIMITS } from '../../constants/limits.js';
import { isolated } from '../direction.js';
import { formatTime } from '../format.js';
import { formatHours, formatMinutes } from '../words.js';
import { isSleep, sleepHours } from './sleep.js';
import { isRealSymptom } from './symptoms.js';

export const joinDetails = (parts) => parts.filter(Boolean).join(' · ');

export const titleOf = (entry) => isolated(entry.name) ?? CATEGORIES[entry.category].label;

export const intensityText = (intensity) =>
	intensity === null ? null : `${intensity}/${LIMITS.intensity}`;

export const sleepTimesText = (sleep, uses24Hours) =>
	`${formatTime(sleep.sleepStart, uses24Hours)} – ${formatTime(sleep.sleepEnd, uses24Hours)}`;

const durationText = ({ durationMin }) => durationMin !== null && formatMinutes(durationMin);

/** The amount, dose, body area and duration that an entry has. */
export const amountText = (entry) =>
	joinDetails([isolated(entry.amount), isolated(entry.bodyArea), durationText(entry)]);

export const withAmount = (entry) =>
	[isolated(entry.name), amountText(entry)].filter(Boolean).join(' ');

/** The number that sums an entry up, if it has one: a sleep's hours or a symptom's intensity. */
export function figureOf(entry) {
	if (isSleep(entry)) return formatHours(sleepHours([entry]));
	return isRealSymptom(entry) ? intensityText(entry.intensity) : null;
}

/** Every word that a row can show without its having been typed. Search relies on this. */
export const ROW_WORDS = [
	CATEGORIES.sleep.label,
	CATEGORIES.note.label,
	...Object.values(SLEEP_QUALITY_WORDS),
	'Continuing at least this day h min AM PM',
].join(' ');

/** What a row says after its name, apart from its figure and its note. */
export function rowDetails({ entry, episode, isContinuing, dayIntensity = null }, uses24Hours) {
	if (isSleep(entry)) {
		return [sleepTimesText(entry, uses24Hours), SLEEP_QUALITY_WORDS[entry.sleepQuality]].filter(
			Boolean,
		);
	}
	const length = durationText(entry);
	const isMilderHere = dayIntensity !== null && dayIntensity < entry.intensity;
	return [
		isContinuing && 'Continuing',
		isolated(entry.amount),
		isolated(entry.bodyArea),
		length && (episode?.isOpen ? `at least ${length}` : length),
		isMilderHere && `${intensityText(dayIntensity)} this day`,
	].filter(Boolean);
}
