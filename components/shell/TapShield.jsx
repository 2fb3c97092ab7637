import { View } from 'react-native';
import { useTapShield } from '@/hooks/useTapShield';

/** Covers its parent for a moment. A sheet needs its own, as iOS draws it above the app's root. */
export function TapShield() {
	return useTapShield() ? <View collapsable={false} className="absolute inset-0" /> : null;
}
