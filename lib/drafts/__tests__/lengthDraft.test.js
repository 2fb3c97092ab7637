import { at, edited, save, setNow } from '@/testing/drafts';
import { fieldsAt, stored } from '@/testing/entries';
import { setZone } from '@/testing/zone';
import { clockOf } from '../../days';
import { draftOf } from '../entryDraft';
import { withEnd, withoutStage, withStart } from '../lengthDraft';
import { momentAt } from '../momentDraft';
import { typeDetail, typeName } from '../itemDraft';

const on4th = (clock) => at(`2027-01-04T${clock}`);
const piece = (clock, intensity, durationMin) =>
	stored(fieldsAt(on4th(clock), 'symptom', { name: 'Migraine', intensity, durationMin }));
const start = (clock) => [(draft) => withStart(draft, momentAt(on4th(clock)))];
const end = (clock) => [(draft) => withEnd(draft, on4th(clock))];
const length = (text) => [typeDetail, 'durationMin', text];

const PIECES = {
	untimed: [['10:00', 8]],
	timed: [['10:00', 8, 60]],
	rerated: [
		['10:00', 8, 120],
		['12:00', 4, 60],
	],
	open: [
		['10:00', 8, 120],
		['12:00', 4],
	],
	overlapping: [
		['10:00', 8, 240],
		['11:00', 4],
	],
	doubled: [
		['10:00', 8],
		['10:00', 4],
	],
};

function saveAfter(kind, steps) {
	const pieces = PIECES[kind].map((values) => piece(...values));
	return save(edited(draftOf(...pieces), ...steps), pieces[0]);
}

beforeEach(() => {
	setZone('Europe/Berlin');
	setNow('2027-01-06T10:00');
});

test.each([
	['untimed', '09:00 8 for 180', [end('12:00'), start('09:00')]],
	['untimed', '10:00 8 for 840, 00:00 8 for 1440', [length('38 h')]],
	['timed', '09:00 8 for 60', [start('09:00')]],
	['rerated', '10:00 8 for 120, 12:00 4 for 60', []],
	['rerated', '09:00 8 for 180, 12:00 4 for 60', [start('09:00')]],
	['rerated', '10:00 8 for 120, 12:00 4 for 180', [end('15:00')]],
	['rerated', '10:00 8 for 90', [length('1h30')]],
	['rerated', '10:00 8 for 120, 12:00 4 for null', [length('')]],
	['rerated', '10:00 8 for 180', [[withoutStage, 1]]],
	['open', '09:00 8 for 180, 12:00 4 for null', [start('09:00')]],
	['open', '10:00 8 for 120, 12:00 4 for 30', [end('12:30')]],
	['open', '10:00 8 for null', [[withoutStage, 1]]],
	['overlapping', '10:00 8 for 240, 11:00 4 for null', []],
	['overlapping', '10:00 8 for 300, 11:00 4 for null', [end('15:00')]],
	['doubled', '09:00 8 for null, 09:00 4 for null', [start('09:00')]],
])('edit %#: an episode that was %s is stored as %s', (kind, expected, steps) => {
	const texts = saveAfter(kind, steps).entries.map(
		({ occurredAt, intensity, durationMin }) =>
			`${clockOf(occurredAt)} ${intensity} for ${durationMin}`,
	);
	expect(texts.join(', ')).toBe(expected);
});

test('a new name or body area reaches every piece', () => {
	const { entries } = saveAfter('rerated', [
		[typeName, 'Cluster'],
		[typeDetail, 'bodyArea', 'Eye'],
	]);
	expect(entries).toMatchObject(Array(2).fill({ name: 'Cluster', bodyArea: 'Eye' }));
});

test('times out of order are refused beside their field', () => {
	expect(saveAfter('timed', [end('09:00')]).errors).toEqual({
		durationMin: "The end can't be before the start",
	});
	expect(saveAfter('rerated', [start('12:30')]).errors).toEqual({
		occurredAt: "The start can't be after a later rating",
	});
});
