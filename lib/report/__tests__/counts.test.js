import { NO_SYMPTOMS } from '@/lib/diary/symptoms';
import { doseAt, historyFrom, mealsOn, symptomAt } from '@/testing/history';
import { countDays } from '../counts';
import { lastMonths, lastWholeMonths, wholeMonth } from '../ranges';
import { monthSentence, ofLoggedDays, partMonthText } from '../wording';

const countMonth = (history, month) => countDays(history, { ...wholeMonth(month), keys: null });

test('an attack counts on each day that it reaches, and as one episode where it began', () => {
	const history = historyFrom([symptomAt('2026-01-31T20:00', 8, 34 * 60)]);
	expect(['2026-01', '2026-02'].map((month) => monthSentence(countMonth(history, month)))).toEqual([
		'January 2026: 1 day logged, 1 symptom day, 1 episode, 0 days with as-needed medicine, lasted 34 h, worst 8/10',
		'February 2026: 2 days logged, 2 symptom days, 0 episodes, 0 days with as-needed medicine',
	]);
});

test('two as-needed medicines and three doses on one day are one medicine day', () => {
	const history = historyFrom([
		doseAt('2026-03-04T08:00', 'Ibuprofen'),
		doseAt('2026-03-04T09:00', 'Sumatriptan'),
		doseAt('2026-03-04T16:00', 'Ibuprofen'),
	]);
	expect(countMonth(history, '2026-03').medicineDays).toBe(1);
});

test('an unlogged day is never counted as fine', () => {
	const history = historyFrom([
		...mealsOn('2026-03-01', '2026-03-20'),
		...[1, 2, 3, 4, 5].map((date) => symptomAt(`2026-03-0${date}T09:00`, 5)),
	]);
	const { symptomDays, loggedDays, daysMarked } = countMonth(history, '2026-03');
	expect(ofLoggedDays(symptomDays, loggedDays)).toBe('5 of 20 logged days');
	expect(daysMarked.fine).toBe(15);
});

test('a rating of 0 and "No symptoms" are fine days, and an unrated symptom is not', () => {
	const history = historyFrom([
		symptomAt('2026-03-01T09:00', 0),
		symptomAt('2026-03-02T09:00', 0, null, NO_SYMPTOMS),
		symptomAt('2026-03-03T08:00', 0, null, NO_SYMPTOMS),
		symptomAt('2026-03-03T09:00', null),
	]);
	const { days, episodes } = countMonth(history, '2026-03');
	expect(days.map(({ mark }) => mark)).toEqual(['fine', 'fine', 'unrated']);
	expect(episodes).toHaveLength(1);
	expect(history.symptoms).toEqual([{ key: 'migraine', name: 'Migraine', dayCount: 1 }]);
});

test('the usual length is the median of the episodes whose end was logged', () => {
	const history = historyFrom([
		...[30, 60, 1200, null].map((minutes, index) =>
			symptomAt(`2026-03-0${index + 1}T01:00`, 5, minutes),
		),
		symptomAt('2026-03-09T09:00', 7, 10),
		symptomAt('2026-03-09T09:10', 4),
	]);
	expect(countMonth(history, '2026-03')).toMatchObject({ usualMinutes: 60 });
});

test('a month says so when only part of it is counted', () => {
	expect(partMonthText(wholeMonth('2028-02'))).toBeNull();
	expect(partMonthText({ from: '2028-02-01', to: '2028-02-28' })).toBe('partial month, 1–28 Feb');
	expect(partMonthText({ from: '2026-03-31', to: '2026-03-31' })).toBe('partial month, 31 Mar');
});

test.each([
	['2027-01-06', '2026-10-07', '2026-10-01'],
	['2027-01-31', '2026-11-01', '2026-11-01'],
	['2027-05-30', '2027-03-01', '2027-03-01'],
])('three months up to %s start on %s, or on %s when whole', (today, exact, whole) => {
	expect([lastMonths(3, today).from, lastWholeMonths(3, today).from]).toEqual([exact, whole]);
});
