import { useIsFocused } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShieldedLayer } from '@/components/ui/TapShield';
import { useAppState } from '@/hooks/useAppState';
import { useZone } from '@/hooks/useClock';
import { classNames } from '@/lib/classNames';

/** A browser leaves a covered screen in the page, where the keyboard could still reach it. */
export function HiddenWhenCovered({ className, ...props }) {
	const isFocused = useIsFocused();
	useShieldedLayer(isFocused);
	return (
		<View
			className={classNames('flex-1 bg-page', !isFocused && 'web:covered', className)}
			{...props}
		/>
	);
}

/** The frame of a tab's screen. A new time zone, or erasing the diary, draws its contents afresh. */
export function Screen({ children }) {
	const { top } = useSafeAreaInsets();
	const zone = useZone();
	const erasedAt = useAppState('erasedAt');
	return (
		<HiddenWhenCovered key={`${zone} ${erasedAt}`} style={{ paddingTop: top }}>
			{children}
		</HiddenWhenCovered>
	);
}
