import { useRef, useState } from 'react';
import { LATEST_DAY } from '@/constants/time';
import { useToday, useUses24Hours } from './useClock';

export const NO_FILTER = { categories: [], search: '' };

/** The Timeline's view and the ways to change it. The list reports its top day to `noteTopDay`. */
export function useTimelineView() {
	const today = useToday();
	const uses24Hours = useUses24Hours();
	const [view, setView] = useState({ id: 0, day: LATEST_DAY, filter: NO_FILTER });
	const top = useRef({});

	function open(next) {
		top.current = {};
		setView(({ id, filter }) => ({ id: id + 1, filter, ...next }));
	}

	function changeFilter(filter) {
		// A filter moves the list to its nearest match. That is the reader's place only once they have
		// scrolled, or when they clear a search to see what lies around a result.
		const isClearingSearch = filter.search === '' && view.filter.search !== '';
		const { day, firstDay } = top.current;
		const place = day !== firstDay || isClearingSearch ? day : undefined;
		open({ day: place ?? view.day, filter: { ...filter, uses24Hours } });
	}

	return {
		view,
		changeFilter,
		jumpTo: (picked) => open({ day: picked === today ? LATEST_DAY : picked, picked }),
		goToTop: () => open({ day: LATEST_DAY }),
		topDay: () => [top.current.day ?? view.day, today].sort()[0],
		noteTopDay(shownView, day) {
			if (shownView === view) top.current = { firstDay: day, ...top.current, day };
		},
	};
}
