// Compares whole days: those that had a factor, on the day or a day or two before, with the rest.
import { dayModel } from './dayModel.js';
import { MEASURED } from './factors.js';
import { meanOf } from './statistics.js';
import { MIN_DAYS } from './thresholds.js';

/** The days that can be compared for an outcome, with what every kind of day comparison needs. */
export function comparableDays(diary, outcome, lag, isKnown) {
	const rows = [];
	const rowOf = new Int32Array(diary.days.length + lag).fill(-1);
	for (let day = lag; day < diary.days.length; day++) {
		if (outcome.values[day] !== null && isKnown(diary.days[day - lag], day)) {
			rowOf[day] = rows.push(day) - 1;
		}
	}
	const hits = rows.filter((day) => outcome.values[day] > 0).length;
	const misses = outcome.measure === 'onset' ? rows.length - hits : Infinity;
	if (Math.min(hits, misses, rows.length / 2) < MIN_DAYS) return null;

	const signature = `${lag} ${rows}`;
	if (!outcome.models.has(signature)) {
		outcome.models.set(signature, dayModel(diary, outcome, rows, lag));
	}

	function rowsOf(days, shift = 0) {
		const found = [];
		for (let index = 0; index < days.length; index++) {
			const row = rowOf[days[index] + shift];
			if (row >= 0) found.push(row);
		}
		return found;
	}
	function columnOf(present) {
		const column = new Float64Array(rows.length);
		for (const row of present) column[row] = 1;
		return column;
	}
	return {
		rows,
		rowsOf,
		columnOf,
		isEnough: ({ length }) => Math.min(length, rows.length - length) >= MIN_DAYS,
		columnsOfLinks: (links) =>
			links.map(({ question, factor }) => columnOf(rowsOf(question.daysTouched(factor)))),
		...outcome.models.get(signature),
	};
}

export function sideOf(values) {
	return { count: values.length, hits: values.filter(Boolean).length, mean: meanOf(values) };
}

const entriesOf = (rows = []) => rows.map(({ entry }) => entry);

/** The counts and entries behind a comparison of the `exposed` days with the rest of `rows`. */
export function tallyDays({ days }, outcome, factor, { rows, exposed, lag }) {
	const isExposed = new Set(exposed);
	const own = new Set(factor.takings);
	const entriesOn = (day) =>
		factor.kind.startsWith('sleep')
			? day.night
			: entriesOf(day.takings.filter((taking) => own.has(taking)));
	return {
		measure: outcome.measure,
		exposed: sideOf(exposed.map((day) => outcome.values[day])),
		unexposed: sideOf(rows.flatMap((day) => (isExposed.has(day) ? [] : outcome.values[day]))),
		usualMinutes: null,
		occasions: exposed.map((day) => ({
			date: days[day - lag].date,
			value: outcome.values[day],
			before: entriesOn(days[day - lag]),
			after: entriesOf(outcome.byDay.get(day)),
		})),
	};
}

const IS_KNOWN = {
	...Object.fromEntries(Object.keys(MEASURED).map((kind) => [kind, (day) => day[kind] !== null])),
	takings: (day) => day.isKept,
	calendar: (day) => day.isLogged,
};

/** @returns {?import('./questions.js').Comparison} For factors that are known where `source` is. */
export function byDay(diary, outcome, { lag, source }) {
	const table = comparableDays(diary, outcome, lag, IS_KNOWN[source]);
	if (!table) return null;
	const { rows, rowsOf, columnOf, columnsOfLinks, isEnough } = table;
	const daysTouched = (factor) => rowsOf(factor.days, lag).map((row) => rows[row]);

	// Something done because of an attack can happen to recur monthly. Its own days then prove nothing.
	function answeredDays({ kind, takings }) {
		if (kind !== 'cycle') return [];
		const answers = takings.filter(
			({ day, clock, isUntimed }) => (isUntimed ? Infinity : clock) >= outcome.startOn(day)?.clock,
		);
		return answers.length > takings.length / 2
			? [columnOf(rowsOf(takings.map(({ day }) => day)))]
			: [];
	}
	return {
		daysTouched,
		glance(factor) {
			const present = rowsOf(factor.days, lag);
			return isEnough(present) ? table.glance(present) : null;
		},
		fit: (factor, links) =>
			table.fit(columnOf(rowsOf(factor.days, lag)), [
				...answeredDays(factor),
				...columnsOfLinks(links),
			]),
		tally: (factor) =>
			tallyDays(diary, outcome, factor, { rows, exposed: daysTouched(factor), lag }),
	};
}
