import { View } from 'react-native';
import { CategoryChips } from '@/components/diary/CategoryChips';
import { ChipStrip } from '@/components/ui/Chip';
import { SearchInput } from '@/components/ui/SearchInput';
import { CATEGORY_KEYS } from '@/constants/categories';
import { toggled } from '@/lib/collections';

export function TimelineFilter({ filter, onChange }) {
	const { categories, search } = filter;
	return (
		<View className="gap-2">
			<SearchInput
				label="Search"
				value={search}
				className="mx-4"
				onChange={(text) => onChange({ ...filter, search: text })}
			/>
			<ChipStrip label="Filter by category" className="" contentClassName="px-4">
				<CategoryChips
					categories={CATEGORY_KEYS}
					selected={categories}
					onPress={(category) => onChange({ ...filter, categories: toggled(categories, category) })}
				/>
			</ChipStrip>
		</View>
	);
}
