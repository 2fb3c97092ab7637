import { dayRange } from '../../days';
import { filesToKeep, isDailyBackupDue, isOfferDue, lastAnsweredAt } from '../backupSchedule';

const NOW = Date.parse('2027-01-31T12:00Z');
const THIRTY_DAYS_AGO = '2027-01-01T12:00:00.000Z';
const A_MINUTE_LATER = '2027-01-01T12:01:00.000Z';

test.each([
	[199, A_MINUTE_LATER, null, false],
	[200, A_MINUTE_LATER, null, true],
	[1, THIRTY_DAYS_AGO, null, true],
	[1, THIRTY_DAYS_AGO, A_MINUTE_LATER, false],
	[1, A_MINUTE_LATER, THIRTY_DAYS_AGO, true],
	[0, THIRTY_DAYS_AGO, THIRTY_DAYS_AGO, false],
])(
	'%i entries from %s, last answered at %s: offer %s',
	(count, firstSavedAt, answeredAt, isDue) => {
		expect(isOfferDue({ count, firstSavedAt }, answeredAt, NOW)).toBe(isDue);
	},
);

test.each([
	[null, null, null],
	[THIRTY_DAYS_AGO, null, THIRTY_DAYS_AGO],
	[THIRTY_DAYS_AGO, A_MINUTE_LATER, A_MINUTE_LATER],
	[A_MINUTE_LATER, THIRTY_DAYS_AGO, A_MINUTE_LATER],
	['2031-01-01T12:00:00.000Z', THIRTY_DAYS_AGO, THIRTY_DAYS_AGO],
])(
	'after a backup at %s and putting off at %s, counting starts at %s',
	(lastBackupAt, backupPutOffAt, start) => {
		expect(lastAnsweredAt({ lastBackupAt, backupPutOffAt }, '2027-01-31')).toBe(start);
	},
);

test.each([
	[null, false],
	[{ files: [{ day: '2027-01-30' }], failedOn: null }, true],
	[{ files: [{ day: '2027-01-31' }], failedOn: null }, false],
	[{ files: [{ day: '2099-01-01' }], failedOn: null }, true],
	[{ files: [], failedOn: '2027-01-30' }, true],
	[{ files: [], failedOn: '2027-01-31' }, false],
])('on 31 January a daily backup with %j is due: %s', (dailyBackup, isDue) => {
	expect(isDailyBackupDue(dailyBackup, '2027-01-31')).toBe(isDue);
});

test('thinning each day leaves the last seven and the last of each month', () => {
	const files = dayRange('2026-11-20', '2027-02-03').reduce(
		(kept, day) => filesToKeep([...kept, { day }]),
		[],
	);
	expect(files.map(({ day }) => day)).toEqual([
		'2026-11-30',
		'2026-12-31',
		...dayRange('2027-01-28', '2027-02-03'),
	]);
});
