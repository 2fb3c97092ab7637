import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { serve } from './serving.js';

const HASH = '0123456789abcdef'.repeat(2);
const BUNDLE = `_expo/static/js/web/entry-${HASH}.js`;
const FONT = `assets/node_modules/@expo-google-fonts/inter/Inter_400Regular.${HASH}.ttf`;
const PAGE = '<title>Diary</title>';

let webRoot;

beforeAll(() => {
	// Installed packages often live under a hidden folder, which Express refuses by default.
	webRoot = mkdtempSync(join(tmpdir(), '.web-'));
	const files = { 'index.html': PAGE, [BUNDLE]: ';'.repeat(5000), [FONT]: 'f'.repeat(5000) };
	for (const [name, text] of Object.entries(files)) {
		mkdirSync(dirname(join(webRoot, name)), { recursive: true });
		writeFileSync(join(webRoot, name), text);
		if (text !== PAGE) writeFileSync(join(webRoot, `${name}.gz`), gzipSync(text));
	}
});

afterAll(() => rmSync(webRoot, { recursive: true }));

const get = async (path) => fetch(`${(await serve({ webRoot })).url}/${path}`);

test.each(['', 'settings/export', 'entry?category=food'])('"/%s" is the page', async (route) => {
	const response = await get(route);
	expect(await response.text()).toBe(PAGE);
	expect(response.headers.get('Cache-Control')).toBe('no-cache');
});

test.each([BUNDLE, FONT])('%s is compressed and cached for good', async (file) => {
	const { headers } = await get(file);
	expect(headers.get('Content-Encoding')).toBe('gzip');
	expect(headers.get('Cache-Control')).toContain('immutable');
});

test('a missing file is not answered with the page', async () => {
	expect((await get('_expo/static/js/web/old.js')).status).toBe(404);
});
