import { useRef } from 'react';
import { Platform } from 'react-native';

/**
 * The reader's place in a list: a line, and how far `past` its top the list is scrolled. Lines above
 * it start with guessed heights, so the offset that shows it changes as they are measured.
 */
export function usePlace(list, lines, paddingBottom) {
	const place = useRef({ key: lines[0].key, past: 0 });
	const offset = useRef(0);
	const isShifting = useRef(false);
	const topOf = (index) => list.current.getLayout(index)?.y;

	function indexAt(y) {
		let index = Math.max(0, list.current.computeVisibleIndices().startIndex);
		while (index > 0 && topOf(index) > y) index--;
		while (topOf(index + 1) <= y) index++;
		return Math.min(index, lines.length - 1);
	}

	function takePlaceAtTop() {
		const index = indexAt(offset.current + 1);
		place.current = { key: lines[index].key, past: offset.current - topOf(index) };
		return index;
	}

	function placeIndex() {
		const index = lines.findIndex(({ key }) => key === place.current.key);
		return index < 0 ? takePlaceAtTop() : index;
	}

	function placeOffset() {
		const length = list.current.getChildContainerDimensions().height + paddingBottom;
		const furthest = length - list.current.getWindowSize().height;
		return Math.max(0, Math.min(topOf(placeIndex()) + place.current.past, furthest));
	}

	const isOffPlace = () => Math.abs(placeOffset() - offset.current) >= 1;

	return {
		line: () => lines[placeIndex()],
		/** The date that fills the top `height` of a scrolled list, or null if two days share that. */
		dayAtEdge(height) {
			const [first, last] = [1, height - 1].map((y) => lines[indexAt(offset.current + y)].day);
			return offset.current > 0 && first === last ? first.day : null;
		},
		/** Says whether it was the reader who scrolled. */
		noteScroll(y) {
			offset.current = y;
			isShifting.current = false;
			const isByReader = isOffPlace();
			if (isByReader) takePlaceAtTop();
			return isByReader;
		},
		// A phone holds the place itself. In a browser, each of FlashList's corrections overwrites the
		// last until it hears of a scroll.
		noteLayout() {
			if (!isShifting.current && !isOffPlace()) return;
			isShifting.current = true;
			offset.current = placeOffset();
			if (Platform.OS === 'web')
				list.current.scrollToOffset({ offset: offset.current, animated: false });
		},
		moveTo(index, past) {
			place.current = { key: lines[index].key, past };
			offset.current = placeOffset();
			list.current.scrollToIndex({ index, viewOffset: past, animated: false });
		},
	};
}
