import { emptyStore, readDiary } from '@/testing/storedDiary';
import { deleteAnalysis, failPendingAnalyses, finishAnalysis, startAnalysis } from '../analyses';
import { eraseDiary } from '../erase';

const RANGE = { rangeStart: '2026-12-01', rangeEnd: '2027-01-05', entryCount: 40 };
const DONE = { status: 'done', observations: [{ title: 'T', detail: 'D', confidence: 'low' }] };
const analyses = async () => (await readDiary()).analyses;

beforeEach(emptyStore);

test('an analysis keeps its range and its answer, and nothing of what was sent', async () => {
	const id = await startAnalysis({ ...RANGE, entries: [{ name: 'Coffee' }] });
	await finishAnalysis(id, DONE);
	expect(await analyses()).toEqual([
		{ id, createdAt: expect.any(String), ...RANGE, ...DONE, errorMessage: null },
	]);
});

test('only one is pending at a time', async () => {
	const starts = await Promise.allSettled([startAnalysis(RANGE), startAnalysis(RANGE)]);
	expect(starts.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
	expect(await analyses()).toMatchObject([{ status: 'pending' }]);
});

test('one left pending by a killed app fails at launch, and its retry takes its place', async () => {
	const id = await startAnalysis(RANGE);
	await failPendingAnalyses();
	expect(await analyses()).toMatchObject([{ status: 'failed', errorMessage: expect.any(String) }]);
	const retry = await startAnalysis(RANGE, id);
	expect(await analyses()).toMatchObject([{ id: retry, status: 'pending' }]);
});

test.each([
	['it is deleted', deleteAnalysis],
	['the diary is erased', eraseDiary],
])('a reply that comes after %s is dropped', async (_event, remove) => {
	const id = await startAnalysis(RANGE);
	await remove(id);
	await finishAnalysis(id, DONE);
	expect(await analyses()).toEqual([]);
});
