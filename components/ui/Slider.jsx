import { View } from 'react-native';
import { classNames } from '@/lib/classNames';
import { SlideArea } from './SlideArea';
import { Text } from './Text';

const ACCENT = { fill: 'bg-accent-fill', text: 'text-on-fill' };

/** Picks a whole number from 0 to `max` by tap, drag, arrow key or screen reader. Null is unset. */
export function Slider({ label, value, max, chosenClasses = ACCENT, onChange }) {
	const stops = Array.from({ length: max + 1 }, (_, stop) => stop);
	const choose = (stop) => onChange(Math.min(max, Math.max(0, stop)));

	return (
		<SlideArea
			tabIndex={0}
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={max}
			aria-valuenow={value ?? undefined}
			aria-valuetext={value === null ? 'Not set' : `${value} of ${max}`}
			className="h-14 flex-row overflow-hidden rounded-card border border-line bg-card"
			onSlide={(across) => choose(Math.floor(across * stops.length))}
			onStep={(steps) => choose((value ?? 0) + steps)}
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
		</SlideArea>
	);
}
