import { isDay, toIso } from '@/lib/days';
import { DiaryError } from '@/lib/errors';
import { editBuckets, readBuckets } from './buckets';
import { newId } from './ids';

export const ANALYSES = {
	name: 'analyses',
	suffixOf: () => 'all',
	idOf: (analysis) => analysis.id,
	isRow: (row) =>
		typeof row.id === 'string' &&
		isDay(row.rangeStart) &&
		isDay(row.rangeEnd) &&
		Array.isArray(row.observations),
};
const BUCKET = [ANALYSES, ANALYSES.suffixOf()];

const edit = (change) =>
	editBuckets([BUCKET], ([bucket]) => {
		bucket.rows = change(bucket.rows);
	});

export const isPending = (analysis) => analysis.status === 'pending';

/** An analysis whose request can no longer be answered is a failed one. */
export const withoutPending = (analysis) =>
	isPending(analysis)
		? { ...analysis, status: 'failed', errorMessage: 'The app was closed before the answer came.' }
		: analysis;

/** `{ analyses, damaged }`, newest first. */
export async function readAnalyses() {
	const [{ rows, unreadable }] = await readBuckets([BUCKET]);
	return {
		analyses: rows.sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
		damaged: unreadable.length > 0,
	};
}

/** Records a pending analysis, in place of the failed one that it retries. Resolves to its id. */
export async function startAnalysis({ rangeStart, rangeEnd, entryCount }, retriedId) {
	const id = newId();
	const createdAt = toIso(Date.now());
	await edit((rows) => {
		if (rows.some(isPending)) throw new DiaryError('An analysis is already running.');
		return [
			...rows.filter((row) => row.id !== retriedId),
			{
				id,
				createdAt,
				rangeStart,
				rangeEnd,
				entryCount,
				status: 'pending',
				observations: [],
				errorMessage: null,
			},
		];
	});
	return id;
}

/** The answer to an analysis that has been deleted meanwhile is dropped. */
export const finishAnalysis = (id, outcome) =>
	edit((rows) => rows.map((row) => (row.id === id ? { ...row, ...outcome } : row)));

export const deleteAnalysis = (id) => edit((rows) => rows.filter((row) => row.id !== id));

export const failPendingAnalyses = () => edit((rows) => rows.map(withoutPending));
