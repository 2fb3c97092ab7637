import { refusalText } from '../refusals';

test.each([
	[500, { error: 'The analysis failed (TypeError)' }, /^The analysis server had a problem/],
	[502, { error: 'No usable answer (AI_APICallError 401)' }, /^The language model gave no usable/],
	[504, { error: 'Silent' }, /^The language model took too long/],
	[502, '<h1>Bad Gateway</h1>', /^The analysis server had a problem/],
	[429, { error: 'Try again tomorrow.' }, /^Try again tomorrow\.$/],
	[429, '', /^Too many analyses/],
	[404, null, /no analysis server at the address/],
	[413, { error: 'The body is too large' }, /without notes/],
	[400, { error: 'rangeEnd: Must not be before rangeStart' }, /refused .* rangeEnd: Must not/],
	[418, { error: { toString: 'x' } }, /refused the request \(error 418\)\.$/],
])('a %i with %j is explained', (status, data, text) => {
	expect(refusalText({ status, data })).toMatch(text);
});
