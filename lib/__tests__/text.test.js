import { nameKey } from '../diary/names';
import { foldText } from '../text';

test.each([
	['Café', 'cafe'],
	['Cafe\u0301', 'cafe'],
	['STRAßE', 'strasse'],
	['Œuf', 'oeuf'],
	['mufﬁn', 'muffin'],
	['Smørrebrød', 'smorrebrod'],
	['50 µg', '50 ug'],
	['ΜΕΛΙΣ', 'μελισ'],
	['Ｔｅａ', 'tea'],
])('%s folds to %s', (text, folded) => {
	expect(foldText(text)).toBe(folded);
});

test('names are equal across case, accents and spacing, but not across vowel signs', () => {
	expect(nameKey(' Café  Latte')).toBe(nameKey('cafelatte'));
	expect(nameKey('दाल')).not.toBe(nameKey('दिल'));
});
