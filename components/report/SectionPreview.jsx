import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FirstFew } from '@/components/ui/FirstFew';
import { Heading, Text } from '@/components/ui/Text';

const ROWS_AT_ONCE = 8;

const textOf = (cell) => (Array.isArray(cell) ? `${cell[0]} (${cell[1]})` : String(cell));

/** A table is too wide for a phone, so each cell goes under its column's title and they wrap. */
function Row({ row: [first, ...cells], columns: [, ...columns] }) {
	const [name, detail] = [first].flat();
	return (
		<View className="gap-1 border-t border-line py-2">
			<View className="flex-row flex-wrap items-baseline gap-x-2">
				<Text variant="strong" className="max-w-full">
					{name}
				</Text>
				{Boolean(detail) && <Text className="max-w-full text-sm">{detail}</Text>}
			</View>
			<View className="flex-row flex-wrap gap-x-4 gap-y-1">
				{cells.map(
					(cell, index) =>
						cell !== null && (
							<View key={index} accessible className="max-w-full">
								{cells.length === columns.length && (
									<Text variant="caption">{columns[index].title}</Text>
								)}
								<Text className="text-sm">{textOf(cell)}</Text>
							</View>
						),
				)}
			</View>
		</View>
	);
}

export function SectionPreview({ section: { title, columns, rows, note } }) {
	return (
		<Card className="px-3 pb-1">
			<Heading variant="strong" className="py-3">
				{title}
			</Heading>
			<FirstFew items={rows} count={ROWS_AT_ONCE} moreLabel="Show more">
				{(row, index) => <Row key={index} row={row} columns={columns} />}
			</FirstFew>
			{note && (
				<Text variant="caption" className="pb-2">
					{note}
				</Text>
			)}
		</Card>
	);
}
