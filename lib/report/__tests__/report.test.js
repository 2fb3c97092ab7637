import { dayRange } from '@/lib/days';
import { findPatterns } from '@/lib/patterns/findPatterns';
import { fieldsAt, manualSteps, sleepFields } from '@/testing/entries';
import { doseAt, historyFrom, mealsOn, symptomAt } from '@/testing/history';
import { gutDiary, migraineDiary, rareDiary } from '@/testing/patientDiaries';
import { pageOf } from '../page/page';
import { paperFor } from '../page/paper';
import { lastWholeMonths } from '../ranges';
import { buildReport } from '../report';

const today = '2027-01-06';
const reportOf = (history, { keys = null, ...extras } = {}) =>
	buildReport(history, { ...lastWholeMonths(3, today), keys }, extras);
const rowsOf = ({ sections }, start) => sections.find(({ title }) => title.startsWith(start))?.rows;

test('nothing, only steps, or only older entries make no report', () => {
	const dailySteps = [manualSteps('2026-12-01', 7000)];
	const histories = [
		historyFrom([]),
		historyFrom([], { dailySteps }),
		historyFrom(mealsOn('2026-09-01', '2026-09-30')),
	];
	expect(histories.map((history) => reportOf(history))).toEqual([null, null, null]);
});

test('only sleeps make a page about sleep', () => {
	const report = reportOf(historyFrom([sleepFields('2026-12-01T23:00', '2026-12-02T06:30')]));
	expect(report.subject).toBe('No symptoms logged');
	expect(report.sections).toEqual([]);
	expect(report.headlines.at(-1)).toEqual({ figure: '7.5 h', label: 'usual sleep over 1 day' });

	expect(pageOf(report).body).not.toMatch(/NaN|undefined|null|false|Infinity|usual\slength/i);
});

test('a rarely kept diary says how little was logged, and an unlogged month has no count', () => {
	const report = reportOf(historyFrom(rareDiary({ today }).entries));
	expect(report.headlines[0]).toEqual({
		figure: '3 of 5',
		label: 'logged days had symptoms\n93 days not logged',
	});
	expect(rowsOf(report, 'Days with each as-needed')[0].slice(1, 5)).toEqual([null, 1, 2, 0]);
	expect(pageOf(report).body).toContain('>Oct</th>');
});

test('the usual length in the headlines is that of one symptom, which it names', () => {
	const history = historyFrom([
		...[1, 2, 3].map((date) => symptomAt(`2026-12-0${date}T08:00`, 2, null, 'Tiredness')),
		symptomAt('2026-12-01T08:30', null, 20, 'Aura'),
		symptomAt('2026-12-01T09:00', 7, 600),
		symptomAt('2026-12-03T09:00', 7, 840),
	]);
	expect(reportOf(history).headlines).toContainEqual({
		figure: '12 h',
		label: 'usual length of Migraine\n2 timed, longest 14 h',
	});
});

test('a preventive is listed with its doses and changes, and compared around each', () => {
	const report = reportOf(historyFrom(migraineDiary({ today }).entries), {
		comparedDay: '2027-01-01',
	});
	expect(rowsOf(report, 'Daily')[0]).toEqual([
		['Topiramate', '25 mg twice a day'],
		expect.stringMatching(/^\d+ of \d+ logged days$/),
		'Started 25 mg on 23 Oct 2026\nChanged to 25 mg twice a day on 20 Nov 2026',
	]);
	expect(rowsOf(report, 'Before').map((row) => row[1])).toEqual([
		[expect.any(String), expect.stringMatching(/of \d+ logged days$/)],
		[expect.any(String), expect.stringMatching(/of \d+ logged days$/)],
		expect.stringMatching(/^Too early/),
	]);
	expect(pageOf(report).body).toMatch(/Self-recorded.*not a diagnosis.*change by themselves/s);
});

test('patterns are those of medium or high confidence, for the chosen symptoms', () => {
	const diary = gutDiary({ today });
	const history = historyFrom(diary.entries);
	const [onion] = findPatterns(diary).findings;
	const findings = [onion, { ...onion, factor: 'toast', confidence: 'low' }];
	expect(rowsOf(reportOf(history, { findings }), 'Patterns')).toEqual([
		[expect.anything(), expect.stringMatching(/^Bloating .*onion \d+ of \d+/)],
	]);
	expect(rowsOf(reportOf(history, { findings, keys: ['cramps'] }), 'Patterns')).toBeUndefined();
});

