import { keepPreviousData, useInfiniteQuery, useQueries } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { EARLIEST_DAY, LATEST_DAY } from '@/constants/time';
import { unique } from '@/lib/collections';
import { shiftDay } from '@/lib/days';
import { currentDays, dayFilter } from '@/lib/diary/timeline';
import { onStoreChange } from '@/storage/changes';
import { daysUnder, walkDays } from '@/storage/days';
import { daysQuery } from './useDays';

/** Walks on from one end of `range` until something passes the filter, and says how far it went. */
async function readPage(range, filter, signal) {
	const show = dayFilter(filter);
	let page;
	for await (const slice of walkDays({ ...range, signal })) {
		const reached = range.oldestFirst ? { to: slice.to } : { from: slice.from };
		page = { ...range, ...reached, days: slice.days.map(show).filter(Boolean) };
		if (page.days.length) break;
	}
	return page;
}

// Asking again while a page is on its way must not start it over.
const ONCE = { cancelRefetch: false };

const olderThan = ({ from }) =>
	from === EARLIEST_DAY ? null : { from: EARLIEST_DAY, to: shiftDay(from, -1) };

const newerThan = ({ to }) =>
	to === LATEST_DAY ? null : { from: shiftDay(to, 1), to: LATEST_DAY, oldestFirst: true };

const combineRereads = (queries) => ({
	dayLists: queries.map((query) => query.data),
	failed: queries.find((query) => query.isError),
});

// A write rereads only its own days and lays them over the pages, so the list keeps its place and
// a save costs the same however far the list has been scrolled.
function useRereads() {
	const [keys, setKeys] = useState([]);
	useEffect(
		() =>
			onStoreChange((changed) =>
				setKeys((known) => (changed ? unique([...known, ...changed.filter(daysUnder)]) : [])),
			),
		[],
	);
	const ranges = keys.map(daysUnder);
	const { dayLists, failed } = useQueries({
		queries: ranges.map((range) => daysQuery(...range)),
		combine: combineRereads,
	});
	const rereads = ranges.map(([from, to], index) => ({ from, to, days: dayLists[index] }));
	return { rereads: rereads.filter(({ days }) => days), failed };
}

/** The days that pass `filter`, newest first, loaded in both directions from `jump.day`. */
export function useTimeline(jump, filter) {
	const view = JSON.stringify([jump, filter]);
	const query = useInfiniteQuery({
		queryKey: ['timeline', view],
		queryFn: async ({ pageParam, signal }) => ({
			...(await readPage(pageParam, filter, signal)),
			view,
			filter,
		}),
		initialPageParam: { from: EARLIEST_DAY, to: jump?.day ?? LATEST_DAY },
		getNextPageParam: olderThan,
		getPreviousPageParam: newerThan,
		placeholderData: keepPreviousData,
		structuralSharing: false,
		gcTime: 0,
	});
	const { rereads, failed } = useRereads();

	// While a new filter loads, the pages on screen are still those of the one before.
	const pages = query.data?.pages;
	const show = pages && dayFilter(pages[0].filter);
	const days =
		pages &&
		currentDays(
			pages,
			rereads.map((range) => ({ ...range, days: range.days.map(show).filter(Boolean) })),
		);

	const isIdle = !query.isFetching && !query.isError;
	return {
		days,
		view: pages?.[0].view,
		failed: query.isError ? query : failed,
		isLoading: query.isPlaceholderData || !pages,
		hasMore: query.hasNextPage || query.hasPreviousPage,
		loadOlder: isIdle && query.hasNextPage ? () => query.fetchNextPage(ONCE) : null,
		loadNewer: isIdle && query.hasPreviousPage ? () => query.fetchPreviousPage(ONCE) : null,
	};
}
