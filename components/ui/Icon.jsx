import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from './ColorScheme';

export const ICON_FONT = Ionicons.font;

/** Decoration only: whatever holds an icon carries the name. `tint` is a palette key. */
export function Icon({ name, tint = 'accent', size = 22 }) {
	const colors = useColors();
	return <Ionicons name={name} color={colors[tint]} size={size} aria-hidden />;
}
