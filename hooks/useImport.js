import { useStore } from 'zustand';
import { importState } from '@/actions/csvImport';

export const useImport = (key) => useStore(importState, (state) => state[key]);
