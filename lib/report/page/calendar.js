import { dayRange } from '../../days.js';
import { formatDayAs } from '../../format.js';
import { MARKS } from '../dayFacts.js';
import { monthOf, weekdayOf, wholeMonth } from '../ranges.js';
import { MARK_WORDS, monthText } from '../wording.js';
import { markup } from './markup.js';

const MOST_MONTHS_ABREAST = 4;
const WEEKDAYS = [...'MTWTFSS'];
const DATES = Array.from({ length: 31 }, (_, index) => index + 1);
const EMPTY_CELL = markup`<td></td>`;

function dayCell({ mark = 'unlogged', pain, hasMedicine, startsPeriod } = {}, date) {
	const signs = [
		date && markup`<span class="date">${date}</span>`,
		pain > 0 && markup`<b>${pain}</b>`,
		hasMedicine && markup`<i class="medicine"></i>`,
		startsPeriod && markup`<i class="period"></i>`,
	];
	return markup`<td><div class="day ${mark}">${signs}</div></td>`;
}

/** A cell for each of a month's days from the 1st. Those outside the report are empty. */
function cellsOf(month, areDated) {
	const logged = new Map(month.days.map((day) => [day.day, day]));
	return dayRange(wholeMonth(monthOf(month.from)).from, month.to).map((day, index) =>
		day < month.from ? EMPTY_CELL : dayCell(logged.get(day), areDated && index + 1),
	);
}

function weekGrid(month) {
	const lead = weekdayOf(wholeMonth(monthOf(month.from)).from);
	const cells = [...Array(lead).fill(EMPTY_CELL), ...cellsOf(month, true)];
	const weeks = [];
	while (cells.length) weeks.push(markup`<tr>${cells.splice(0, WEEKDAYS.length)}</tr>`);
	return markup`<table class="calendar">
		<caption>${monthText(month)}</caption>
		<tr>${WEEKDAYS.map((name) => markup`<th>${name}</th>`)}</tr>${weeks}
	</table>`;
}

const strip = (month) =>
	markup`<tr><th>${formatDayAs(month.from, 'MMM yyyy')}</th>${cellsOf(month, false)}</tr>`;

const strips = (months) => markup`<table class="calendar strips">
	<thead><tr><th></th>${DATES.map((date) => markup`<th>${date}</th>`)}</tr></thead>
	${months.map(strip)}
</table>`;

function keyTo(days) {
	const marks = MARKS.filter((mark) => mark !== 'unrated' || days.some((day) => day.mark === mark));
	const items = [
		...marks.map((mark) => [`swatch ${mark}`, MARK_WORDS[mark]]),
		days.some((day) => day.hasMedicine) && ['medicine', 'As-needed medicine'],
		days.some((day) => day.startsPeriod) && ['period', 'Period started'],
	].filter(Boolean);
	return markup`<p class="small key">
		${items.map(([look, label]) => markup`<span><i class="${look}"></i>${label}</span> `)}
		<span>No box: not logged</span>
	</p>`;
}

/** A few months week by week, where weekends show. More take a line each, so that a year fits. */
export function calendarOf(months) {
	const areFew = months.length <= MOST_MONTHS_ABREAST;
	return [
		areFew ? markup`<div class="calendars">${months.map(weekGrid)}</div>` : strips(months),
		keyTo(months.flatMap(({ days }) => days)),
	];
}
