import { Chip } from '@/components/ui/Chip';
import { CATEGORIES } from '@/constants/categories';

export function CategoryChips({ categories, selected, onPress }) {
	return categories.map((category) => (
		<Chip
			key={category}
			label={CATEGORIES[category].label}
			icon={CATEGORIES[category].icon}
			tint={category}
			selected={selected.includes(category)}
			onPress={() => onPress(category)}
		/>
	));
}
