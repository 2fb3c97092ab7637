import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DamageNotice } from '@/components/diary/DamageNotice';
import { EntryRow } from '@/components/diary/EntryRow';
import { linesOfDay, withPickedDay } from '@/lib/diary/timeline';
import { DayHeader } from './DayHeader';
import { EmptyDay } from './EmptyDay';
import { ListCell, OwningList } from './ListCell';
import { useChangesInView } from './useChangesInView';
import { usePlace } from './usePlace';

const LINES = {
	header: ({ day }) => <DayHeader day={day} />,
	entry: ({ row }) => <EntryRow {...row} className="px-4" />,
	empty: ({ day }) => <EmptyDay day={day} />,
	damage: () => (
		<View className="px-4 py-3">
			<DamageNotice />
		</View>
	),
};
const LINES_AHEAD = 60;
// In points. Until the reader scrolls, rows out of sight would only delay the next filter or jump.
const DRAWN_AHEAD = { still: 100, moving: 500 };
const SHORTEST_LINE = 44;
// With very large text a pinned header would leave no room for the rows.
const TALLEST_PINNED = 130;
const ROOM_FOR_A_TOAST = 72;
// The least that the bars around the list and one day of a single row take up.
const BARS_AND_ONE_DAY = 280;
// Left alone, FlashList draws and measures its first screenful two lines at a time.
const FIRST_DRAWING = { initialDrawBatchSize: 16 };

const renderLine = ({ item }) => LINES[item.type](item);
const keyOf = (line) => line.key;
const typeOf = (line) => line.type;

export function DayList({ shown, loadOlder, loadNewer, onTopDay }) {
	const { day, picked } = shown.view;
	const list = useRef(null);
	const [isDrawn, setIsDrawn] = useState(false);
	const [wasScrolled, setWasScrolled] = useState(false);
	const [pinnedDay, setPinnedDay] = useState(null);
	const [pinHeight, setPinHeight] = useState(SHORTEST_LINE);
	const { height } = useWindowDimensions();
	const lines = useMemo(() => {
		// A list opens on its first line. With nothing on or before `day`, that must be the oldest day's.
		const oldest = shown.days.at(-1);
		const days = !isDrawn && oldest.day > day ? [oldest] : withPickedDay(shown.days, picked);
		return days.flatMap((each) => linesOfDay(each, picked));
	}, [shown.days, day, picked, isDrawn]);
	// After a jump, even the first day of the diary can come to the top.
	const lastScreenful = lines.slice(-Math.ceil(height / SHORTEST_LINE));
	const isNearEnd = picked <= lastScreenful[0].day.day;
	const paddingBottom = isNearEnd ? height - BARS_AND_ONE_DAY : ROOM_FOR_A_TOAST;
	const place = usePlace(list, lines, paddingBottom);
	const noteReadersScroll = useChangesInView(list, place, shown, isDrawn ? lines : null);

	// A browser sends a last scroll event after a delay, by when the list may be gone.
	const isLive = () => isDrawn && list.current !== null;
	// Over the next day's header, it would put its date on that day's rows.
	const pinTopDay = () => setPinnedDay(place.dayAtEdge(pinHeight));

	function followPlace() {
		if (!isLive()) return;
		onTopDay(place.line().day.day);
		const { startIndex, endIndex } = list.current.computeVisibleIndices();
		// FlashList's own edge events fire once, and not again if one page leaves the edge still near.
		if (loadOlder && lines.length - endIndex < LINES_AHEAD) loadOlder();
		else if (startIndex < LINES_AHEAD) loadNewer?.();
	}
	useEffect(followPlace);

	function followScroll({ nativeEvent: { contentOffset } }) {
		if (!isLive()) return;
		if (place.noteScroll(contentOffset.y)) {
			noteReadersScroll(contentOffset.y);
			setWasScrolled(true);
		}
		pinTopDay();
		followPlace();
	}

	function followLayout() {
		if (!isLive()) return;
		place.noteLayout();
		pinTopDay();
	}

	const pinned =
		pinHeight <= TALLEST_PINNED && lines.find((line) => line.day.day === pinnedDay)?.day;
	const measurePin = ({ nativeEvent: { layout } }) =>
		setPinHeight((tallest) => Math.max(tallest, layout.height));

	// The header is pinned here because FlashList's own sticky headers can throw on a shrunken list.
	return (
		<View className="flex-1 web:follows-reading-order">
			<OwningList value={list}>
				<FlashList
					ref={list}
					data={lines}
					renderItem={renderLine}
					keyExtractor={keyOf}
					getItemType={typeOf}
					CellRendererComponent={ListCell}
					drawDistance={wasScrolled ? DRAWN_AHEAD.moving : DRAWN_AHEAD.still}
					overrideProps={FIRST_DRAWING}
					onLoad={() => setIsDrawn(true)}
					onScroll={followScroll}
					onCommitLayoutEffect={followLayout}
					keyboardDismissMode="on-drag"
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={{ paddingBottom }}
				/>
			</OwningList>
			{pinned && (
				<View className="absolute inset-x-0 top-0" onLayout={measurePin}>
					<DayHeader day={pinned} />
				</View>
			)}
		</View>
	);
}
