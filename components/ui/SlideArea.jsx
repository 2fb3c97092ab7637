import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * A slider's input. `onSlide` gets how far across a tap or drag is, from 0 to 1, and `onStep` the steps
 * asked for by a screen reader or keyboard. A mostly vertical drag is left to scroll the form.
 * It needs the `GestureRoot` of a sheet.
 */
export function SlideArea({ onSlide, onStep, ...props }) {
	const [width, setWidth] = useState(0);
	const slide = ({ x }) => onSlide(x / width);
	const drag = Gesture.Pan()
		.runOnJS(true)
		.activeOffsetX([-6, 6])
		.failOffsetY([-14, 14])
		.onUpdate(slide)
		.onEnd(slide);
	const tap = Gesture.Tap().runOnJS(true).maxDuration(10_000).maxDistance(14).onStart(slide);

	return (
		<GestureDetector gesture={Gesture.Race(drag, tap)}>
			<View
				accessible
				collapsable={false}
				// VoiceOver lets a person swipe only what is called adjustable.
				accessibilityRole="adjustable"
				accessibilityActions={ADJUSTMENTS}
				onAccessibilityAction={({ nativeEvent }) =>
					onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
				}
				onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
				{...props}
			/>
		</GestureDetector>
	);
}
