import { Fragment } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** On iOS a modal screen is drawn above the app's root, so whatever must cover it needs this. */
export const AboveModals = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;
