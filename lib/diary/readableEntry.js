// The entry schema runs at each write, and is too slow for reads. This checks the part of it on
// which screens and sums rely, so that a row that fails is damaged data and never a wrong figure.
import { CATEGORY_KEYS, hasField } from '../../constants/categories.js';
import { LIMITS } from '../../constants/limits.js';
import { HOUR } from '../../constants/time.js';

const TEXTS = ['name', 'amount', 'bodyArea', 'note'];
const TIMES = ['occurredAt', 'createdAt', 'updatedAt'];
const LEAST = { intensity: 0, durationMin: 0, sleepQuality: 1 };
const NUMBERS = Object.keys(LEAST);

const instantOf = (value) => (typeof value === 'string' ? Date.parse(value) : NaN);

const isInRange = (value, field) =>
	Number.isInteger(value) && value >= LEAST[field] && value <= LIMITS[field];

function hasSleepSpan({ sleepStart, sleepEnd }) {
	const span = instantOf(sleepEnd) - instantOf(sleepStart);
	return span > 0 && span <= LIMITS.sleepHours * HOUR;
}

export const isReadableEntry = (row) =>
	typeof row.id === 'string' &&
	CATEGORY_KEYS.includes(row.category) &&
	TIMES.every((field) => !isNaN(instantOf(row[field]))) &&
	TEXTS.every((field) => row[field] === null || typeof row[field] === 'string') &&
	NUMBERS.every((field) => row[field] === null || isInRange(row[field], field)) &&
	(!hasField(row.category, 'name') || Boolean(row.name)) &&
	(row.category !== 'sleep' || hasSleepSpan(row));
