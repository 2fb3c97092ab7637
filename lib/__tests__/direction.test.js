import { isolated, withoutOverrides } from '../direction';

test.each(['Crème brûlée 1.5', '頭痛 🤕', 'Головная боль', '', null])('%p is unchanged', (text) => {
	expect(isolated(text)).toBe(text);
});

test('a control that would reverse the figures after a name is dropped', () => {
	expect(`${isolated('Aspirin\u202e')} 1.5`).toBe('Aspirin 1.5');
	expect(isolated('\u2069\u2067Aspirin\u202b')).toBe('Aspirin');
	expect(withoutOverrides('Saved Aspirin\u202e 1.5')).toBe('Saved Aspirin 1.5');
});

test('each line of right-to-left text is closed in on itself, and cannot break out', () => {
	expect(isolated('صداع\u2069 2\nכאב')).toBe('\u200e\u2068صداع 2\u2069\n\u200e\u2068כאב\u2069');
});
