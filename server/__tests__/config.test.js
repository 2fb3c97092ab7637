import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readConfig } from '../config.js';
import { cheeseDiary } from './diaries.js';
import { postTo } from './serving.js';

test('by default it stays on loopback with no model and no other origin', () => {
	expect(readConfig({ MODEL_BASE_URL: '', PORT: '' })).toMatchObject({
		port: 4000,
		host: '127.0.0.1',
		allowedOrigins: [],
		model: undefined,
	});
});

test('reads origins and the model', () => {
	expect(
		readConfig({
			ALLOWED_ORIGINS: 'http://localhost:8081/, https://diary.example,',
			MODEL_BASE_URL: 'http://localhost:11434/v1',
			MODEL_NAME: 'small',
		}),
	).toMatchObject({
		allowedOrigins: ['http://localhost:8081', 'https://diary.example'],
		model: { baseUrl: 'http://localhost:11434/v1', name: 'small' },
	});
});

test.each([
	['PORT', 'many'],
	['RATE_LIMIT_PER_HOUR', '0'],
	['ALLOWED_ORIGINS', '*'],
	['MODEL_NAME', 'without an address'],
])('names %s when it is %s', (name, value) => {
	expect(() => readConfig({ [name]: value })).toThrow(name);
});

test('starts in plain Node and answers at the address it prints', async () => {
	const server = spawn(process.execPath, ['server/index.js'], { env: { PORT: '0' } });
	try {
		const [url] = String(await once(server.stdout, 'data')).match(/http:\S+/);
		expect((await postTo(url, cheeseDiary())).status).toBe(200);
	} finally {
		server.kill();
	}
});
