import * as fc from 'fast-check';
import Papa from 'papaparse';
import { historyOf, historyRange } from '@/lib/report/history';
import { buildReport } from '@/lib/report/report';
import { fieldsAt, manualSteps, sleepFields, stored } from '@/testing/entries';
import { symptomAt } from '@/testing/history';
import { emptyStore, restoreRows } from '@/testing/storedDiary';
import { setZone } from '@/testing/zone';
import { buildCsv } from '../csvExport';
import { readFacts } from '../history';

// These months hold a change of the clocks, but no repeated hour, which a CSV cannot tell apart.
const RANGE = { from: '2026-01-01', to: '2026-04-30' };
const ZONES = ['Europe/Berlin', 'America/New_York', 'Asia/Kathmandu', 'Pacific/Kiritimati'];
const START = Date.parse('2026-01-28T00:00Z');
const HALF_HOUR = 1_800_000;
const KINDS = { ibuprofen: 'asNeeded', sumatriptan: 'asNeeded', magnesium: 'daily' };

/** Each month's figures from the CSV alone, by ticking off half hours. It shares no code with the app. */
function countFromCsv(text, onlySymptom) {
	const rows = Papa.parse(text.slice(1), { header: true }).data.filter(
		(row) => row.category !== 'steps',
	);
	const dateOf = (tick) => new Date(tick * HALF_HOUR).toLocaleDateString('sv');
	const months = {};
	const monthOf = (date) =>
		(months[date.slice(0, 7)] ??= {
			logged: new Set(),
			ill: new Set(),
			dosed: new Set(),
			episodes: [],
		});
	const underWay = new Map();

	for (const { date, time, category, intensity, duration_min: minutes, ...row } of rows) {
		const name = row.name.toLowerCase();
		monthOf(date).logged.add(date);
		if (KINDS[name] === 'asNeeded') monthOf(date).dosed.add(date);
		if (category !== 'symptom' || name === 'no symptoms') continue;

		const isCounted = !onlySymptom || name === onlySymptom;
		const first = new Date(`${date}T${time}`) / HALF_HOUR;
		const last = first + minutes / 30;
		const episode = underWay.get(name + first) ?? { first, last, ratings: [] };
		if (isCounted && !underWay.has(name + first)) monthOf(date).episodes.push(episode);
		episode.last = Math.max(episode.last, last);
		episode.hasEnd = minutes !== '' || first < episode.last;
		if (intensity !== '') episode.ratings.push(Number(intensity));
		for (let tick = first; tick <= last; tick++) {
			underWay.set(name + tick, episode);
			if (tick > first && tick + 2 > last) continue;
			const reached = dateOf(tick);
			monthOf(reached).logged.add(reached);
			if (isCounted && intensity !== '0') monthOf(reached).ill.add(reached);
		}
	}

	return Object.entries(months).map(([month, { logged, ill, dosed, episodes }]) => {
		const felt = episodes.filter(({ ratings }) => Math.max(...ratings) !== 0);
		const ratings = felt.flatMap((episode) => episode.ratings);
		const lengths = felt
			.filter(({ hasEnd }) => hasEnd)
			.map(({ first, last }) => (last - first) * 30)
			.sort((a, b) => a - b);
		const middle = (lengths.length - 1) / 2;
		return {
			month,
			loggedDays: logged.size,
			symptomDays: ill.size,
			medicineDays: dosed.size,
			episodes: felt.length,
			usualMinutes: lengths.length
				? (lengths[Math.floor(middle)] + lengths[Math.ceil(middle)]) / 2
				: null,
			worstIntensity: ratings.length ? Math.max(...ratings) : null,
		};
	});
}

// Half of the entries crowd round the end of January, so that they overlap and cross into February.
const anyTime = fc
	.oneof(fc.integer({ min: 2 * 48, max: 6 * 48 }), fc.integer({ min: 0, max: 66 * 48 }))
	.map((tick) => START + tick * HALF_HOUR);
const entryOf = (category, fields) =>
	fc.tuple(anyTime, fc.record(fields)).map(([time, values]) => fieldsAt(time, category, values));
const anySymptom = entryOf('symptom', {
	name: fc.constantFrom('Migraine', 'migraine', 'Nausea'),
	intensity: fc.option(fc.nat(10)),
	durationMin: fc.option(fc.constantFrom(0, 30, 60, 90, 240, 600, 1410, 1440)),
});
const anyEntry = fc.oneof(
	{ arbitrary: anySymptom, weight: 4 },
	entryOf('symptom', { name: fc.constant('No symptoms'), intensity: fc.constant(0) }),
	entryOf('medication', { name: fc.constantFrom('Ibuprofen', 'Sumatriptan', 'Magnesium') }),
	entryOf('food', { name: fc.constant('Toast') }),
	anyTime.map((time) => sleepFields(time - 14 * HALF_HOUR, time)),
);

async function expectAgreement(fieldSets, zone, symptom) {
	await emptyStore();
	setZone(zone);
	await restoreRows({
		entries: fieldSets.map(stored),
		dailySteps: [manualSteps('2026-02-14', 900)],
	});
	const categories = ['symptom', 'medication', 'food', 'sleep', 'steps'];
	const { file } = await buildCsv({ categories }, () => {});

	const history = historyOf(await readFacts(historyRange(RANGE.from, RANGE.to), () => {}), KINDS);
	const { months } = buildReport(history, { ...RANGE, keys: symptom && [symptom] }, {});
	const counted = months
		.filter(({ loggedDays }) => loggedDays > 0)
		.map((counts) => ({
			...counts,
			month: counts.from.slice(0, 7),
			episodes: counts.episodes.length,
		}));
	expect(counted).toMatchObject(countFromCsv(file.text, symptom));
}

test("each month's figures agree with an independent count from the CSV", () =>
	fc.assert(
		fc.asyncProperty(
			fc.array(anyEntry, { minLength: 1, maxLength: 90, size: 'max' }),
			fc.constantFrom(...ZONES),
			fc.constantFrom(null, 'migraine'),
			expectAgreement,
		),
		{ seed: 31, numRuns: 60 },
	));

test('a diary that began before what was read is not said to begin at its next entry', async () => {
	const firstDayReported = async (times) => {
		await emptyStore();
		await restoreRows({ entries: times.map((time) => stored(symptomAt(time, 5))) });
		const history = historyOf(await readFacts(historyRange(RANGE.from, RANGE.to), () => {}));
		return buildReport(history, { ...RANGE, keys: null }, {}).from;
	};
	expect(await firstDayReported(['2026-03-10T09:00'])).toBe('2026-03-10');
	expect(await firstDayReported(['2020-05-01T09:00', '2026-03-10T09:00'])).toBe(RANGE.from);
});
