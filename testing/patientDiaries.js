// Seeded, invented diaries of the kinds that are taken to a doctor. Each ends before `today`.
import { MINUTE } from '../constants/time.js';
import { atClock, shiftDay, toIso } from '../lib/days.js';
import { entryFields } from '../lib/diary/entries.js';
import { piecesOf } from '../lib/diary/pieces.js';
import { NO_SYMPTOMS } from '../lib/diary/symptoms.js';
import { chanceFrom } from './chance.js';
import { stored } from './entries.js';

/** Calls `live` for each day, with the means to log on it. Times are hours after its midnight. */
function diaryOf({ today, seed = 1 }, dayCount, live) {
	const chance = chanceFrom(seed);
	const whole = (low, high) => Math.floor(chance.between(low, high + 1));
	const entries = [];
	for (let daysAgo = dayCount; daysAgo > 0; daysAgo--) {
		const at = (hour) =>
			atClock(shiftDay(today, -daysAgo), '00:00') + Math.round(hour * 60) * MINUTE;
		function log(hour, category, name, values) {
			const fields = entryFields({ category, name, occurredAt: at(hour), ...values });
			entries.push(...piecesOf(fields).map(stored));
		}
		const sleep = (hours) =>
			log(7, 'sleep', null, {
				sleepStart: toIso(at(7 - hours)),
				sleepEnd: toIso(at(7)),
				sleepQuality: whole(2, 4),
			});
		live({ ...chance, whole, daysAgo, log, sleep });
	}
	return {
		entries: entries.filter(({ occurredAt }) => occurredAt < toIso(atClock(today, '06:00'))),
	};
}

/** Two years of migraine, which eases after a preventive is started 75 days ago and then doubled. */
export const migraineDiary = (options) =>
	diaryOf(options, 730, ({ happens, between, whole, daysAgo, log, sleep }) => {
		const isChangeDay = daysAgo === 75 || daysAgo === 47;
		if (daysAgo % 28 === 9) log(8, 'activity', 'Period started');
		if (!isChangeDay && happens(0.1)) return;
		sleep(between(5.5, 8.5));
		const doses = [daysAgo <= 75 && 21, daysAgo <= 47 && 8].filter(Boolean);
		for (const hour of doses) {
			if (isChangeDay || happens(0.93)) log(hour, 'medication', 'Topiramate', { amount: '25 mg' });
		}
		if (happens(0.9)) log(8, 'medication', 'Magnesium', { amount: '400 mg' });
		if (!happens(daysAgo % 28 === 10 ? 0.8 : daysAgo > 65 ? 0.2 : 0.07)) return;

		const [hour, helps] = [between(6, 21), happens(0.7)];
		const durationMin = helps ? whole(6, 15) * 15 : whole(8, 34) * 60;
		log(hour, 'symptom', 'Migraine', {
			intensity: helps ? whole(4, 7) : whole(7, 9),
			bodyArea: 'Left temple',
			durationMin: happens(0.85) ? durationMin : null,
		});
		if (happens(0.5)) log(hour + 0.5, 'symptom', 'Nausea', { intensity: whole(2, 5) });
		if (happens(0.8)) log(hour + 0.25, 'medication', 'Sumatriptan', { amount: '50 mg' });
		if (happens(0.35)) log(hour + 1, 'medication', 'Ibuprofen', { amount: '400 mg' });
	});

/** Five months of bloating, cramps and diarrhoea, where onion brings the bloating. */
export const gutDiary = (options) =>
	diaryOf(options, 150, ({ happens, between, whole, daysAgo, log, sleep }) => {
		if (happens(0.06)) return;
		const hasOnion = happens(0.35);
		if (happens(0.6)) sleep(between(6, 8.5));
		log(8, 'food', ['Porridge', 'Toast', 'Eggs'][whole(0, 2)]);
		log(13, 'food', ['Soup', 'Salad', 'Rice'][whole(0, 2)] + (hasOnion ? ' with onion' : ''));
		log(19, 'food', ['Pasta', 'Fish', 'Chicken'][whole(0, 2)]);
		if (daysAgo < 110 && daysAgo > 40) {
			for (const hour of [7.5, 12.5, 18.5])
				log(hour, 'medication', 'Mebeverine', { amount: '135 mg' });
		}
		if (daysAgo < 10) log(8, 'medication', 'Peppermint oil', { amount: '1 capsule' });
		const isBloated = happens(hasOnion ? 0.85 : 0.12);
		if (isBloated) {
			log(between(14, 17), 'symptom', 'Bloating', {
				intensity: whole(2, 7),
				durationMin: whole(2, 8) * 30,
			});
		}
		if (happens(isBloated ? 0.5 : 0.05)) {
			log(between(15, 20), 'symptom', 'Cramps', {
				intensity: whole(3, 8),
				durationMin: whole(1, 6) * 15,
			});
		}
		if (happens(0.14)) {
			log(9, 'symptom', 'Diarrhoea');
			if (happens(0.6)) log(9.2, 'medication', 'Loperamide', { amount: '2 mg' });
		}
	});

/** A year in which back pain is logged now and then, and little else. */
export const rareDiary = (options) =>
	diaryOf(options, 365, ({ happens, whole, log }) => {
		if (happens(0.07)) {
			log(18, 'symptom', 'Back pain', { intensity: whole(3, 8) });
			if (happens(0.5)) log(18, 'medication', 'Naproxen');
		} else if (happens(0.03)) log(20, 'symptom', NO_SYMPTOMS, { intensity: 0 });
	});

/** More than most people have to tell: nine symptoms, and a dozen medicines that keep changing. */
export const crowdedDiary = (options) =>
	diaryOf(options, 130, ({ happens, whole, daysAgo, log, sleep }) => {
		sleep(7);
		for (let index = 0; index < 8; index++) {
			const amount = daysAgo > 20 + index * 5 ? '12.5 mg' : '25 mg';
			if (daysAgo < 70 + index * 5) log(8, 'medication', `Daily medicine ${index}`, { amount });
		}
		for (let index = 0; index < 9; index++) {
			const hasTrigger = happens(0.2);
			if (hasTrigger) log(9, 'activity', `Activity ${'ABCDEFGHI'[index]}`);
			if (!happens(hasTrigger ? 0.9 : 0.05)) continue;
			log(11, 'symptom', `Symptom ${index}`, {
				intensity: whole(1, 9),
				durationMin: whole(1, 9) * 45,
			});
			if (index < 4) log(11.5, 'medication', `Painkiller ${index}`, { amount: '2 tablets' });
		}
	});
