import { useEffect, useRef } from 'react';

/** The room that a list leaves beneath itself for the toast. */
export const TOAST_ROOM = 112;

const placeOf = ({ id, entry }) => `${id} ${entry.occurredAt}`;

/**
 * Scrolls just far enough to show a row that is new or has moved, clear of the toast about it. Give
 * `scrollerRef` and `onScroll` to the ScrollView, and `rowRef(id)` to a View around each row.
 */
export function useRevealSaved(rows) {
	const scrollerRef = useRef(null);
	const offset = useRef(0);
	const views = useRef(new Map());
	const seen = useRef(null);

	useEffect(() => {
		const saved = seen.current && rows.findLast((row) => !seen.current.has(placeOf(row)));
		seen.current = new Set(rows.map(placeOf));
		if (!saved) return;
		requestAnimationFrame(() => {
			const row = views.current.get(saved.id)?.getBoundingClientRect();
			const frame = scrollerRef.current?.getNativeScrollRef()?.getBoundingClientRect();
			if (!row || !frame) return;
			const below = row.y + row.height + TOAST_ROOM - frame.y - frame.height;
			const distance = Math.min(row.y - frame.y, Math.max(0, below));
			scrollerRef.current.scrollTo({ y: offset.current + distance, animated: false });
		});
	}, [rows]);

	return {
		scrollerRef,
		onScroll({ nativeEvent }) {
			offset.current = nativeEvent.contentOffset.y;
		},
		rowRef: (id) => (view) => {
			if (view) views.current.set(id, view);
			else views.current.delete(id);
		},
	};
}
