// Lays a diary's rows out on one line of days. From here on a `day` is an index into that line, a
// `clock` is minutes since midnight, and other times are minutes since the line began.
import { STEPS } from '../../constants/categories.js';
import { DAY, HOUR, MINUTE } from '../../constants/time.js';
import { groupBy } from '../collections.js';
import { daysBetween, shiftDay, utcDayOf, wallTime } from '../days.js';
import { episodesOf } from '../diary/episodes.js';
import { nameKey } from '../diary/names.js';
import { coveredHours, isSleep, lengthOf, SHORTEST_NIGHT, spanOf } from '../diary/sleep.js';
import { dayVerdict, isFineDayMark, isSymptom } from '../diary/symptoms.js';
import { remembering } from '../remembering.js';
import { markKeptDays } from './keptDays.js';
import { lastLoggedYear, LONGEST_BREAK } from './span.js';
import { DAY_MINUTES } from './thresholds.js';
import { markUntimed, NOON } from './untimed.js';

/**
 * One food, drink or activity entry.
 * @typedef {{ entry: object, index: number, day: number, clock: number, at: number, isUntimed: boolean, isRemedy: boolean, terms: object[] }} Taking
 *
 * @typedef {object} LaidOutDay
 * @property {string} date
 * @property {number} weekday From 0 for Monday
 * @property {boolean} isWeekend
 * @property {boolean} isLogged Whether it has an entry, or an episode reaches it
 * @property {boolean} isReported Whether it says anything about symptoms
 * @property {boolean} isUnwell Whether a symptom dated on it is unrated or more than mild
 * @property {boolean} isKept Whether a food, drink or activity that it leaves out did not happen
 * @property {boolean} isWatched The same for a symptom
 * @property {boolean} isMarkedFine
 * @property {Taking[]} takings
 * @property {object[]} night The entries of the sleep that led into it
 * @property {?number} sleepHours
 * @property {?number} sleepQuality
 * @property {?number} steps
 *
 * @typedef {object} LaidOutSymptom
 * @property {string} key
 * @property {string} name
 * @property {{ entry: object, day: number, clock: number, at: number, end: number, isUntimed: boolean }[]} onsets
 * @property {Map<number, { entry: object, clock: number, isUntimed: boolean }[]>} byDay
 *
 * @typedef {{ days: LaidOutDay[], takings: Taking[], symptoms: LaidOutSymptom[], medicines: string[] }} LaidOutDiary
 */

// Never medicines: they are taken because of symptoms, so they would always look like triggers.
const TAKEN = ['food', 'drink', 'activity'];

const LONGEST_WAKING = 3 * HOUR;
const ROWS_PER_STEP = 250;

// A time written with an offset is the sender's wall time, whatever zone this runs in.
const wallTimeOf = (time) =>
	time.endsWith('Z') ? wallTime(Date.parse(time)) : Date.parse(`${time.slice(0, 16)}Z`);

/** A row that has its clock, and as yet no place on the line. */
const rowFrom = (entry, clock) => ({
	entry,
	index: 0,
	day: 0,
	clock,
	at: 0,
	isUntimed: false,
	isRemedy: false,
	terms: null,
});

const inOrder = (a, b) =>
	a.clock - b.clock || (a.entry.name > b.entry.name) - (a.entry.name < b.entry.name);

/** The main sleep with any parts close to it. A later nap may be the symptom's doing. */
function nightIn(rows) {
	const sleeps = rows
		.filter(({ entry }) => isSleep(entry))
		.map(({ entry, clock }) => ({ entry, clock, ...spanOf(entry) }));
	const [main] = sleeps
		.filter((sleep) => sleep.clock <= NOON || lengthOf(sleep) >= SHORTEST_NIGHT)
		.sort((a, b) => lengthOf(b) - lengthOf(a));
	const parts = sleeps.filter(({ start }) => start < main?.end + LONGEST_WAKING);
	return {
		night: parts.map(({ entry }) => entry),
		sleepHours: main ? coveredHours(parts) : null,
		sleepQuality: main?.entry.sleepQuality ?? null,
	};
}

