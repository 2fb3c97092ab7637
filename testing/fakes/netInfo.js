// The native module of NetInfo 12 as on iOS, where it leaves reachability to its JavaScript.
import { DeviceEventEmitter } from 'react-native';

// Kept on the global object so that it outlives `jest.resetModules()`.
const connection = (globalThis.fakeConnection ??= { type: 'wifi', isConnected: true });

export function setConnection(type) {
	Object.assign(connection, { type, isConnected: type !== 'none' && type !== 'unknown' });
	DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { ...connection });
}

export const RNCNetInfo = {
	configure() {},
	addListener() {},
	removeListeners() {},
	getCurrentState: async () => ({ ...connection }),
};
