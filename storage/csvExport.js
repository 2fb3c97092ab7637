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
