import { Icon } from '@/components/ui/Icon';
import { CATEGORIES } from '@/constants/categories';

export function CategoryIcon({ category, size }) {
	return <Icon name={CATEGORIES[category].icon} tint={category} size={size} />;
}
