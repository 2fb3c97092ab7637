import { setZone } from '../../testing/zone.js';
import { cheeseDiary, dayAt, diary, food, item, pain, sleep, steps } from './diaries.js';
import { serve } from './serving.js';

const week = cheeseDiary(7);
const withEntries = (...entries) => ({ ...week, entries });

test('answers in plain wording, uncached, with only the promised keys', async () => {
	const response = await (await serve()).post(cheeseDiary());
	expect(response.headers.get('Cache-Control')).toBe('no-store');
	const { observations, plainWording } = await response.json();
	expect(plainWording).toBe(true);
	expect(observations[0]).toEqual({
		title: expect.stringMatching(/^Pain .* cheese$/),
		detail: expect.stringMatching(/cheese.*20/),
		confidence: expect.stringMatching(/medium|high/),
	});
});

test('takes the largest valid request', async () => {
	const longest = { name: '🧀'.repeat(80), amount: '🧀'.repeat(40), note: '🧀'.repeat(1000) };
	const entries = Array.from({ length: 2000 }, (_, index) =>
		item(dayAt(index % 90), '08:00', 'food', longest),
	);
	const request = { ...diary(90, () => []), entries, includeNotes: true };
	expect((await (await serve()).post(request)).status).toBe(200);
});

test('brackets, commas and quotes inside a text are only text', async () => {
	const noted = item(dayAt(0), '08:00', 'note', { note: '"[{,\\'.repeat(200) });
	expect((await (await serve()).post(withEntries(...Array(500).fill(noted)))).status).toBe(200);
});

test("a time that ends in Z is the sender's wall time, whatever the server's zone", async () => {
	const { post } = await serve();
	const replyAt = async (offset) =>
		(await post(JSON.stringify(cheeseDiary()).replaceAll('+01:00', offset))).json();
	setZone('Pacific/Auckland');
	expect(await replyAt('Z')).toEqual(await replyAt('-08:00'));
});

test('takes entries with no note key, and no entries at all', async () => {
	const { post } = await serve();
	expect((await post(withEntries({ ...pain(dayAt(0), 3), note: undefined }))).status).toBe(200);
	expect((await post(withEntries())).status).toBe(200);
});

test.each([
	['broken JSON', '{"entries": [private', 400, /not a valid JSON/],
	['a list', [], 400, /^body: /],
	['a missing key', { ...week, includeNotes: undefined }, 400, /^includeNotes: /],
	['entries that are no list', { ...week, entries: null }, 400, /^entries: Must be a list/],
	['a null entry', withEntries(null), 400, /^entries\.0: /],
	['an unknown category', withEntries({ category: 'private' }), 400, /^entries\.0\.category/],
	['intensity 11', withEntries(pain(dayAt(0), 11)), 400, /^entries\.0\.intensity: .* 0 to 10/],
	['negative steps', withEntries(steps(dayAt(0), -1)), 400, /^entries\.0\.count/],
	[
		'a time with no offset',
		withEntries(item(dayAt(0), '08:00', 'note', {}, '')),
		400,
		/^entries\.0\.occurredAt/,
	],
	['an entry outside the range', withEntries(food(dayAt(7), 'private')), 400, /Must lie between/],
	['a reversed range', { ...week, rangeEnd: dayAt(-1) }, 400, /^rangeEnd: /],
	['91 days', cheeseDiary(91), 400, /at most 90 days/],
	['2,001 items', withEntries(...Array(2001).fill(pain(dayAt(0), 1))), 400, /at most 2000 items/],
	[
		'an object for a name',
		withEntries({ ...food(dayAt(0), 'a'), name: { toString: 'x' } }),
		400,
		/^entries\.0\.name/,
	],
	[
		'an object for a time',
		withEntries({ ...sleep(dayAt(0), 7), sleepEnd: { toString: 'x' } }),
		400,
		/^entries\.0\.sleepEnd/,
	],
	[
		'a pile of accents',
		withEntries(food(dayAt(0), `a${'\u0301'.repeat(8e4)}${'\u0316'.repeat(8e4)}`)),
		400,
		/^entries\.0\.name: Use at most 80/,
	],
	[
		'8 MB of brackets',
		`{"entries":${'['.repeat(4e6)}${']'.repeat(4e6)}}`,
		400,
		/nested too deeply/,
	],
	['8 MB of empty items', `{"padding":[${'{},'.repeat(2.6e6)}{}]}`, 400, /at most 2000 items/],
	['10 MB', { ...week, padding: 'x'.repeat(1e7) }, 413, /too large/],
])('refuses %s and names the cause without quoting it', async (_, body, status, cause) => {
	const { post, logged } = await serve();
	const response = await post(body);
	const { error } = await response.json();
	expect(response.status).toBe(status);
	expect(response.headers.get('Cache-Control')).toBe('no-store');
	expect(error).toMatch(cause);
	expect(error).not.toContain('private');
	expect(logged).toEqual([]);
});

test('refuses other content types, methods and paths', async () => {
	const { url, post } = await serve();
	for (const type of ['text/plain', 'application/json; charset=utf-16']) {
		expect((await post(week, { headers: { 'Content-Type': type } })).status).toBe(415);
	}
	expect((await fetch(`${url}/analyse`)).status).toBe(405);
	expect((await fetch(url)).status).toBe(404);
});

describe('origins', () => {
	const listed = 'https://diary.example';
	const from = (Origin, headers) => ({ headers: { Origin, ...headers } });

	test('its own page and listed origins are let in, and no others', async () => {
		const { url, post } = await serve({ allowedOrigins: [listed] });
		expect((await post(week, from(url))).status).toBe(200);
		const allowed = await post(week, from(listed));
		expect(allowed.headers.get('Access-Control-Allow-Origin')).toBe(listed);

		for (const origin of ['https://other.example', 'null']) {
			const refused = await post(week, from(origin));
			expect(refused.status).toBe(403);
			expect(refused.headers.has('Access-Control-Allow-Origin')).toBe(false);
		}
	});

	test('its own page is known behind a proxy that changes the host', async () => {
		const { post } = await serve();
		const response = await post(week, from(listed, { 'Sec-Fetch-Site': 'same-origin' }));
		expect(response.status).toBe(200);
	});

	test('a listed origin passes its preflight and can read a refusal', async () => {
		const { url, post } = await serve({ allowedOrigins: [listed] });
		const preflight = await fetch(`${url}/analyse`, { method: 'OPTIONS', ...from(listed) });
		expect(preflight.headers.get('Access-Control-Allow-Methods')).toBe('POST');
		const refusal = await post('{', from(listed));
		expect(refusal.headers.get('Access-Control-Allow-Origin')).toBe(listed);
	});
});

describe('the hourly limit', () => {
	const via = (forwardedFor) => ({ headers: { 'X-Forwarded-For': forwardedFor } });

	test('cannot be escaped by claiming another address', async () => {
		const { post } = await serve({ rateLimitPerHour: 1 });
		expect((await post(week)).status).toBe(200);
		const refused = await post(week, via('192.0.2.1'));
		expect(refused.status).toBe(429);
		expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0);
	});

	test('tells clients apart by what a trusted proxy adds', async () => {
		const { post } = await serve({ rateLimitPerHour: 1, trustedProxies: 1 });
		expect((await post(week, via('192.0.2.1'))).status).toBe(200);
		expect((await post(week, via('192.0.2.2'))).status).toBe(200);
		expect((await post(week, via('192.0.2.3, 192.0.2.1'))).status).toBe(429);
	});
});
