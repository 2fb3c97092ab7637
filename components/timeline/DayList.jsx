import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { DamageNotice } from '@/components/diary/DamageNotice';
import { EntryRow } from '@/components/diary/EntryRow';
import { DayHeader } from './DayHeader';

const ROWS = {
	header: ({ day }) => <DayHeader day={day} />,
	entry: ({ entry }) => <EntryRow entry={entry} className="px-4" />,
	damage: () => (
		<View className="px-4 py-3">
			<DamageNotice />
		</View>
	),
};
const ROWS_AHEAD = 60;
const TALLEST_PINNED = 130;
const ROOM_FOR_A_TOAST = { paddingBottom: 64 };

const rowsOf = (day) => [
	{ type: 'header', key: day.day, day },
	...(day.damaged ? [{ type: 'damage', key: `${day.day} damage` }] : []),
	// With the day in its key, a moved entry does not drag the scroll position along with it.
	...day.shown.map((entry) => ({ type: 'entry', key: `${day.day} ${entry.id}`, entry })),
];

const keyOf = (row) => row.key;
const typeOf = (row) => row.type;

export function DayList({ days, loadOlder, loadNewer }) {
	const list = useRef(null);
	const [isDrawn, setIsDrawn] = useState(false);
	const [canPin, setCanPin] = useState(true);
	const rows = days.flatMap(rowsOf);
	const headerIndexes = rows.flatMap((row, index) => (row.type === 'header' ? index : []));

	// FlashList's own edge events fire once, and not again if one page leaves the edge still near.
	function loadNearEdges() {
		if (!isDrawn) return;
		const { startIndex, endIndex } = list.current.computeVisibleIndices();
		if (loadOlder && rows.length - endIndex < ROWS_AHEAD) loadOlder();
		else if (startIndex < ROWS_AHEAD) loadNewer?.();
	}
	useEffect(loadNearEdges);

	// With very large text a pinned header would leave no room for the rows.
	const unpinIfTall = ({ nativeEvent }) =>
		nativeEvent.layout.height > TALLEST_PINNED && setCanPin(false);
	const renderRow = ({ item, target }) =>
		target === 'StickyHeader' ? (
			<View onLayout={unpinIfTall}>{ROWS[item.type](item)}</View>
		) : (
			ROWS[item.type](item)
		);

	return (
		<FlashList
			ref={list}
			data={rows}
			renderItem={renderRow}
			keyExtractor={keyOf}
			getItemType={typeOf}
			stickyHeaderIndices={canPin ? headerIndexes : undefined}
			drawDistance={500}
			onLoad={() => setIsDrawn(true)}
			onScroll={loadNearEdges}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={ROOM_FOR_A_TOAST}
		/>
	);
}
