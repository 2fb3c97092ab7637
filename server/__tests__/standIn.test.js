import { analysisReplySchema } from '../../schemas/analysisReply.js';
import { CANNED_OBSERVATIONS, startAnalysisStandIn } from '../../testing/fakes/analysisStandIn.js';
import { postTo, untilTestEnds } from './serving.js';

test('the stand-in keeps to the reply schema, fails on demand and records requests', async () => {
	const standIn = untilTestEnds(await startAnalysisStandIn());
	const reply = await (await postTo(standIn.url, { call: 1 })).json();
	expect(analysisReplySchema.parse(reply).observations).toEqual(CANNED_OBSERVATIONS);

	standIn.mode = '500';
	expect((await postTo(standIn.url, { call: 2 })).status).toBe(500);

	standIn.mode = 'badJson';
	await expect((await postTo(standIn.url, { call: 3 })).json()).rejects.toThrow(/JSON/);

	standIn.mode = 'hang';
	const late = postTo(standIn.url, { call: 4 });
	while (standIn.requests.length < 4) await new Promise(setImmediate);
	standIn.release();
	expect(await (await late).json()).toEqual(reply);
	expect(standIn.requests.map(({ call }) => call)).toEqual([1, 2, 3, 4]);
});
