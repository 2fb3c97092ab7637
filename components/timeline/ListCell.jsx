import { createContext, use } from 'react';
import { View } from 'react-native';

/** The ref of the FlashList that a cell is in. */
export const OwningList = createContext(null);

/** A layout event can arrive after the list has shrunk, and FlashList throws on its stale index. */
export function ListCell({ index, onLayout, ...props }) {
	const list = use(OwningList);
	return (
		<View {...props} onLayout={(event) => list.current?.getLayout(index) && onLayout(event)} />
	);
}
