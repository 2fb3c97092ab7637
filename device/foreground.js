import { AppState } from 'react-native';

export const isInBackground = () => AppState.currentState === 'background';

/** Calls `listener` each time the app comes back to the front. Returns the way to stop. */
export function onForeground(listener) {
	const subscription = AppState.addEventListener('change', (state) => {
		if (state === 'active') listener();
	});
	return () => subscription?.remove();
}
