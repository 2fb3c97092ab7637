// What importing a sheet would do: the preview shows it, and the import carries it out.
import { STEPS } from '../../../constants/categories.js';
import { dayOf } from '../../days.js';
import { daysFrom } from '../../diary/day.js';
import { isFineDayMark } from '../../diary/symptoms.js';
import { yieldToScreen } from '../../slices.js';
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

/** The first and last day that entries and step counts are on, or null when there are none. */
function rangeOf(entries, days) {
	const ends = (texts) =>
		texts.length
			? [texts.reduce((a, b) => (b < a ? b : a)), texts.reduce((a, b) => (b > a ? b : a))]
			: [];
	const [from, to] = ends([
		...ends(entries.map(({ occurredAt }) => occurredAt)).map((time) => dayOf(time)),
		...ends(days),
	]);
	return from ? { from, to } : null;
}

/** @returns {Additions} */
function additionsOf(readings, fileEntries, diary) {
	const missing = notYetHere(fileEntries, diary.entries);
	const countedDays = new Set(diary.dailySteps.map(({ date }) => date));
	const stored = readings.some(({ fineMark }) => fineMark) ? diary.entries : [];
	const [ratedDays, fineDays] = [stored, stored.filter(isFineDayMark)].map(symptomDays);

	const additions = {
		entries: [],
		steps: [],
		rows: { added: 0, here: 0, empty: 0 },
		leftOut: [],
		hasLongAttack: false,
	};
	for (const { source, problem, day, entries, steps, fineMark, partOf } of readings) {
		if (problem) {
			additions.leftOut.push({ line: source.line, cells: source.cells, reason: problem });
			continue;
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
		if (hasFreshSteps) additions.steps.push({ date: day, count: steps });

		if (fresh.length || hasFreshSteps || (partOf && missing.has(partOf))) additions.rows.added++;
		else if (own.length || steps !== undefined || partOf) additions.rows.here++;
		else additions.rows.empty++;
	}
	additions.entries.sort(byText('occurredAt'));
	additions.steps.sort(byText('date'));
	return additions;
}

function summaryOf({ entries, steps }) {
	const counts = { [STEPS.key]: steps.length };
	for (const { category } of entries) counts[category] = (counts[category] ?? 0) + 1;
	return {
		counts,
		range: rangeOf(
			entries,
			steps.map(({ date }) => date),
		),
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

	const entries = readings.flatMap((reading) => reading.entries);
	const stepDays = readings.filter(({ steps }) => steps !== undefined).map(({ day }) => day);
	const range = rangeOf(entries, stepDays);
	const diary = range ? await readDiary(range) : { entries: [], dailySteps: [] };
	await yieldToScreen();
	const additions = additionsOf(readings, entries, diary);
	return { ...findings, additions: { ...additions, ...summaryOf(additions) } };
}
