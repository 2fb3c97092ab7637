import { useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { queryClient } from '@/actions/queryClient';
import { EARLIEST_DAY } from '@/constants/time';
import { dayFilter, isListed, joinedPages, newerThan, olderThan } from '@/lib/diary/timeline';
import { canChangeDays, keptListOfStored, walkDays } from '@/storage/days';

/**
 * What the Timeline was asked to show.
 * @typedef {object} TimelineView
 * @property {number} id Differs for each asking, so that a second jump to one day scrolls back to it
 * @property {string} day Where the list opens
 * @property {string} [picked] The day chosen in the calendar, which is listed even if it is empty
 * @property {{ categories: string[], search: string, uses24Hours: boolean }} filter
 */

const MOST_DAYS_ON_A_PAGE = 100;

/** Walks on from one end of `range` until `enough` days pass the filter, and says how far it went. */
async function readPage({ from, to, oldestFirst }, enough, { filter, picked }, signal) {
	const show = dayFilter(filter);
	const page = { from, to, oldestFirst, days: [] };
	for await (const slice of walkDays({ from, to, oldestFirst, list: keptListOfStored, signal })) {
		Object.assign(page, oldestFirst ? { to: slice.to } : { from: slice.from });
		page.days.push(
			...slice.days.map(show).filter((day) => isListed(day, filter) || day.day === picked),
		);
		if (page.days.length >= enough) break;
	}
	return page;
}

// The first read finds where a page ends. After a write it is read again between the same ends, so
// the list keeps its place and a save costs the same however far it has been scrolled.
function pageQuery(view, range) {
	const queryKey = ['timeline', view, range];
	const known = () => queryClient.getQueryData(queryKey);
	return {
		queryKey,
		queryFn: ({ signal }) =>
			readPage(known() ?? range, known() ? MOST_DAYS_ON_A_PAGE : 1, view, signal),
		meta: {
			dependsOn(key) {
				const { from, to } = known() ?? range;
				return canChangeDays(key, from, to);
			},
		},
		gcTime: 0,
	};
}

const combine = (queries) => ({
	read: queries.map((query) => query.data),
	error: queries.find((query) => query.isError)?.error,
	isRereading: queries.some((query) => query.isRefetching),
});

/** The pages in one direction. `after` gives the range that follows a page, or null at the end. */
function usePages(view, firstRanges, after) {
	const enabled = useIsFocused();
	const [asked, setAsked] = useState({});
	const ranges = asked.view === view ? asked.ranges : firstRanges;
	const { read, error, isRereading } = useQueries({
		queries: ranges.map((range) => ({ ...pageQuery(view, range), enabled })),
		combine,
	});
	const pages = joinedPages(read, ranges, after);
	const isIdle = !error && !isRereading && !read.includes(undefined);
	const next = isIdle && after(pages.at(-1) ?? { to: view.day });
	const loadMore = () => setAsked({ view, ranges: [...ranges.slice(0, pages.length), next] });
	return {
		read,
		pages,
		error,
		isRereading,
		isAtEnd: next === null,
		loadMore: next ? loadMore : null,
	};
}

/**
 * The days of a view, newest first, loaded in both directions. `shown` is `{ view, from, to, days }`.
 * It changes only once it is whole, so until then it may be of the view before.
 * @param {TimelineView} view
 */
export function useTimeline(view) {
	const older = usePages(view, [{ from: EARLIEST_DAY, to: view.day }], olderThan);
	const newer = usePages(view, [], newerThan);
	const [shown, setShown] = useState(null);

	const days = [
		...newer.pages.flatMap((page) => page.days).reverse(),
		...older.pages.flatMap((page) => page.days),
	];
	// With nothing on or before its day, the list opens on what comes after.
	if (days.length === 0) (older.isAtEnd ? newer : older).loadMore?.();

	const isWhole = days.length
		? !older.isRereading && !newer.isRereading
		: older.isAtEnd && newer.isAtEnd;
	const isShown = shown?.view === view && shown.older === older.read && shown.newer === newer.read;
	if (isWhole && !isShown) {
		const [from, to] = [older.pages.at(-1).from, newer.pages.at(-1)?.to ?? view.day];
		setShown({ view, from, to, days, older: older.read, newer: newer.read });
	}

	return {
		shown,
		error: older.error ?? newer.error,
		loadOlder: isShown ? older.loadMore : null,
		loadNewer: isShown ? newer.loadMore : null,
	};
}
