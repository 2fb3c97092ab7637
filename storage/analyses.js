import { STOPPED } from '@/constants/analysis';
import { isDay, toIso } from '@/lib/days';
import { DiaryError } from '@/lib/errors';
import { readableAnalysis } from '@/lib/readableAnalysis';
import { awaiting, noLongerAwaited } from './awaitedAnalyses';
import { editBuckets, readBuckets } from './buckets';
import { newId } from './ids';
import { swapRows } from './undoable';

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

const read = async () => (await readBuckets([BUCKET]))[0];

const edit = (change) =>
	editBuckets([BUCKET], ([bucket]) => {
		bucket.rows = change(bucket.rows);
	});

// An analysis that has been deleted meanwhile stays deleted.
const editOne = (id, change) =>
	edit((rows) => rows.map((row) => (row.id === id ? change(row) : row)));

export const isPending = (analysis) => analysis.status === 'pending';

const failingPending = (errorMessage) => (analysis) =>
	isPending(analysis) ? { ...analysis, status: 'failed', errorMessage } : analysis;

/** An analysis whose request can no longer be answered is a failed one. */
export const withoutPending = failingPending('The app was closed before the answer came.');

/** `{ analyses, damaged }`, newest first. */
export async function readAnalyses() {
	const { rows, unreadable } = await read();
	const timeOf = ({ createdAt }) => createdAt ?? '';
	return {
		analyses: rows.map(readableAnalysis).sort((a, b) => (timeOf(a) < timeOf(b) ? 1 : -1)),
		damaged: unreadable.length > 0,
	};
}

/** Records a pending analysis, in place of the failed one that it retries. Resolves to its id. */
export async function startAnalysis({ rangeStart, rangeEnd, entryCount, retriedId }, id = newId()) {
	const pending = {
		id,
		createdAt: toIso(Date.now()),
		rangeStart,
		rangeEnd,
		entryCount,
		status: 'pending',
		observations: [],
		errorMessage: null,
	};
	await edit((rows) => {
		if (rows.some(isPending)) throw new DiaryError('An analysis is already running.');
		return [...rows.filter((row) => row.id !== retriedId), pending];
	});
	return id;
}

export const finishAnalysis = (id, outcome) => editOne(id, (row) => ({ ...row, ...outcome }));

/** Keeps an analysis as pending until `ask` resolves to the fields that end it. */
export function recordAnalysis(request, ask) {
	const id = newId();
	return awaiting(id, async () => {
		await startAnalysis(request, id);
		await finishAnalysis(id, await ask());
	});
}

/** Resolves to the way to undo it, if it was still there. A pending one would come back as stopped. */
export async function deleteAnalysis(id) {
	const before = (await read()).rows.find((row) => row.id === id);
	if (!before) return undefined;
	if (!isPending(before)) return swapRows(ANALYSES, [{ before, after: null }]);
	await editOne(id, failingPending(STOPPED));
	return deleteAnalysis(id);
}

/** Fails each pending analysis as soon as no tab awaits it, unless its answer has come by then. */
export async function failPendingAnalyses() {
	for (const { id } of (await read()).rows.filter(isPending)) {
		await noLongerAwaited(id);
		await editOne(id, withoutPending);
	}
}
