import { intensityText } from '../../diary/describe.js';
import { BAD_DAY_MIN_PAIN } from '../../diary/symptoms.js';
import { formatHours } from '../../words.js';
import { lengthText, monthText, partMonthText, rangeText } from '../wording.js';
import { calendarOf } from './calendar.js';
import { markup } from './markup.js';
import { PAGE_STYLE } from './style.js';

// A longer section may run over a page's end, and a wider table gives its first column less room.
const MOST_ROWS_KEPT_TOGETHER = 4;
const MOST_ROOMY_COLUMNS = 10;

const monthsSection = (months) => ({
	title: 'Month by month',
	columns: [
		{ title: 'Month' },
		...[
			'Days\nlogged',
			'Symptom\ndays',
			`Days at\n${BAD_DAY_MIN_PAIN} or more`,
			'Episodes\nbegun',
			'Their usual\nlength',
			'Their\nworst',
			'As-needed\nmedicine days',
			'Usual\nsleep',
		].map((title) => ({ title, isFigure: true })),
	],
	rows: months.map((month) => {
		const ifLogged = (count) => (month.loggedDays ? count : null);
		return [
			[monthText(month), partMonthText(month)],
			`${month.loggedDays} of ${month.dayCount}`,
			[ifLogged(month.symptomDays)],
			ifLogged(month.daysMarked.severe),
			ifLogged(month.episodes.length),
			lengthText(month.usualMinutes),
			intensityText(month.worstIntensity),
			[ifLogged(month.medicineDays)],
			month.nights ? formatHours(month.usualSleep) : null,
		];
	}),
	note: 'A day that was not logged is unknown, not free of symptoms. An episode is of one symptom, and counts in the month that it began. “Usual” is the median.',
});

function contentOf(cell) {
	if (!Array.isArray(cell)) return cell ?? '–';
	const [figure, detail] = cell;
	return markup`<b>${contentOf(figure)}</b>${detail && markup` <small>${detail}</small>`}`;
}

const classOf = ({ isFigure }) => (isFigure ? 'figure' : '');

function tableRow([name, ...cells], [, ...columns]) {
	const spanAt = (index) => (index === cells.length - 1 ? columns.length - index : 1);
	return markup`<tr><th scope="row">${contentOf(name)}</th>${cells.map(
		(cell, index) =>
			markup`<td class="${classOf(columns[index])}" colspan="${spanAt(index)}">${contentOf(cell)}</td>`,
	)}</tr>`;
}

/** A month with nothing logged keeps its column, so that the gap shows. */
function withoutEmptyColumns({ columns, rows }) {
	const isUsed = columns.map(
		({ period }, index) => period || rows.some((row) => (row[index] ?? null) !== null),
	);
	const used = (cells) => cells.filter((_, index) => isUsed[index]);
	return { columns: used(columns), rows: rows.map(used) };
}

function tableOf(section) {
	const { title, isStacked, note } = section;
	const { columns, rows } = withoutEmptyColumns(section);
	const heads = columns.map(
		(column) => markup`<th class="${classOf(column)}">${column.title}</th>`,
	);
	return markup`<section class="${rows.length > MOST_ROWS_KEPT_TOGETHER && 'long'}">
		<h2>${title}</h2>
		<table class="figures ${columns.length > MOST_ROOMY_COLUMNS && 'crowded'} ${isStacked && 'stacked'}">
			<thead><tr>${heads}</tr></thead>
			<tbody>${rows.map((row) => tableRow(row, columns))}</tbody>
		</table>
		${note && markup`<p class="small">${note}</p>`}
	</section>`;
}

/**
 * A report as HTML that needs nothing but itself.
 * @param {import('../report.js').Report} report
 * @returns {{ name: string, body: string }} `name` is its file's, without an extension
 */
export function pageOf(report) {
	const { from, to, subject, headlines, months, sections, caveat } = report;
	const body = markup`<article lang="en" dir="ltr">
		<header>
			<div><h1>Symptom diary</h1><p><b>${rangeText(report)}</b> · ${subject}</p></div>
			<div class="small"><p class="name">Name</p><p>${caveat}</p></div>
		</header>
		<div class="headlines">${headlines.map(({ figure, label }) => markup`<p><b>${figure}</b> ${label}</p>`)}</div>
		${tableOf(monthsSection(months))}
		<section class="long"><h2>Highest intensity each day</h2>${calendarOf(months)}</section>
		${sections.map(tableOf)}
	</article>`;
	return {
		name: `symptom-report-${from.replaceAll('-', '')}-${to.replaceAll('-', '')}`,
		body: `<style>${PAGE_STYLE}</style>${body.source}`,
	};
}
