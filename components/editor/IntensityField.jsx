import { View } from 'react-native';
import { hapticTap } from '@/actions/haptics';
import { severityClasses } from '@/components/diary/SeverityBadge';
import { Button } from '@/components/ui/Button';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/constants/limits';
import { unique } from '@/lib/collections';
import { intensityWord } from '@/lib/diary/symptoms';

const ANCHORS = unique(Array.from({ length: LIMITS.intensity + 1 }, (_, at) => intensityWord(at)));

/** The 0 to 10 scale. `action` is the props of a button beside its `title`, in the place of Clear. */
export function IntensityField({ label, title = label, value, action, onChange }) {
	function choose(intensity) {
		if (intensity === value) return;
		hapticTap();
		onChange(intensity);
	}
	const clear = { label: 'Clear', 'aria-label': 'Clear rating', onPress: () => choose(null) };
	const button = action ?? (value !== null && clear);

	return (
		<View className="gap-1.5">
			<View className="flex-row items-center justify-between gap-2">
				<Text variant="label" className="shrink">
					{value === null ? title : `${title}: ${value} of ${LIMITS.intensity}`}
				</Text>
				{button && <Button variant="plain" className="-my-3 min-h-11 px-1" {...button} />}
			</View>
			<Slider
				label={label}
				value={value}
				max={LIMITS.intensity}
				chosenClasses={value ? severityClasses(value) : undefined}
				onChange={choose}
			/>
			<View className="flex-row flex-wrap justify-between gap-x-2">
				{ANCHORS.map((word) => (
					<Text
						key={word}
						variant="caption"
						className={value !== null && word === intensityWord(value) && 'text-ink'}
					>
						{word}
					</Text>
				))}
			</View>
		</View>
	);
}
