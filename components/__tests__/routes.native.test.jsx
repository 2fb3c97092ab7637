import { fireEvent, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { CATEGORIES } from '@/constants/categories';
import { simulateDiary } from '@/testing/diary';
import { garlicDiary } from '@/testing/patternDiary';
import { finished, launch, resetPhone, tap, type } from '@/testing/phoneApp';
import { restoreRows } from '@/testing/storedDiary';

beforeEach(() => resetPhone());

describe('an empty diary', () => {
	test.each([
		['/', 'Nothing logged today'],
		['/timeline', 'Your history will appear here.'],
		['/insights', /Needs at least 7 days with entries/],
		['/insights/pattern', 'No pattern to show'],
		['/insights/suspect', 'Check a suspect'],
		['/insights/rhythms', 'Too early to draw'],
		['/insights/month', /Blank: not logged/],
		['/insights/medicines', 'Medicines that you log on Today appear here.'],
		['/report', /No entries in this range/],
		['/settings', 'Save backup'],
		['/settings/export', 'Export CSV'],
		['/settings/import', 'Bring your history'],
		['/settings/names', 'No names yet'],
		['/settings/damaged', 'The whole diary can be read.'],
		['/settings/about', 'Not medical advice'],
		['/steps', 'Daily steps'],
		['/rename', 'This name is no longer in your diary'],
		['/delete-all', 'Type DELETE to confirm'],
		['/nowhere', 'There is no such page'],
		...Object.entries(CATEGORIES).map(([key, { label }]) => [
			`/entry?category=${key}`,
			`New ${label}`,
		]),
	])('%s shows %s', async (url, text) => {
		await launch(url);
		expect(screen.getByText(text)).toBeOnTheScreen();
	});
});

test('class names become native styles, and a press shows', async () => {
	await launch('/entry?category=food');
	const save = () => screen.getByRole('button', { name: 'Save' });
	expect(save()).toHaveStyle({ minHeight: 48, backgroundColor: 'rgba(0, 102, 204, 1)' });
	fireEvent(save(), 'pressIn');
	expect(StyleSheet.flatten(save().props.style).opacity).toBeLessThan(1);
});

describe('a diary of ten days', () => {
	beforeEach(() => finished(restoreRows(simulateDiary({ count: 130, seed: 1 }))));

	test('Today logs a usual item with one tap, and undoes it with another', async () => {
		await launch();
		const rows = () => screen.queryAllByRole('button', { name: /^10:00, / });
		await tap(/^Log again: Coffee/);
		expect(rows()).toHaveLength(1);
		await tap('Undo');
		expect(rows()).toHaveLength(0);
	});

	test('Today jumps to a day picked in the calendar', async () => {
		await launch();
		await tap(/Jump to a date/);
		await tap(/^Saturday 2 January 2027/);
		expect(screen.getByText('Sat 2 Jan')).toBeOnTheScreen();
	});

	test('the Timeline lists days and searches them', async () => {
		await launch('/timeline');
		expect(screen.getAllByText('Today, Wed 6 Jan')).not.toHaveLength(0);
		await type('Search', 'amitriptyline');
		expect(screen.getAllByText('Amitriptyline')).not.toHaveLength(0);
		expect(screen.queryByText('Coffee')).toBeNull();
	});

	test('Insights draws its chart, and a touch selects a day', async () => {
		await launch('/insights');
		const chart = screen.getByLabelText(/^Highest pain and sleep for the last 7 days/);
		fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 340 } } });
		fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 30 } });
		expect(screen.getByText('Thu 31 Dec 2026')).toBeOnTheScreen();
	});

	test('Settings renames a name everywhere', async () => {
		await launch('/settings/names');
		await type('Search names', 'coffee');
		await tap(/^Coffee, \d+ entries/);
		await type('Name', 'Black coffee');
		await tap('Save');
		expect(screen.getByRole('button', { name: /^Black coffee, \d+ entries/ })).toBeOnTheScreen();
	});

	test('with no server address the analysis is disabled and says why', async () => {
		await launch('/insights');
		expect(screen.getByRole('button', { name: 'Analyse with AI' })).toBeDisabled();
		expect(screen.getByText(/no analysis server set up/)).toBeOnTheScreen();
	});
});

test('Insights finds a trigger, and leads to its entries, a suspect and the rhythms', async () => {
	await finished(restoreRows(garlicDiary(40)));
	await launch('/insights');
	await tap(/^Bloating followed garlic/);
	expect(screen.getByText(/latest first/)).toBeOnTheScreen();
	await tap('Back');
	await tap('Check a suspect');
	await type('Suspect', 'garlic');
	expect(screen.getByText('Linked')).toBeOnTheScreen();
	await tap('Back');
	await tap('When it happens');
	expect(screen.getByText('Day of the week')).toBeOnTheScreen();
});
