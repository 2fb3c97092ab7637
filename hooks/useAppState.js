import { useStore } from 'zustand';
import { appState } from '@/actions/appState';

export const useAppState = (key) => useStore(appState, (state) => state[key]);
