// Compares days by what had been taken when the symptom began. A day without the symptom borrows
// that time from a day with it, so that both kinds of day are read up to the same hours.
import { groupBy } from '../collections.js';
import { comparableDays, tallyDays } from './byDay.js';
import { isFull } from './keptDays.js';
import { ascending, countBelow, middleOf } from './statistics.js';
import { DAY_MINUTES, FULLNESS_MARGIN, TOGETHER_MINUTES } from './thresholds.js';

// The score above which a diary is taken to be written more fully on its worse days.
const FULLER_SCORE = 1;

/** Only what is known to have come first. */
export const IN_ORDER = {
	countsFrom: ({ clock, isUntimed, isRemedy }) =>
		isUntimed || isRemedy ? Infinity : clock + TOGETHER_MINUTES,
	admitsUntimed: false,
};

/** Also what was logged together with the symptom, or where either has no time. */
export const IN_ANY_ORDER = {
	countsFrom: ({ clock, isUntimed }) => (isUntimed ? -1 : clock - TOGETHER_MINUTES - 1),
	admitsUntimed: true,
};

const isTogether = (taking, start) => Math.abs(taking.clock - start.clock) <= TOGETHER_MINUTES;
const isUnordered = (taking, start) =>
	taking.isUntimed || start.isUntimed || isTogether(taking, start);

/** @returns {?import('./questions.js').Comparison} */
export function sameDay(diary, outcome, { countsFrom, admitsUntimed }) {
	const { days } = diary;
	const starts = days.map((_, day) => outcome.startOn(day));
	const isInDoubt = (taking) => starts[taking.day] && isUnordered(taking, starts[taking.day]);
	if (admitsUntimed && !diary.takings.some(isInDoubt)) return null;
	const tableOf = (isKnown) => comparableDays(diary, outcome, 0, isKnown);
	const attended = tableOf(
		(day, index) => isFull(day) && (admitsUntimed || !starts[index]?.isUntimed),
	);
	// Days with only a pill prove little, but they can show that two things are always logged as one.
	const table = attended ?? (admitsUntimed && tableOf((day) => day.isKept));
	if (!table) return null;
	const { rows, rowsOf, columnOf, columnsOfLinks, isEnough } = table;

	const momentOn = (day) => (starts[day].isUntimed ? DAY_MINUTES : starts[day].clock);
	const moments = [];
	const own = rows.filter((day) => starts[day]).map((day) => (moments[day] = momentOn(day)));
	rows.filter((day) => !starts[day]).forEach((day, at) => (moments[day] = own[at % own.length]));

	const isCounted = diary.takings.map((taking) => countsFrom(taking) < moments[taking.day]);
	const counted = (takings) => takings.filter(({ index }) => isCounted[index]);

	function daysTouched({ takings }) {
		const found = [];
		for (let at = 0, latest = -1; at < takings.length; at++) {
			const { day, index } = takings[at];
			if (day !== latest && isCounted[index]) found.push((latest = day));
		}
		return found;
	}

	/** How many of these takings an average day has had by each row's moment. */
	function usualBy(takings) {
		const clocks = ascending(takings.filter(({ day }) => day in moments).map(countsFrom));
		return rows.map((day) => countBelow(clocks, moments[day]) / rows.length);
	}
	let usualInAll, countedInAll;

	/** How much else had been written on each row, as a share above or below the usual. */
	function fullnessBeside({ takings }) {
		usualInAll ??= usualBy(diary.takings);
		countedInAll ??= rows.map((day) => counted(days[day].takings).length);
		const usual = usualBy(takings);
		const others = [...countedInAll];
		for (const row of rowsOf(counted(takings).map(({ day }) => day))) others[row]--;
		return others.map((count, row) => (count + 0.25) / (usualInAll[row] - usual[row] + 0.25) - 1);
	}

	function fit(factor, links) {
		const column = columnOf(rowsOf(daysTouched(factor)));
		const chances = usualBy(factor.takings.filter(({ day }, at, all) => day !== all[at - 1]?.day));
		const beside = [chances, ...columnsOfLinks(links)];
		const plain = table.fit(column, beside);
		// Where nothing is ever logged without it, the rest are its companions and measure nothing.
		const isAlone = !rows.some((day, row) => !column[row] && days[day].takings.length > 0);
		if (!plain || isAlone) return plain;

		// Where everything is logged more on bad days, a factor must be logged more than that.
		const needed = FULLNESS_MARGIN * (factor.kind === 'often' ? factor.limit : 1);
		const surplus = fullnessBeside(factor).map((share, row) => share * needed * chances[row]);
		if (!(table.fit(surplus, beside)?.z > FULLER_SCORE)) return plain;
		const discounted = table.fit(
			column.map((value, row) => value - surplus[row]),
			beside,
		);
		return discounted && { ...plain, z: Math.min(plain.z, discounted.z) };
	}

	/** On what share of the days with both factor and symptom `isSo(taking, start)` throughout. */
	function shareWhere({ takings }, isSo) {
		const met = counted(takings).filter(({ day }) => starts[day]);
		const eachDay = [...groupBy(met, ({ day }) => day)];
		const so = eachDay.filter(([day, all]) => all.every((taking) => isSo(taking, starts[day])));
		return so.length / eachDay.length;
	}

	function tally(factor) {
		// A person counts every day with it that stayed free, not only those up to a borrowed hour.
		const touched = new Set(daysTouched(factor));
		const exposed = rowsOf(factor.days)
			.map((row) => rows[row])
			.filter((day) => touched.has(day) || !starts[day]);
		const gaps = counted(factor.takings).flatMap(({ day, clock }) =>
			starts[day] ? starts[day].clock - clock : [],
		);
		return {
			...tallyDays(diary, outcome, factor, { rows, exposed, lag: 0 }),
			usualMinutes: admitsUntimed ? null : middleOf(gaps),
		};
	}

	return {
		daysTouched,
		tally,
		glance(factor) {
			if (admitsUntimed && !factor.takings.some(isInDoubt)) return null;
			const present = rowsOf(daysTouched(factor));
			if (!isEnough(present)) return null;
			const belongs =
				!admitsUntimed || shareWhere(factor, attended ? isUnordered : isTogether) >= 1 / 3;
			return belongs ? table.glance(present) : null;
		},
		fit(factor, links) {
			const result = fit(factor, links);
			return result && { ...result, isUnordered: admitsUntimed };
		},
	};
}
