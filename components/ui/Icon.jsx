import Ionicons from '@expo/vector-icons/Ionicons';
import { COLORS } from '@/constants/palette';

export const ICON_FONT = Ionicons.font;

/** Decoration only: whatever holds an icon carries the name. `tint` is a palette key. */
export function Icon({ name, tint = 'accent', size = 22 }) {
	return <Ionicons name={name} color={COLORS[tint]} size={size} aria-hidden />;
}
