import { createContext, use, useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { useShieldedLayer } from './TapShield';

const MARGIN = 12;
const FormScrollContext = createContext({ reveal() {}, attempt: 0 });

/**
 * Scrolls a form, and keeps in view the field being typed in when the keyboard opens, and a field
 * with an error after each `attempt` to save. Each further `round` of it starts at the top.
 */
export function FormScroll({ attempt = 0, round, children }) {
	const scroller = useRef(null);
	const content = useRef(null);
	const viewport = useRef({ top: 0, height: 0 });
	useShieldedLayer(round);

	useEffect(() => {
		if (round) scroller.current.scrollTo({ y: 0, animated: false });
	}, [round]);

	function reveal(node) {
		node?.measureLayout(content.current, (_x, y, _width, height) => {
			const { top, height: visible } = viewport.current;
			const lowest = y + height + MARGIN - visible;
			const target = Math.min(Math.max(top, lowest), Math.max(0, y - MARGIN));
			if (target !== top) scroller.current?.scrollTo({ y: target, animated: false });
		});
	}

	function onLayout({ nativeEvent: { layout } }) {
		const hasShrunk = layout.height < viewport.current.height;
		viewport.current.height = layout.height;
		// The web's TextInput has no such state, and a browser does this by itself.
		if (hasShrunk) reveal(TextInput.State.currentlyFocusedInput?.());
	}

	return (
		<FormScrollContext value={{ reveal, attempt }}>
			<ScrollView
				ref={scroller}
				className="flex-1"
				keyboardShouldPersistTaps="handled"
				scrollEventThrottle={50}
				onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
				onLayout={onLayout}
			>
				<View ref={content} collapsable={false} className="gap-4 px-5 pb-5 pt-1">
					{children}
				</View>
			</ScrollView>
		</FormScrollContext>
	);
}

/** A ref for a field that the form should scroll to when a save fails because of it. */
export function useRevealedOnError(hasError) {
	const field = useRef(null);
	const { reveal, attempt } = use(FormScrollContext);
	const revealIfWrong = useEffectEvent(() => hasError && reveal(field.current));
	useEffect(() => {
		revealIfWrong();
	}, [attempt]);
	return field;
}
