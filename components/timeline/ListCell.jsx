import { createContext, use } from 'react';
import { Platform, View } from 'react-native';

/** The ref of the FlashList that a cell is in. */
export const OwningList = createContext(null);

// Cells are reused, so a browser's keyboard would otherwise meet them out of order.
const readAs = (index) => Platform.select({ web: { readingOrder: String(index) } });

/** A layout event can arrive after the list has shrunk, and FlashList throws on its stale index. */
export function ListCell({ index, style, onLayout, ...props }) {
	const list = use(OwningList);
	return (
		<View
			{...props}
			style={[style, readAs(index)]}
			onLayout={(event) => list.current?.getLayout(index) && onLayout(event)}
		/>
	);
}
