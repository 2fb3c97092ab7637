import { router } from 'expo-router';
import { changeSettings } from './settings';

export const openMonth = (month) =>
	router.navigate({ pathname: '/insights/month', params: { month } });

export const openMedicines = () => router.navigate('/insights/medicines');

export const openReport = () => router.navigate('/report');

export const correctMedicineKind = (corrections, key, kind) =>
	changeSettings({ medicineKinds: { ...corrections, [key]: kind } });
