import { router } from 'expo-router';
import { createStore } from 'zustand';

/** The finding whose page is open. Its id holds typed names, so it stays out of the address. */
export const openedFinding = createStore(() => ({ id: null }));

export function openFinding({ id }) {
	openedFinding.setState({ id });
	router.navigate('/insights/pattern');
}

export const openSuspects = () => router.navigate('/insights/suspect');

export const openRhythms = () => router.navigate('/insights/rhythms');
