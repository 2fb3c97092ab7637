import { setNow } from '@/testing/drafts';
import { stepsDraftSchema } from '../stepsDraft';

const read = (count, date = '2027-01-06') => stepsDraftSchema(Date.now).safeParse({ date, count });

beforeEach(() => setNow('2027-01-06T10:00'));

test.each(['7000', ' 7,000 ', '7 000', '7.000', '7\u202f000', "7'000", '٧٠٠٠', '７０００'])(
	'%j is 7000 steps',
	(typed) => expect(read(typed).data.count).toBe(7000),
);

test.each([
	['0', 0],
	['200,000', 200_000],
])('%j is within the limits', (typed, count) => expect(read(typed).data.count).toBe(count));

test.each([
	['7.5', /whole number/],
	['7,50', /whole number/],
	['0.500', /whole number/],
	['7k', /whole number/],
	['', /whole number/],
	['-1', /0 to 200,000/],
	['200001', /0 to 200,000/],
])('%j is refused with the reason', (typed, reason) => {
	expect(read(typed).error.issues[0].message).toMatch(reason);
});

test('tomorrow is refused', () => {
	expect(read('1', '2027-01-07').error.issues).toMatchObject([{ path: ['date'] }]);
});
