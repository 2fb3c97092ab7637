import { CATEGORY_KEYS, STEPS } from '@/constants/categories';
import { csvFile, csvLines, csvRows } from '@/lib/files/csv';
import { walkDays } from './days';

/**
 * Reads an inclusive range into a CSV `file`, which is null when it would have no rows. An end that
 * is left out is the first or last day with data.
 */
export async function buildCsv({ from, to, categories }, onProgress) {
	const chunks = [];
	const damagedDays = [];
	let [rowCount, first, last] = [0];
	for await (const { days, progress } of walkDays({ from, to, oldestFirst: true })) {
		damagedDays.push(...days.filter((day) => day.damaged).map(({ day }) => day));
		const rows = days.flatMap((day) => csvRows(day, categories));
		if (rows.length) {
			chunks.push(csvLines(rows));
			rowCount += rows.length;
			first ??= rows[0].date;
			last = rows.at(-1).date;
		}
		onProgress(progress);
	}
	const file = rowCount ? csvFile(chunks, from ?? first, to ?? last) : null;
	return { file, rowCount, damagedDays };
}

/** How many rows each category would give an export of an inclusive range. */
export async function countCsvRows({ from, to, signal }) {
	const counts = {};
	for await (const { days } of walkDays({ from, to, signal })) {
		for (const { category } of days.flatMap((day) => csvRows(day, [...CATEGORY_KEYS, STEPS.key]))) {
			counts[category] = (counts[category] ?? 0) + 1;
		}
	}
	return counts;
}
