import { useEffect, useRef } from 'react';
import { LATEST_DAY } from '@/constants/time';
import { addedIndex } from '@/lib/diary/timeline';

// Further off than this, showing a new row would lose the reader's place.
const NEAR_LINES = 20;
const ROOM_FOR_HEADER_OR_TOAST = 72;

/**
 * FlashList holds its first visible line still, which would hide whatever arrives above it. So a list
 * at the top stays there, and a nearby row that was just saved or restored is brought into view.
 * `lines` is null until the list is drawn. Returns the function to call when the list scrolls.
 */
export function useChangesInView(list, { from, to }, lines) {
	const before = useRef(null);
	const isAtTop = useRef(true);

	useEffect(() => {
		const previous = before.current;
		before.current = lines && { from, to, lines };
		if (!previous) return;
		const hasNewTop =
			isAtTop.current && previous.to === LATEST_DAY && previous.lines[0].key !== lines[0].key;
		if (hasNewTop) list.current.scrollToIndex({ index: 0 });
		else reveal(list.current, addedIndex(previous, lines));
	}, [list, from, to, lines]);

	return (offset) => {
		isAtTop.current = offset < ROOM_FOR_HEADER_OR_TOAST;
	};
}

function reveal(list, index) {
	if (index < 0) return;
	const { startIndex, endIndex } = list.computeVisibleIndices();
	if (index < startIndex - NEAR_LINES || index > endIndex + NEAR_LINES) return;

	const { y, height } = list.getLayout(index);
	const top = list.getAbsoluteLastScrollOffset();
	const bottom = top + list.getWindowSize().height;
	if (top > 0 && y < top + ROOM_FOR_HEADER_OR_TOAST) {
		list.scrollToIndex({ index, viewOffset: -ROOM_FOR_HEADER_OR_TOAST });
	} else if (y + height > bottom - ROOM_FOR_HEADER_OR_TOAST) {
		list.scrollToIndex({ index, viewPosition: 1, viewOffset: ROOM_FOR_HEADER_OR_TOAST });
	}
}
