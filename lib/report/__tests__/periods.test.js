import { periodStarts } from '../periods';

const isStart = (name) =>
	periodStarts({ days: [{ day: '2027-01-05', entries: [{ name }] }] }).size > 0;

test('a period is known by its name, in many languages, but not as part of something else', () => {
	const starts = [
		'First day of my period',
		'Period (heavy) 🩸',
		'Period day 1',
		'Beginn Periode',
		'Début des règles',
		'Menstruación',
		'Начались месячные',
		'生理',
	];
	const others = [
		'Period cramps',
		'No period',
		'Rest period',
		'Fin des règles',
		'Menstrual',
		'Light',
	];
	expect([...starts, ...others].filter(isStart)).toEqual(starts);
});