function dayFrom(date, rows, steps) {
	const symptoms = rows.map(({ entry }) => entry).filter(isSymptom);
	const weekday = (new Date(date).getUTCDay() + 6) % 7;
	return {
		date,
		weekday,
		isWeekend: weekday >= 5,
		isLogged: rows.length > 0,
		isReported: symptoms.length > 0,
		isUnwell: symptoms.some(({ intensity }) => dayVerdict(intensity) !== 'good'),
		isKept: false,
		isWatched: false,
		isMarkedFine: symptoms.some(isFineDayMark),
		takings: rows.filter(({ entry }) => TAKEN.includes(entry.category)),
		...nightIn(rows),
		steps: steps.get(date) ?? null,
	};
}

/** Every date from the first to the last, with long breaks cut short. */
const lineOf = (dates) =>
	dates.flatMap((date, index) => {
		const length = index ? Math.min(LONGEST_BREAK, daysBetween(dates[index - 1], date)) : 1;
		return length === 1 ? date : Array.from({ length }, (_, at) => shiftDay(date, at + 1 - length));
	});

function symptomFrom(key, rows, days) {
	const rowOf = new Map(rows.map((row) => [row.entry, row]));
	const byDay = new Map();
	const onsets = episodesOf([...rowOf.keys()]).map(({ entries, start, end }) => {
		const first = rowOf.get(entries[0]);
		const onset = { ...first, end: first.at + (end - start) / MINUTE };
		const lastDay = Math.max(onset.day, Math.floor((onset.end - 60) / DAY_MINUTES));
		for (const piece of entries.map((entry) => rowOf.get(entry))) {
			const reached = (piece.at + Math.max(0, (piece.entry.durationMin ?? 0) - 1)) / DAY_MINUTES;
			for (let day = piece.day; day <= Math.min(reached, lastDay, days.length - 1); day++) {
				const part = day === piece.day ? piece : { ...piece, clock: 0, isUntimed: false };
				if (!byDay.has(day)) byDay.set(day, []);
				byDay.get(day).push(part);
				days[day].isLogged = days[day].isReported = true;
			}
		}
		return onset;
	});
	return { key, name: rows.at(-1).entry.name.trim(), onsets, byDay };
}

/** @returns {Generator<void, LaidOutDiary>} */
export function* layOut(items, dailySteps) {
	const steps = new Map(dailySteps.map(({ date, count }) => [date, count]));
	const byDate = new Map();
	const dateFrom = remembering(utcDayOf);
	for (let index = 0; index < items.length; index++) {
		const item = items[index];
		if (index % ROWS_PER_STEP === 0) yield;
		if (item.category === STEPS.key) {
			steps.set(item.date, item.count);
			continue;
		}
		const wall = wallTimeOf(item.occurredAt);
		const midnight = Math.floor(wall / DAY) * DAY;
		const date = dateFrom(midnight);
		if (!byDate.has(date)) byDate.set(date, []);
		byDate.get(date).push(rowFrom(item, Math.floor((wall - midnight) / MINUTE)));
	}

	const days = [];
	const symptomRows = [];
	const medicines = new Set();
	for (const date of lineOf(lastLoggedYear([...byDate.keys()].sort().reverse()).reverse())) {
		const rows = (byDate.get(date) ?? []).sort(inOrder);
		for (const row of rows) {
			row.day = days.length;
			row.at = row.day * DAY_MINUTES + row.clock;
			if (isSymptom(row.entry)) symptomRows.push(row);
			if (row.entry.category === 'medication') medicines.add(row.entry.name);
		}
		days.push(dayFrom(date, rows, steps));
		yield;
	}

	const takings = days.flatMap((day) => day.takings);
	takings.forEach((taking, index) => (taking.index = index));
	markUntimed([...takings, ...symptomRows]);
	yield;

	const symptoms = [];
	for (const [key, rows] of groupBy(symptomRows, ({ entry }) => nameKey(entry.name))) {
		if (!isFineDayMark(rows[0].entry)) symptoms.push(symptomFrom(key, rows, days));
		yield;
	}
	markKeptDays(days);
	symptoms.sort((a, b) => b.byDay.size - a.byDay.size);
	return { days, takings, symptoms, medicines: [...medicines] };
}
