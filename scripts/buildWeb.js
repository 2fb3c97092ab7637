// Exports the web app, then adds what lets a browser install it and open it offline.
// Every option goes on to `expo export`.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';
import app from '../app.config.js';
import { ANALYSIS } from '../constants/analysis.js';
import { HASHED_NAME } from '../server/webApp.js';
import { exportApp } from './exportApp.js';

const MANIFEST = {
	id: '/',
	name: app.name,
	short_name: 'Symptom Log',
	start_url: '/',
	display: 'standalone',
	background_color: app.backgroundColor,
	theme_color: app.backgroundColor,
	icons: [
		{ src: '/icon-192.png', sizes: '192x192', type: 'image/png' },
		{ src: '/icon-512.png', sizes: '512x512', type: 'image/png', purpose: 'any maskable' },
	],
};

const { values } = parseArgs({
	strict: false,
	options: { 'output-dir': { type: 'string', default: 'dist' } },
});
const folder = values['output-dir'];

exportApp(['--platform', 'web', ...process.argv.slice(2)]);
writeFileSync(join(folder, 'manifest.webmanifest'), JSON.stringify(MANIFEST));

const { count, size, warnings } = await generateSW({
	swDest: join(folder, 'sw.js'),
	globDirectory: folder,
	globPatterns: ['**/*'],
	// In place of the default, which would leave out the fonts in assets/node_modules.
	globIgnores: ['metadata.json', '**/*.map'],
	maximumFileSizeToCacheInBytes: 20e6,
	dontCacheBustURLsMatching: HASHED_NAME,
	navigateFallback: '/index.html',
	navigateFallbackDenylist: [new RegExp(`^${ANALYSIS.path}\\b`)],
	// A new worker takes over at once, and pages of the old build get their files from this cache.
	skipWaiting: true,
	clientsClaim: true,
	importScripts: ['keepEarlierBuilds.js'],
	runtimeCaching: [
		{ urlPattern: HASHED_NAME, handler: 'CacheFirst', options: { cacheName: 'earlier-builds' } },
	],
	inlineWorkboxRuntime: true,
	mode: 'production',
	sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`Kept for offline use: ${count} files, ${(size / 1e6).toFixed(1)} MB`);

// Compressing at each first load would delay the first screen.
for (const name of readdirSync(folder, { recursive: true })) {
	const file = join(folder, name);
	if (HASHED_NAME.test(name) && !name.endsWith('.png'))
		writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
}
