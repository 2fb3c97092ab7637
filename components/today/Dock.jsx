import { useDeferredValue, useEffect } from 'react';
import { View } from 'react-native';
import { setDockHeight } from '@/actions/appState';
import { hapticTap } from '@/actions/haptics';
import { openNewEntry } from '@/actions/navigation';
import { CategoryIcon } from '@/components/diary/CategoryIcon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { CATEGORIES, CATEGORY_KEYS } from '@/constants/categories';
import { useRecentEntries } from '@/hooks/data/useHistory';
import { LogAgain } from './LogAgain';

/** What is tapped most, under the thumb. `otherDay` is the day on screen, or null for today. */
export function Dock({ otherDay }) {
	useEffect(() => () => setDockHeight(0), []);
	// Ranking the chips can wait until the day's rows are drawn.
	const hasHistory = useDeferredValue(Boolean(useRecentEntries().data), false);

	function add(category) {
		hapticTap();
		openNewEntry(category, otherDay);
	}

	return (
		<View
			className="max-h-full border-t border-line bg-page"
			onLayout={({ nativeEvent }) => setDockHeight(nativeEvent.layout.height)}
		>
			{hasHistory && <LogAgain otherDay={otherDay} />}
			<View role="group" aria-label="Quick add" className="flex-row px-1">
				{CATEGORY_KEYS.map((category) => (
					<Tappable
						key={category}
						aria-label={`Add ${CATEGORIES[category].label}`}
						className="flex-1 items-center gap-0.5 py-1.5"
						onPress={() => add(category)}
					>
						<View className="h-9 w-9 items-center justify-center rounded-full bg-card">
							<CategoryIcon category={category} size={20} />
						</View>
						<Text allowFontScaling={false} className="text-[11px] leading-[14px]">
							{CATEGORIES[category].shortLabel}
						</Text>
					</Tappable>
				))}
			</View>
		</View>
	);
}
