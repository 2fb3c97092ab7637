import { createContext, use } from 'react';
import { THEME_COLORS } from '@/constants/palette';

/** 'dark' or 'light'. */
export const ColorScheme = createContext('dark');

/** The colours in force, for whatever cannot take a class. */
export const useColors = () => THEME_COLORS[use(ColorScheme)];
