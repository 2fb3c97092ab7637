import { useMemo } from 'react';
import { create } from 'zustand';
import { appState } from '@/actions/appState';

const useChosenKey = create(() => ({ key: null }));
const choose = (key) => useChosenKey.setState({ key });

appState.subscribe((now, before) => now.erasedAt !== before.erasedAt && choose(null));

/**
 * The `symptoms` of a history, and the one that every page of Insights is about. With none chosen,
 * `symptom` and `keys` are null.
 */
export function useChosenSymptom(history) {
	const { key } = useChosenKey();
	const symptoms = history?.symptoms ?? [];
	const symptom = symptoms.find((other) => other.key === key) ?? null;
	const keys = useMemo(() => symptom && [symptom.key], [symptom]);
	return { symptoms, symptom, keys, choose };
}
