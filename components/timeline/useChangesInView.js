import { useEffect, useRef } from 'react';
import { LATEST_DAY } from '@/constants/time';
import { addedIndex } from '@/lib/diary/timeline';

// Further off than this, showing a new row would lose the reader's place.
const NEAR_LINES = 20;
const ROOM_FOR_HEADER_OR_TOAST = 72;

/**
 * Holding the reader's place would hide whatever arrives above it. So a list that they left at the top
 * stays there, and a nearby row that was just saved or restored is brought into view. `lines` is null
 * until the list is drawn. Returns the function to call when the reader scrolls.
 */
export function useChangesInView(list, place, { from, to }, lines) {
	const before = useRef(null);
	const isAtTop = useRef(true);

	useEffect(() => {
		const previous = before.current;
		before.current = lines && { from, to, lines };
		if (!previous || previous.lines === lines) return;
		const hasNewTop = previous.lines[0].key !== lines[0].key;
		if (hasNewTop && previous.to !== LATEST_DAY) isAtTop.current = false;
		if (hasNewTop && isAtTop.current) place.moveTo(0, 0);
		else reveal(list.current, place, addedIndex(previous, lines));
	}, [list, place, from, to, lines]);

	return (offset) => {
		isAtTop.current = offset < ROOM_FOR_HEADER_OR_TOAST;
	};
}

function reveal(list, place, index) {
	if (index < 0) return;
	const { startIndex, endIndex } = list.computeVisibleIndices();
	if (index < startIndex - NEAR_LINES || index > endIndex + NEAR_LINES) return;

	const { y, height } = list.getLayout(index);
	const past = list.getAbsoluteLastScrollOffset() - y;
	const belowHeader = -ROOM_FOR_HEADER_OR_TOAST;
	const aboveToast = height + ROOM_FOR_HEADER_OR_TOAST - list.getWindowSize().height;
	if (past > belowHeader) place.moveTo(index, belowHeader);
	else if (past < aboveToast) place.moveTo(index, aboveToast);
}
