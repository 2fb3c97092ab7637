import { View } from 'react-native';
import { CategoryChips } from '@/components/diary/CategoryChips';
import { IconButton } from '@/components/ui/Button';
import { ChipStrip } from '@/components/ui/Chip';
import { Input } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { CATEGORY_KEYS } from '@/constants/categories';
import { toggled } from '@/lib/collections';

export function TimelineFilter({ filter, onChange }) {
	const { categories, search } = filter;
	return (
		<View className="gap-2 pb-2">
			<View className="mx-4 justify-center">
				<Input
					label="Search"
					placeholder="Search"
					inputMode="search"
					autoCorrect={false}
					autoCapitalize="none"
					value={search}
					className="px-10"
					onChangeText={(text) => onChange({ ...filter, search: text })}
				/>
				<View className="pointer-events-none absolute left-3">
					<Icon name="search-outline" tint="muted" size={18} />
				</View>
				{search !== '' && (
					<IconButton
						label="Clear search"
						icon="close-circle-outline"
						tint="muted"
						className="absolute right-0"
						onPress={() => onChange({ ...filter, search: '' })}
					/>
				)}
			</View>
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
