import * as fc from 'fast-check';
import { isDay, toIso, utcDayOf, wholeMinute } from '../days';

test('an instant is written as Date writes it', () => {
	const dates = fc.date({ min: new Date('1900'), max: new Date('9999'), noInvalidDate: true });
	fc.assert(
		fc.property(dates, fc.boolean(), (date, isRounded) => {
			const time = isRounded ? wholeMinute(date) : date.getTime();
			const text = new Date(time).toISOString();
			expect([toIso(time), toIso(text), utcDayOf(time)]).toEqual([text, text, text.slice(0, 10)]);
		}),
		{ seed: 1, numRuns: 500 },
	);
});

test('only a date that exists is a day', () => {
	const texts = ['2024-02-29', '2026-02-29', '2026-04-31', '2026-13-01', '2026-00-10', '2026-1-1'];
	expect(texts.filter(isDay)).toEqual(['2024-02-29']);
});
