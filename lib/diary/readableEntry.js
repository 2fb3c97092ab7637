// The entry schema runs at each write, and is too slow for reads. This checks the part of it on
// which screens and sums rely, so that a row that fails is damaged data and never a wrong figure.
import { CATEGORY_KEYS, hasField } from '../../constants/categories.js';
import { LIMITS } from '../../constants/limits.js';
import { HOUR } from '../../constants/time.js';

const instantOf = (value) => (typeof value === 'string' ? Date.parse(value) : NaN);

const isTime = (value) => !isNaN(instantOf(value));

const isTextOrNull = (value) => value === null || typeof value === 'string';

export const isInRange = (value, least, most) =>
	Number.isInteger(value) && value >= least && value <= most;

const isInRangeOrNull = (value, least, most) => value === null || isInRange(value, least, most);

function hasSleepSpan({ sleepStart, sleepEnd }) {
	const span = instantOf(sleepEnd) - instantOf(sleepStart);
	return span > 0 && span <= LIMITS.sleepHours * HOUR;
}

export const isReadableEntry = (row) =>
	typeof row.id === 'string' &&
	CATEGORY_KEYS.includes(row.category) &&
	isTime(row.occurredAt) &&
	isTime(row.createdAt) &&
	(row.updatedAt === row.createdAt || isTime(row.updatedAt)) &&
	isTextOrNull(row.name) &&
	isTextOrNull(row.amount) &&
	isTextOrNull(row.bodyArea) &&
	isTextOrNull(row.note) &&
	isInRangeOrNull(row.intensity, 0, LIMITS.intensity) &&
	isInRangeOrNull(row.durationMin, 0, LIMITS.durationMin) &&
	isInRangeOrNull(row.sleepQuality, 1, LIMITS.sleepQuality) &&
	(Boolean(row.name) || !hasField(row.category, 'name')) &&
	(row.category !== 'sleep' || hasSleepSpan(row));
