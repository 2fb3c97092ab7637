import { screen } from 'expo-router/testing-library';
import { launch, pressBack, resetPhone, tap, type } from '@/testing/phoneApp';
import { readDiary } from '@/testing/storedDiary';

const QUESTION = 'Discard your changes?';

beforeEach(async () => {
	await resetPhone();
	await launch();
});

test('closes an untouched editor', async () => {
	await tap('Add Food');
	await pressBack();
	expect(screen).toHavePathname('/');
});

describe('in a changed editor', () => {
	beforeEach(async () => {
		await tap('Add Food');
		await type('Name', 'Toast');
		await pressBack();
	});

	test('asks first, and a second press keeps what was typed', async () => {
		expect(screen.getByText(QUESTION)).toBeOnTheScreen();
		await pressBack();
		expect(screen.queryByText(QUESTION)).toBeNull();
		expect(screen.getByLabelText('Name')).toHaveDisplayValue('Toast');
	});

	test('leaves without saving after Discard', async () => {
		await tap('Discard');
		expect(screen).toHavePathname('/');
		expect((await readDiary()).entries).toEqual([]);
	});
});

test('closes the calendar before it leaves the screen', async () => {
	await tap('Timeline');
	await tap('Jump to a date');
	expect(screen.getByText('January 2027')).toBeOnTheScreen();
	await pressBack();
	expect(screen.queryByText('January 2027')).toBeNull();
	expect(screen).toHavePathname('/timeline');
});
