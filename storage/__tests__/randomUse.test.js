import * as fc from 'fast-check';
import { MINUTE } from '@/constants/time';
import { WriteError } from '@/lib/errors';
import { emptyStore, readDiary } from '@/testing/storedDiary';
import { failAfter, heal } from '@/testing/storeFaults';
import { updateSettings } from '../settings';
import { ACTIONS, newModel } from './diaryModel';

const ALL_BUT_THE_DATE = ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout'];

const anyAction = fc.oneof(
	...Object.entries(ACTIONS).map(([name, { inputs }]) => fc.tuple(fc.constant(name), ...inputs)),
);
const anyFault = fc.option(fc.tuple(fc.nat(3), fc.constantFrom('full', 'killed')), { freq: 2 });

const sortedBy = (field, rows) => [...rows].sort((a, b) => (a[field] < b[field] ? -1 : 1));

async function take(model, [name, ...inputs], fault) {
	jest.setSystemTime(Date.now() + MINUTE);
	if (fault) failAfter(...fault);
	await ACTIONS[name].run(model, ...inputs).catch((error) => {
		if (!fault || !(error instanceof WriteError)) throw error;
	});
	heal();
	// Undo lives in memory only.
	if (fault?.[1] === 'killed') model.undos = [];
}

async function expectEveryWriteOnce(steps) {
	await emptyStore();
	await updateSettings({ stepImportEnabled: true });
	const model = newModel();
	for (const [action, fault] of steps) {
		await take(model, action, fault);
		const { entries, dailySteps } = await readDiary();
		expect(sortedBy('id', entries)).toEqual(sortedBy('id', model.entries.values()));
		expect(dailySteps).toEqual(sortedBy('date', model.steps.values()));
	}
}

test.each([1, 2, 3, 4])(
	'through random use, failed writes and kills, each confirmed write is there once (seed %i)',
	async (seed) => {
		jest.useFakeTimers({ now: Date.UTC(2027, 0, 6), doNotFake: ALL_BUT_THE_DATE });
		const steps = fc.array(fc.tuple(anyAction, anyFault), { maxLength: 60, size: 'max' });
		await fc.assert(fc.asyncProperty(steps, expectEveryWriteOnce), {
			seed,
			numRuns: 12,
			unbiased: true,
		});
	},
);
