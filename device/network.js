import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo keeps requesting an address to see whether the internet answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Calls `listener` with true or false as soon as that is known, and whenever the connection changes.
 * An unknown connection counts as online. Returns the function that unsubscribes.
 */
export const onOnlineChange = (listener) =>
	NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
