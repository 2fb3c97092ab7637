import { DiaryError, explain, logUnexpected, WriteError } from '../errors';

afterEach(() => jest.restoreAllMocks());

test('only a failed write speaks of free space', () => {
	expect(explain(new WriteError(new Error('quota')))).toMatch(/free space/);
	expect(explain(new TypeError('x is not a function'))).toMatch(/^Something unexpected/);
	expect(explain(new DiaryError('Too late.'))).toBe('Too late.');
});

test('an unexpected error is logged by name and stack, without what it quotes', () => {
	const log = jest.spyOn(console, 'error').mockImplementation(() => {});
	logUnexpected(new SyntaxError('Bad "Migraine\nsince 10:30:00'));
	logUnexpected(new DiaryError('Told to the user instead'));
	expect(log.mock.calls).toEqual([[expect.stringMatching(/^SyntaxError\n.*errors\.test\.js/)]]);
	expect(log.mock.calls[0][0]).not.toMatch(/Migraine|since/);
});
