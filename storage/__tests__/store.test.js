import { dumpStore, emptyStore, putRaw } from '@/testing/storedDiary';
import { failAfter, heal } from '@/testing/storeFaults';
import * as store from '../store';

beforeEach(async () => {
	await emptyStore();
	await putRaw({ a: '1', b: '2' });
});

test('values come back in the order asked for, and a missing one is null', async () => {
	expect(await store.read(['b', 'none', 'a'])).toEqual(['2', null, '1']);
});

test.each([
	['adjacent', 1, 1],
	['scattered', 1, 3],
	['mostly missing', 5, 1],
	['scattered and partly missing', 2, 3],
])('a long read of %s keys gives each its own value', async (_, storedEvery, askedEvery) => {
	const every = (step) => Array.from({ length: 450 / step }, (_, index) => `day:${index * step}`);
	const stored = { a: '1', ...Object.fromEntries(every(storedEvery).map((key) => [key, key])) };
	await putRaw(stored);
	const keys = ['z', ...every(askedEvery).reverse(), 'day:0', 'a'];
	expect(await store.read(keys)).toEqual(keys.map((key) => stored[key] ?? null));
});

test('any text survives', async () => {
	const text = '"頭痛" 😖\\\n'.repeat(20_000);
	await putRaw({ a: text, b: text });
	expect(await store.read(['a', 'b'])).toEqual([text, text]);
});

test('an update decides from the stored values, and null removes a key', async () => {
	await store.update(['a', 'c'], ([a, c]) => ({ a: null, c: `${a} ${c}` }));
	expect(await dumpStore()).toEqual({ b: '2', c: '1 null' });
	expect(await store.listKeys()).not.toContain('a');
});

test('an update that throws changes nothing, and passes its error on', async () => {
	const refuse = () => {
		throw new Error('Refused');
	};
	await expect(store.update(['a'], refuse)).rejects.toThrow('Refused');
	expect(await dumpStore()).toEqual({ a: '1', b: '2' });
});

test('updates made at once each see the one before', async () => {
	const addOne = () => store.update(['a'], ([a]) => ({ a: String(Number(a) + 1) }));
	await Promise.all(Array.from({ length: 20 }, addOne));
	expect(await store.read(['a'])).toEqual(['21']);
});

describe.each(['full', 'killed'])('%s', (fault) => {
	test.each([0, 1, 2, 3])('after %i writes, an update stores all or none', async (count) => {
		failAfter(count, fault);
		const [{ status }] = await Promise.allSettled([putRaw({ a: null, b: '3', c: '4' })]);
		heal();
		expect(await dumpStore()).toEqual(
			status === 'fulfilled' ? { b: '3', c: '4' } : { a: '1', b: '2' },
		);
	});

	test('at once, an update is not confirmed', async () => {
		failAfter(0, fault);
		await expect(putRaw({ a: '3' })).rejects.toBeDefined();
	});
});

test('replacing everything leaves only the new values', async () => {
	await store.replaceAll({ b: '3', c: '4' });
	expect(await dumpStore()).toEqual({ b: '3', c: '4' });
});

test('replacing everything erases on a full disk too', async () => {
	failAfter(0, 'full');
	await store.replaceAll({ c: '4' });
	expect(await store.read(['a', 'b'])).toEqual([null, null]);
});
