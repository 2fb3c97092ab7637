import { typedDecimal, typedDuration } from '../typed';
import { formatMinutes } from '../words';

test.each([
	[90, ['90', '٩٠', '90 min', '1h30', '1 H 30', '1:30', '1:30 h', '01:30:00', '1,5 h', '1½ hours']],
	[120, ['2 hours', '2h', '2 hrs.', 'about 2 hours', '~2h', '2\u00a0h']],
	[135, ['2 hours and 15 minutes', '2 hours, 15 mins', '2h15m']],
	[30, ['half an hour', '.5h', '0:30']],
	[1440, ['1,440', '1 440 min', 'a day']],
	[1565, ['1d 02h 05m']],
	[2280, ['38 h', '38:00']],
	[0, ['0']],
	[null, ['', ' ']],
])('%p minutes are read from %j', (minutes, texts) => {
	expect(texts.map(typedDuration)).toEqual(texts.map(() => minutes));
});

test.each(['1.5', '1:75', '2-3 h', '30 min 1 h', '2 months', '5 steps', 'h', '~', '1e3', '-1 h'])(
	'the duration "%s" is not guessed at',
	(text) => expect(typedDuration(text)).toBe(text),
);

test('every length that the app writes reads back', () => {
	const lengths = Array.from({ length: 5000 }, (_, minutes) => minutes);
	expect(lengths.map(formatMinutes).map(typedDuration)).toEqual(lengths);
});

test('a decimal takes a point or a comma', () => {
	expect(['7.5', ' 7,5', '٧٫٥', '-2', '', '7.5.1'].map(typedDecimal)).toEqual([
		7.5,
		7.5,
		7.5,
		-2,
		null,
		'7.5.1',
	]);
});
