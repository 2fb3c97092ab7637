import { Stack } from 'expo-router';
import { useReducedMotion } from '@/hooks/useReducedMotion';

export const unstable_settings = { anchor: 'index' };

export default function SettingsLayout() {
	const animation = useReducedMotion() ? 'none' : 'default';
	return <Stack screenOptions={{ headerShown: false, animation }} />;
}
