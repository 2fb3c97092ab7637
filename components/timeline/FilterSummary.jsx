import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { CATEGORIES } from '@/constants/categories';
import { useMatchCount } from '@/hooks/data/useMatchCount';
import { countOf, listOf } from '@/lib/words';

function foundText({ entryCount, dayCount }) {
	const entries = countOf(entryCount, 'entry', 'entries');
	return dayCount ? `${entries} on ${countOf(dayCount, 'day')}` : entries;
}

/** What is filtered and how much was found. The chosen chips may have scrolled out of sight. */
export function FilterSummary({ filter, onClear }) {
	const { data } = useMatchCount(filter);
	const kinds = listOf(filter.categories.map((category) => CATEGORIES[category].label));
	const found = data ? foundText(data) : 'Counting…';
	return (
		<View className="flex-row items-center pl-4">
			<Text
				variant="secondary"
				aria-live="polite"
				maxFontSizeMultiplier={1.3}
				className="flex-1 web:text-[min(0.875rem,18px)] web:leading-snug"
			>
				{kinds ? `${kinds}: ${found}` : found}
			</Text>
			<Button
				label="Clear"
				aria-label="Clear filters"
				variant="plain"
				className="min-h-11 py-0"
				onPress={onClear}
			/>
		</View>
	);
}
