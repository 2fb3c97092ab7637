import { useState } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { classNames } from '@/lib/classNames';
import { Text } from './Text';

// VoiceOver lets a person swipe only what is called adjustable.
const ROLE = Platform.OS === 'web' ? { role: 'slider' } : { accessibilityRole: 'adjustable' };
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCENT = { fill: 'bg-accent-fill', text: 'text-on-fill' };
const KEY_STEPS = {
	ArrowRight: 1,
	ArrowUp: 1,
	ArrowLeft: -1,
	ArrowDown: -1,
	Home: -Infinity,
	End: Infinity,
};

/** Picks a whole number from 0 to `max` by tap, drag, arrow key or screen reader. Null is unset. */
export function Slider({ label, value, max, chosenClasses = ACCENT, onChange }) {
	const [width, setWidth] = useState(0);
	const stops = Array.from({ length: max + 1 }, (_, stop) => stop);
	const choose = (stop) => onChange(Math.min(max, Math.max(0, stop)));
	const chooseAt = ({ x }) => choose(Math.floor((x / width) * stops.length));
	const step = (steps) => choose((value ?? 0) + steps);

	// A mostly vertical drag is left to the form, so scrolling past the slider does not set it.
	const drag = Gesture.Pan()
		.runOnJS(true)
		.activeOffsetX([-6, 6])
		.failOffsetY([-14, 14])
		.onUpdate(chooseAt)
		.onEnd(chooseAt);
	const tap = Gesture.Tap().runOnJS(true).maxDuration(10_000).maxDistance(14).onStart(chooseAt);

	function onKeyDown(event) {
		if (!(event.key in KEY_STEPS)) return;
		event.preventDefault();
		step(KEY_STEPS[event.key]);
	}

	return (
		<GestureHandlerRootView style={{ flexGrow: 0 }}>
			<GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
				<View
					accessible
					collapsable={false}
					{...ROLE}
					tabIndex={0}
					aria-label={label}
					aria-valuemin={0}
					aria-valuemax={max}
					aria-valuenow={value ?? undefined}
					aria-valuetext={value === null ? 'Not set' : `${value} of ${max}`}
					accessibilityActions={ADJUSTMENTS}
					onAccessibilityAction={({ nativeEvent }) =>
						step(nativeEvent.actionName === 'increment' ? 1 : -1)
					}
					onKeyDown={onKeyDown}
					onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
					className="h-14 flex-row overflow-hidden rounded-card border border-line bg-card web:cursor-pointer"
				>
					{stops.map((stop) => (
						<View
							key={stop}
							className={classNames(
								'pointer-events-none flex-1 items-center justify-center',
								value !== null && stop < value && 'bg-line',
								stop === value && chosenClasses.fill,
							)}
						>
							<Text
								variant={stop === value ? 'strong' : 'body'}
								className={classNames('text-[16px]', stop === value && chosenClasses.text)}
								maxFontSizeMultiplier={1.2}
							>
								{stop}
							</Text>
						</View>
					))}
				</View>
			</GestureDetector>
		</GestureHandlerRootView>
	);
}
