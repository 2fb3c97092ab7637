import { groupBy } from '@/lib/collections';
import { dayOf } from '@/lib/days';
import { aggregate } from '@/testing/fakes/healthStore';
import * as local from '@/testing/localHealth';
import * as web from '../health';
import { describeHealthContract } from './healthContract';

test('the web build needs the phone app and has no steps', async () => {
	expect(await web.getHealthAccess()).toBe('needs-phone');
	expect(await web.requestHealthAccess()).toBe('needs-phone');
	expect(await web.getDailySteps('2027-01-01', '2027-01-14')).toEqual([]);
});

describe('the local version', () => {
	const steer = (behaviour) => Object.assign(globalThis.testHealthStore, behaviour);
	const readOneDay = () => local.getDailySteps('2027-01-05', '2027-01-05');

	beforeEach(() => {
		globalThis.testHealthStore = {};
	});
	afterEach(() => jest.useRealTimers());

	describeHealthContract(local, {
		hold(records) {
			const days = [...groupBy(records, ({ at }) => dayOf(at))];
			steer({ counts: Object.fromEntries(days.map(([day, walks]) => [day, aggregate(walks)])) });
		},
		revoke: () => steer({ access: 'denied' }),
		refusal: 'denied',
	});

	test('stands in for every export of the web version', () => {
		expect(Object.keys(local).sort()).toEqual(Object.keys(web).sort());
	});

	test('answers the prompt as told, and tallies its calls', async () => {
		steer({ access: 'denied' });
		expect(await local.requestHealthAccess()).toBe('denied');
		steer({ answer: 'granted' });
		expect(await local.requestHealthAccess()).toBe('granted');
		expect(await readOneDay()).toEqual([{ date: '2027-01-05', count: 5000 }]);
		expect(globalThis.testHealthStore.calls).toEqual({ requestHealthAccess: 2, getDailySteps: 1 });
	});

	test('can fail', async () => {
		steer({ fault: 'error' });
		await expect(readOneDay()).rejects.toThrow('failed');
	});

	test.each([
		[{ delayMs: 500 }, 1],
		[{ fault: 'hang' }, 0],
	])('can keep a read waiting: %j', async (behaviour, answers) => {
		jest.useFakeTimers();
		steer(behaviour);
		const answered = jest.fn();
		readOneDay().then(answered);
		await jest.advanceTimersByTimeAsync(499);
		expect(answered).not.toHaveBeenCalled();
		await jest.runAllTimersAsync();
		expect(answered).toHaveBeenCalledTimes(answers);
	});
});
