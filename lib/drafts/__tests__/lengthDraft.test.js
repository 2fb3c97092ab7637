import * as fc from 'fast-check';
import { MINUTE } from '@/constants/time';
import { at, edited, iso, save, setNow } from '@/testing/drafts';
import { fieldsAt, stored } from '@/testing/entries';
import { setZone } from '@/testing/zone';
import { clockOf } from '../../days';
import { episodesOf } from '../../diary/episodes';
import { changedAt, draftOf } from '../entryDraft';
import { typeDetail, typeName } from '../itemDraft';
import { draftEnd, withEnd, withoutStage, withStart } from '../lengthDraft';
import { momentAt } from '../momentDraft';

const on4th = (clock) => at(`2027-01-04T${clock}`);
const piece = (clock, intensity, durationMin, bodyArea) =>
	stored(fieldsAt(on4th(clock), 'symptom', { name: 'Migraine', intensity, durationMin, bodyArea }));
const start = (clock) => [(draft) => withStart(draft, momentAt(on4th(clock)))];
const end = (clock) => [(draft) => withEnd(draft, on4th(clock))];
const length = (text) => [typeDetail, 'durationMin', text];

const PIECES = {
	untimed: [['10:00', 8]],
	timed: [['10:00', 8, 60]],
	overnight: [['20:00', 8, 600]],
	spreading: [
		['10:00', 8, 60, 'Eye'],
		['11:00', 6, 60, 'Eye'],
		['12:00', 4, 60, 'Neck'],
	],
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
	['overnight', '18:00 8 for 720', [start('18:00')]],
	['overnight', '18:00 8 for 540', [length('9 h'), start('18:00')]],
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

test('a later rating with another body area keeps it, and it can be corrected', () => {
	const areas = (...steps) => saveAfter('spreading', steps).entries.map((entry) => entry.bodyArea);
	const lastArea = (bodyArea) => [({ stages }) => ({ stages: changedAt(stages, 2, { bodyArea }) })];
	expect(areas([typeDetail, 'bodyArea', 'Brow'])).toEqual(['Brow', 'Brow', 'Neck']);
	expect(areas(lastArea(' Jaw '))).toEqual(['Eye', 'Eye', 'Jaw']);
	expect(areas(lastArea(''))).toEqual(['Eye', 'Eye', null]);
});

test('a symptom that was ended on the spot grows when its start is corrected later', () => {
	const ended = { ...piece('10:00', 8, 240), updatedAt: iso(on4th('14:00:20')) };
	expect(save(edited(draftOf(ended), start('09:00')), ended).entries).toMatchObject([
		{ durationMin: 300 },
	]);
});

test('no piece is stored on a day that has not come, unless it is there already', () => {
	expect(saveAfter('untimed', [length('3 days')]).errors).toEqual({
		durationMin: expect.stringMatching(/end in the future/),
	});
	const pieces = saveAfter('untimed', [length('2 days')]).entries.map(stored);
	setNow('2027-01-04T12:00');
	expect(save({ ...draftOf(...pieces), note: 'Wine' }, pieces[0]).entries).toHaveLength(3);
});

test('any corrections to any episode, over a clock change, store the start and end on screen', () => {
	const first = at('2026-10-23T20:00');
	const minutes = (most) => fc.nat(most / 20).map((count) => count * 20);
	const instant = minutes(6000).map((offset) => first + (offset - 1500) * MINUTE);
	const anyPiece = fc
		.tuple(minutes(3000), fc.integer({ min: 7, max: 8 }), fc.option(minutes(1440)))
		.map(([offset, intensity, durationMin]) =>
			stored(
				fieldsAt(first + offset * MINUTE, 'symptom', { name: 'Flare', intensity, durationMin }),
			),
		);
	const removeLast = (draft) =>
		draft.stages.length > 1 && withoutStage(draft, draft.stages.length - 1);
	const anyStep = fc.oneof(
		instant.map((time) => [withStart, momentAt(time)]),
		instant.map((time) => [withEnd, time]),
		fc.constantFrom(length(''), length('0'), length('90'), length('61 h'), [removeLast]),
	);
	const anyPieces = fc.array(anyPiece, { minLength: 1 });
	const property = fc.property(anyPieces, fc.array(anyStep, { maxLength: 3 }), (pieces, steps) => {
		const [{ entries: before }] = episodesOf(pieces);
		const draft = edited(draftOf(...before), ...steps);
		const { entries } = save(draft, before[0]);
		fc.pre(Boolean(entries));
		const shownEnd =
			draftEnd(draft) === null ? { isOpen: true } : { end: draftEnd(draft), isOpen: false };
		expect(episodesOf(entries)).toMatchObject([{ start: draft.when.instant, ...shownEnd }]);
		expect(entries.filter(({ durationMin }) => durationMin < 0 || durationMin > 1440)).toEqual([]);
	});
	fc.assert(property, { seed: 15, numRuns: 400 });
});
