import { disk } from '@/testing/fakes/mmkv';
import * as store from '../store';

const move = () => store.update([], () => ({ monday: null, tuesday: 'entry' }));
const heal = () =>
	Object.assign(disk, { writesUntilKill: Infinity, writesUntilFull: Infinity, isOpen: true });

beforeEach(async () => {
	heal();
	await store.replaceAll({ monday: 'entry' });
});

describe.each(['writesUntilKill', 'writesUntilFull'])('%s', (fault) => {
	test.each([0, 1, 2, 3, 4])('= %i neither loses nor doubles a moved entry', async (writes) => {
		disk[fault] = writes;
		const confirmed = await move().then(
			() => true,
			() => false,
		);
		const expected = confirmed ? [null, 'entry'] : ['entry', null];
		expect(confirmed).toBe(writes > 0);
		expect(await store.read(['monday', 'tuesday'])).toEqual(expected);
		expect((await store.listKeys()).includes('tuesday')).toBe(confirmed);

		heal();
		await store.update([], () => ({ other: 'value' }));
		expect(['monday', 'tuesday'].map((key) => disk.values.get(key) ?? null)).toEqual(expected);
	});
});

test('a write that MMKV only claims to have made is an error', async () => {
	disk.writesUntilFull = 0;
	await expect(store.update([], () => ({ monday: 'new' }))).rejects.toThrow('refused');
});

test('a store that is not open is an error, never an empty diary', async () => {
	disk.isOpen = false;
	await expect(store.read(['monday'])).rejects.toThrow('not open');
	await expect(store.listKeys()).rejects.toThrow('not open');
});

test('erasing leaves no diary text in the file', async () => {
	await store.update([], () => ({ monday: `${'x'.repeat(500)} migraine` }));
	await store.replaceAll({ settings: '[]' });
	expect(disk.file).not.toContain('migraine');
});