test('symptoms that shared days are given with both denominators', () => {
	const on = (name, dates) =>
		dates.map((date) => symptomAt(`2026-12-0${date}T09:00`, 5, null, name));
	const history = historyFrom([
		...on('Migraine', [1, 2, 3, 4]),
		...on('Nausea', [3, 4, 5]),
		...on('Rash', [1]),
	]);
	expect(rowsOf(reportOf(history), 'Symptoms that')).toEqual([
		['Migraine and Nausea', '2 of 4 days with Migraine; 2 of 3 days with Nausea'],
	]);
});

test('a period is marked on its first day only', () => {
	const names = {
		'10-01': 'Period',
		'10-02': 'period',
		'10-18': 'Period pain',
		'10-29': 'Period started',
		'11-20': 'Period ended',
	};
	const entries = Object.entries(names).map(([date, name]) =>
		fieldsAt(`2026-${date}T08:00`, 'activity', { name }),
	);
	const days = reportOf(historyFrom(entries)).months.flatMap((month) => month.days);
	expect(days.filter((day) => day.startsPeriod).map(({ day }) => day)).toEqual([
		'2026-10-01',
		'2026-10-29',
	]);
});

test('notes stay out unless ticked, and a symptom that was not chosen leaves no trace', () => {
	const history = historyFrom([
		{ ...symptomAt('2026-12-01T09:00', 5), note: 'After the argument' },
		{ ...symptomAt('2026-12-01T09:00', 5, null, 'Itching'), note: 'Embarrassing' },
	]);
	const printed = (extras) => pageOf(reportOf(history, { hasEpisodes: true, ...extras })).body;
	expect(printed()).not.toMatch(/argument|Embarrassing/);
	expect(printed({ hasNotes: true, keys: ['migraine'] })).toContain('After the argument');
	expect(printed({ hasNotes: true, keys: ['migraine'] })).not.toMatch(/Itching|Embarrassing/);
});

test('whatever was typed stays text, keeps its direction to itself and loads nothing', () => {
	const typed = '<img src="x">&\u202e';
	const history = historyFrom([
		{ ...symptomAt('2026-12-01T09:00', 5, 60, typed), bodyArea: typed, note: `</style>${typed}` },
		symptomAt('2026-12-01T09:00', 5, 60, 'صداع'),
		doseAt('2026-12-01T09:00', typed, typed),
	]);
	const { body } = pageOf(reportOf(history, { hasEpisodes: true, hasNotes: true }));
	expect(body).toContain('&lt;img src=&quot;x&quot;&gt;&amp;');
	expect(body).not.toMatch(/<(img|link|script)|url\(|@import|\u202e|[^\u2068]صداع/);
	expect(body.match(/<\/style>/g)).toHaveLength(1);
});

test('a day that could not be read is owned up to', () => {
	const history = historyFrom(mealsOn('2026-12-01', '2026-12-02'), { damagedDays: ['2026-12-03'] });
	expect(reportOf(history).caveat).toMatch(/1 day could not be read/);
});

test('paper is Letter in the regions that use it, and A4 anywhere else', () => {
	expect(['US', 'MX', 'GB', null].map((region) => paperFor(region).name)).toEqual([
		'letter',
		'letter',
		'A4',
		'A4',
	]);
});

test("a preventive's start is compared, after its own rises and through another's taper", () => {
	const course = (name, from, to, amountOn) =>
		dayRange(from, to).map((day, index) => doseAt(`${day}T08:00`, name, `${amountOn(index)} mg`));
	const history = historyFrom([
		...mealsOn('2026-06-01', today),
		...course(
			'Topiramate',
			'2026-08-20',
			today,
			(day) => 25 * Math.min(4, Math.ceil((day + 1) / 7)),
		),
		...course('Prednisone', '2026-12-30', '2027-01-05', (day) => 70 - 10 * day),
	]);
	const labels = rowsOf(reportOf(history), 'Before and after').map(([label]) => label.join(': '));
	expect(labels).toHaveLength(6);
	expect(labels.slice(0, 4)).toEqual([
		'Topiramate: Started 25 mg on 20 Aug 2026',
		'Topiramate: Changed to 75 mg on 3 Sep 2026',
		'Topiramate: Changed to 100 mg on 10 Sep 2026',
		'Prednisone: Started 70 mg on 30 Dec 2026',
	]);
});
