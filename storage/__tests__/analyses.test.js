import { emptyStore } from '@/testing/storedDiary';
import {
	deleteAnalysis,
	failPendingAnalyses,
	readAnalyses,
	recordAnalysis,
	startAnalysis,
} from '../analyses';
import { eraseDiary } from '../erase';

const RANGE = { rangeStart: '2026-12-01', rangeEnd: '2027-01-05', entryCount: 40 };
const DONE = { status: 'done', observations: [{ title: 'T', detail: 'D', confidence: 'low' }] };
const analyses = async () => (await readAnalyses()).analyses;

/** Records an analysis, and calls `meanwhile` with its id while it is pending. */
const recordDuring = (meanwhile) =>
	recordAnalysis(RANGE, async () => {
		await meanwhile((await analyses())[0].id);
		return DONE;
	});

beforeEach(emptyStore);

test('an analysis keeps its range and its answer, and nothing of what was sent', async () => {
	await recordAnalysis({ ...RANGE, entries: [{ name: 'Coffee' }] }, () => DONE);
	expect(await analyses()).toEqual([
		{
			id: expect.any(String),
			createdAt: expect.any(String),
			...RANGE,
			...DONE,
			errorMessage: null,
		},
	]);
});

test('only one is pending at a time', async () => {
	const starts = await Promise.allSettled([startAnalysis(RANGE), startAnalysis(RANGE)]);
	expect(starts.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
	expect(await analyses()).toMatchObject([{ status: 'pending' }]);
});

test('one left pending by a killed app fails at launch, and its retry takes its place', async () => {
	await startAnalysis(RANGE);
	await failPendingAnalyses();
	const [failed] = await analyses();
	expect(failed).toMatchObject({ status: 'failed', errorMessage: expect.stringMatching(/closed/) });
	await recordAnalysis({ ...RANGE, retriedId: failed.id }, () => DONE);
	expect(await analyses()).toMatchObject([DONE]);
});

test('one that is still awaited is not failed', async () => {
	let tidying;
	await recordDuring(async () => {
		tidying = failPendingAnalyses();
		for (let look = 0; look < 3; look++) {
			expect(await analyses()).toMatchObject([{ status: 'pending' }]);
		}
	});
	await tidying;
	expect(await analyses()).toMatchObject([{ ...DONE, errorMessage: null }]);
});

test.each([
	['it is deleted', deleteAnalysis],
	['the diary is erased', () => eraseDiary()],
])('a reply that comes after %s is dropped', async (_event, remove) => {
	await recordDuring(remove);
	expect(await analyses()).toEqual([]);
});

test('Undo brings a deleted analysis back as it was', async () => {
	await recordAnalysis(RANGE, () => DONE);
	const before = await analyses();
	const undo = await deleteAnalysis(before[0].id);
	await undo();
	expect(await analyses()).toEqual(before);
});

test('Undo brings a pending one back as stopped, so that it can be retried', async () => {
	let undo;
	await recordDuring(async (id) => (undo = await deleteAnalysis(id)));
	await undo();
	expect(await analyses()).toMatchObject([
		{ status: 'failed', errorMessage: expect.stringMatching(/stopped/) },
	]);
});

test.each([
	{ observations: [null, ...DONE.observations] },
	{ observations: [{ title: {}, detail: 'D', confidence: 'low' }, ...DONE.observations] },
	{ createdAt: 'x' },
	{ entryCount: { toString: 'x' } },
	{ status: 'lost' },
])('with %j the rest is shown, and it can be deleted', async (damage) => {
	await recordAnalysis(RANGE, () => ({ ...DONE, ...damage }));
	const [analysis] = await analyses();
	expect(analysis).toMatchObject({ damaged: true, observations: DONE.observations });
	await deleteAnalysis(analysis.id);
	expect(await readAnalyses()).toEqual({ analyses: [], damaged: false });
});
