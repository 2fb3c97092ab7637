import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { GestureRoot } from './GestureRoot';
import { TapShield } from './TapShield';
import { TitleBar } from './TitleBar';
import { useSheetFocus } from './useSheetFocus';

const FILL = { flex: 1 };

/** The frame of a modal screen. Its bottom edge stays above the keyboard. */
export function Sheet({ title, onClose, children }) {
	const { top, bottom } = useSafeAreaInsets();
	const ref = useSheetFocus(onClose);
	return (
		<View
			ref={ref}
			role="dialog"
			aria-modal
			aria-label={title}
			onAccessibilityEscape={onClose}
			className="flex-1 bg-page web:outline-none"
		>
			<GestureRoot>
				<KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={FILL}>
					<View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
						<TitleBar
							title={title}
							left={<IconButton label="Close" icon="close" tint="muted" onPress={onClose} />}
						/>
						{children}
					</View>
				</KeyboardAvoidingView>
			</GestureRoot>
			<TapShield />
		</View>
	);
}

export function SheetFooter({ children }) {
	return <View className="gap-2 border-t border-line px-5 py-2.5">{children}</View>;
}
