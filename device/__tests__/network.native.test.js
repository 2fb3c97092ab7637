import { setConnected } from '@/testing/fakes/netInfo';
import { onOnlineChange } from '../network';

test('follows the connection without sending any request', async () => {
	globalThis.fetch = jest.fn(async () => ({ status: 204 }));
	const listener = jest.fn();
	const unsubscribe = onOnlineChange(listener);
	await new Promise(setImmediate);
	expect(listener).toHaveBeenLastCalledWith(true);

	for (const [isConnected, isOnline] of [
		[false, false],
		[null, true],
		[true, true],
	]) {
		setConnected(isConnected);
		expect(listener).toHaveBeenLastCalledWith(isOnline);
	}

	unsubscribe();
	setConnected(false);
	expect(listener).toHaveBeenLastCalledWith(true);
	expect(fetch).not.toHaveBeenCalled();
});
