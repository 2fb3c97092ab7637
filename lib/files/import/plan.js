// What importing a sheet would do: the preview shows it, and the import carries it out.
import { STEPS } from '../../../constants/categories.js';
import { addToGroup } from '../../collections.js';
import { dayOf } from '../../days.js';
import { daysFrom } from '../../diary/day.js';
import { isFineDayMark } from '../../diary/symptoms.js';
import { forEachPaced, yieldIfDue } from '../../slices.js';
import { notYetHere } from './alreadyHere.js';
import { readSheet } from './readSheet.js';
import { symptomDays } from './wholeDays.js';

/**
 * @typedef {object} Additions
 * @property {object[]} entries The fields of each new entry, oldest first
 * @property {{ date: string, count: number }[]} steps The new step counts, oldest first
 * @property {{ added: number, here: number, empty: number }} rows How many source rows add something,
 *   are already here, or have nothing to record
 * @property {{ line: number, reason: string, cells: string[] }[]} leftOut The other source rows
 * @property {boolean} hasLongAttack Whether any is stored as several entries
 */

const PREVIEWED_ROWS = 100;

const byText = (field) => (a, b) => (a[field] < b[field] ? -1 : Number(a[field] > b[field]));

/** Sorts a day at a time, since one sort of a long file would hold up the screen. */
async function oldestFirst(entries) {
	const [byDay, sorted] = [new Map(), []];
	await forEachPaced(entries, (entry) => addToGroup(byDay, entry.occurredAt.slice(0, 10), entry));
	await forEachPaced([...byDay.keys()].sort(), (day) => {
		for (const entry of byDay.get(day).sort(byText('occurredAt'))) sorted.push(entry);
	});
	return sorted;
}

function rangeOf(days) {
	const sorted = [...days].sort();
	return sorted.length ? { from: sorted[0], to: sorted.at(-1) } : null;
}

/** @returns {Promise<Additions>} */
async function additionsOf(readings, missing, diary) {
	const countedDays = new Set(diary.dailySteps.map(({ date }) => date));
	const stored = readings.some(({ fineMark }) => fineMark) ? diary.entries : [];
	const ratedDays = await symptomDays(stored);
	const fineDays = await symptomDays(stored.filter(isFineDayMark));
	const freshSteps = new Map();

	const additions = {
		entries: [],
		rows: { added: 0, here: 0, empty: 0 },
		leftOut: [],
		hasLongAttack: false,
	};
	await forEachPaced(readings, ({ source, problem, day, entries, steps, fineMark, partOf }) => {
		if (problem) {
			additions.leftOut.push({ line: source.line, cells: source.cells, reason: problem });
			return;
		}
		// "No symptoms" is not said twice, nor of a day on which the diary has one.
		const markedDay = fineMark && dayOf(fineMark.occurredAt);
		if (fineDays.has(markedDay)) missing.delete(fineMark);
		const isUntrue = ratedDays.has(markedDay) && missing.has(fineMark);
		const own = isUntrue ? entries.filter((entry) => entry !== fineMark) : entries;

		const fresh = own.filter((entry) => missing.has(entry));
		const hasFreshSteps = steps !== undefined && !countedDays.has(day);
		for (const entry of fresh) additions.entries.push(entry);
		additions.hasLongAttack ||= fresh.some(
			(entry) => entry.durationMin && entry.occurredAt !== own[0].occurredAt,
		);
		if (hasFreshSteps) freshSteps.set(day, { date: day, count: steps });

		if (fresh.length || hasFreshSteps || (partOf && missing.has(partOf))) additions.rows.added++;
		else if (own.length || steps !== undefined || partOf) additions.rows.here++;
		else additions.rows.empty++;
	});
	return {
		...additions,
		entries: await oldestFirst(additions.entries),
		steps: [...freshSteps.values()].sort(byText('date')),
	};
}

function summaryOf({ entries, steps }) {
	const counts = { [STEPS.key]: steps.length };
	for (const { category } of entries) counts[category] = (counts[category] ?? 0) + 1;
	const ends = entries.length ? [entries[0], entries.at(-1)] : [];
	return {
		counts,
		range: rangeOf([
			...ends.map(({ occurredAt }) => dayOf(occurredAt)),
			...steps.map(({ date }) => date),
		]),
		firstDays: daysFrom({
			entries: entries
				.slice(0, PREVIEWED_ROWS)
				.map((fields, index) => ({ id: `${index}`, ...fields })),
			dailySteps: steps.slice(0, PREVIEWED_ROWS),
		}),
	};
}

/**
 * Everything from `readSheet`, with its readings turned into `additions` and their summary. Those are
 * null while the date order is an open question.
 * @param {(range: { from: string, to: string }) => Promise<{ entries, dailySteps }>} readDiary
 */
export async function planImport({ sheet, choices, now, readDiary, onProgress }) {
	const { readings, ...read } = await readSheet(sheet, choices, now, onProgress);
	const findings = { ...read, appName: sheet.app.name };
	if (!readings) return { ...findings, additions: null };

	const [entries, days] = [[], new Set()];
	await forEachPaced(readings, (reading) => {
		if (reading.steps !== undefined) days.add(reading.day);
		for (const entry of reading.entries) {
			entries.push(entry);
			days.add(entry.occurredAt.slice(0, 10));
		}
	});
	const range = rangeOf(days);
	const diary = range ? await readDiary(range) : { entries: [], dailySteps: [] };
	const missing = await notYetHere(entries, diary.entries, sheet.app);
	const additions = await additionsOf(readings, missing, diary);
	await yieldIfDue();
	return { ...findings, additions: { ...additions, ...summaryOf(additions) } };
}
