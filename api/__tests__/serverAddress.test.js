import { analysisEndpoint } from '../serverAddress';

test.each([
	['https://diary.example', 'https://diary.example/analyse'],
	['https://diary.example/api/', 'https://diary.example/api/analyse'],
	['http://localhost:4000', 'http://localhost:4000/analyse'],
	['http://127.0.0.1:4000/', 'http://127.0.0.1:4000/analyse'],
	['http://[::1]:4000', 'http://[::1]:4000/analyse'],
])('a release build accepts %s', (base, url) => {
	expect(analysisEndpoint(base, true)).toEqual({ url });
});

test.each([
	'http://diary.example',
	'http://localhost.diary.example',
	'http://127.0.0.1.diary.example',
	'http://localhost@diary.example',
])('%s needs HTTPS in a release build only', (base) => {
	expect(analysisEndpoint(base, true)).toEqual({ problem: expect.stringContaining('HTTPS') });
	expect(analysisEndpoint(base, false)).toHaveProperty('url');
});

test.each([
	[undefined, /no analysis server/],
	['', /no analysis server/],
	['diary.example', /not valid/],
	['ftp://diary.example', /not valid/],
	['https://', /not valid/],
])('%j gives no address, and says why', (base, problem) => {
	expect(analysisEndpoint(base, false)).toEqual({ problem: expect.stringMatching(problem) });
});
