import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { classNames } from '@/lib/classNames';
import { MARKS } from '@/lib/report/dayFacts';
import { MARK_WORDS } from '@/lib/report/wording';
import { MARK_LOOKS } from './dayMarks';

/** A picture's key. Each item is a `label` and the classes of its `shape`. */
export function Legend({ items, className }) {
	return (
		<View className={classNames('flex-row flex-wrap gap-x-3 gap-y-1', className)}>
			{items.filter(Boolean).map(({ label, shape }) => (
				<View key={label} className="max-w-full flex-row items-center gap-1">
					{shape && <View className={classNames('h-2.5 w-2.5 rounded-sm', shape)} />}
					<Text variant="caption" className="shrink">
						{label}
					</Text>
				</View>
			))}
		</View>
	);
}

/** The key to calendars. Most people rate every symptom, and are spared the mark for not doing so. */
export function MarkLegend({ hasUnrated, more = [], className }) {
	const items = MARKS.filter((mark) => hasUnrated || mark !== 'unrated').map((mark) => ({
		label: MARK_WORDS[mark],
		shape: MARK_LOOKS[mark].fill,
	}));
	return (
		<Legend items={[...items, { label: 'Blank: not logged' }, ...more]} className={className} />
	);
}
