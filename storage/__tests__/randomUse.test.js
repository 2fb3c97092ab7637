import * as fc from 'fast-check';
import { MINUTE } from '@/constants/time';
import { WriteError } from '@/lib/errors';
import { restartStore } from '@/testing/restartableStore';
import { emptyStore, readDiary } from '@/testing/storedDiary';
import { failAfter, heal, MISHAPS, snapshotFiles } from '@/testing/storeFaults';
import { updateSettings } from '../settings';
import { mendCopies } from '../store';
import { ACTIONS, newModel } from './diaryModel';

jest.mock('../store', () => require('@/testing/restartableStore'));

const ALL_BUT_THE_DATE = ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout'];

const anyAction = fc.oneof(
	...Object.entries(ACTIONS).map(([name, { inputs }]) => fc.tuple(fc.constant(name), ...inputs)),
);
const anyFault = fc.option(fc.tuple(fc.nat(6), fc.constantFrom('full', 'killed')), { freq: 2 });
const anyMishap = fc.oneof(
	{ weight: 3, arbitrary: fc.constant(null) },
	{ weight: 1, arbitrary: fc.tuple(fc.constantFrom(...Object.keys(MISHAPS)), fc.nat()) },
);

const sortedBy = (field, rows) => [...rows].sort((a, b) => (a[field] < b[field] ? -1 : 1));

function restart(model) {
	restartStore();
	// Undo lives in memory only.
	model.undos = [];
}

async function take(model, [name, ...inputs], fault) {
	jest.setSystemTime(Date.now() + MINUTE);
	if (fault) failAfter(...fault);
	await ACTIONS[name].run(model, ...inputs).catch((error) => {
		if (!fault || !(error instanceof WriteError)) throw error;
	});
	heal();
	if (fault?.[1] === 'killed') restart(model);
}

/** Harms one copy, once the last harm has been mended. Use goes on with this one unmended. */
async function suffer(model, [name, spot], history) {
	await mendCopies();
	await MISHAPS[name]({ spot, earlier: history[spot % history.length] });
	restart(model);
}

async function expectEveryWriteOnce(steps) {
	await emptyStore();
	await updateSettings({ stepImportEnabled: true });
	const model = newModel();
	const history = [];
	for (const [action, fault, mishap] of steps) {
		history.push(snapshotFiles());
		await take(model, action, fault);
		if (mishap) await suffer(model, mishap, history);
		const { entries, dailySteps } = await readDiary();
		expect(sortedBy('id', entries)).toEqual(sortedBy('id', model.entries.values()));
		expect(dailySteps).toEqual(sortedBy('date', model.steps.values()));
	}
}

test.each([1, 2, 3, 4])(
	'through random use, failed writes, kills and harm to a copy, each confirmed write is there once (seed %i)',
	async (seed) => {
		jest.useFakeTimers({ now: Date.UTC(2027, 0, 6), doNotFake: ALL_BUT_THE_DATE });
		const steps = fc.array(fc.tuple(anyAction, anyFault, anyMishap), {
			maxLength: 60,
			size: 'max',
		});
		await fc.assert(fc.asyncProperty(steps, expectEveryWriteOnce), {
			seed,
			numRuns: 6,
			endOnFailure: true,
			unbiased: true,
		});
	},
);
