import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

// Left alone, NetInfo keeps requesting an address to see whether the internet answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

// A phone reports a connection of unknown type as disconnected. A browser has that type offline.
const isOnline = ({ type, isConnected }) =>
	Platform.OS === 'web' ? isConnected !== false : type !== 'none';

/**
 * Calls `listener` with true or false as soon as that is known, and whenever the connection changes.
 * An unknown connection counts as online. Returns the function that unsubscribes.
 */
export const onOnlineChange = (listener) =>
	NetInfo.addEventListener((state) => listener(isOnline(state)));
