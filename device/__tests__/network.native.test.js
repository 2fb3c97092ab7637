import { setConnection } from '@/testing/fakes/netInfo';
import { onOnlineChange } from '../network';

test('follows the connection without sending any request', async () => {
	globalThis.fetch = jest.fn(async () => ({ status: 204 }));
	const listener = jest.fn();
	const unsubscribe = onOnlineChange(listener);
	await new Promise(setImmediate);
	expect(listener).toHaveBeenLastCalledWith(true);

	for (const [type, isOnline] of [
		['none', false],
		['unknown', true],
		['cellular', true],
	]) {
		setConnection(type);
		expect(listener).toHaveBeenLastCalledWith(isOnline);
	}

	unsubscribe();
	setConnection('none');
	expect(listener).toHaveBeenLastCalledWith(true);
	expect(fetch).not.toHaveBeenCalled();
});
