import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { DEFAULT_SETTINGS } from '@/constants/settings';
import { applyTheme } from '@/device/colorScheme';
import { useSettings } from './data/useSettings';

/** 'dark' or 'light', as the Appearance setting says. The system's own controls are told too. */
export function useChosenScheme() {
	const { theme } = useSettings().data ?? DEFAULT_SETTINGS;
	const systemScheme = useColorScheme();
	const scheme = (theme === 'system' ? systemScheme : theme) === 'light' ? 'light' : 'dark';
	useLayoutEffect(() => applyTheme(theme, scheme), [theme, scheme]);
	return scheme;
}
