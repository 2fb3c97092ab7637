import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While something is open inside a screen, Android's back button closes that first. */
export function useBackCloses(isOpen, close) {
	useFocusEffect(
		useCallback(() => {
			if (!isOpen || Platform.OS !== 'android') return undefined;
			const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
				close();
				return true;
			});
			return () => subscription.remove();
		}, [isOpen, close]),
	);
}
