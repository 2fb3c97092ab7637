import { FlashList } from '@shopify/flash-list';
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
const ROOM_FOR_A_TOAST = { paddingBottom: 64 };

const rowsOf = (day) => [
	{ type: 'header', key: day.day, day },
	...(day.damaged ? [{ type: 'damage', key: `${day.day} damage` }] : []),
	// With the day in its key, a moved entry does not drag the scroll position along with it.
	...day.shown.map((entry) => ({ type: 'entry', key: `${day.day} ${entry.id}`, entry })),
];

const renderRow = ({ item }) => ROWS[item.type](item);
const keyOf = (row) => row.key;
const typeOf = (row) => row.type;

export function DayList({ days, loadOlder, loadNewer }) {
	const rows = days.flatMap(rowsOf);
	const headerIndexes = rows.flatMap((row, index) => (row.type === 'header' ? index : []));
	return (
		<FlashList
			data={rows}
			renderItem={renderRow}
			keyExtractor={keyOf}
			getItemType={typeOf}
			stickyHeaderIndices={headerIndexes}
			drawDistance={600}
			onEndReached={() => loadOlder?.()}
			onEndReachedThreshold={4}
			onStartReached={() => loadNewer?.()}
			onStartReachedThreshold={4}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={ROOM_FOR_A_TOAST}
		/>
	);
}
