import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading, Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/words';

const PAGE = 50;

export function Section({ title, detail, children }) {
	return (
		<View className="gap-1.5">
			<Heading variant="label">{title}</Heading>
			{Boolean(detail) && <Text variant="secondary">{detail}</Text>}
			{children}
		</View>
	);
}

/** A card of rows that shows its `first` few, and more on request. `what` names them in the plural. */
export function ShortList({ items, first, what, children: renderItem }) {
	const [limit, setLimit] = useState(first);
	// A button in place of one last row would save nothing.
	const shown = items.length > limit + 1 ? items.slice(0, limit) : items;
	const moreCount = Math.min(PAGE, items.length - shown.length);
	return (
		<Card>
			{shown.map((item, index) => (
				<View key={index} className={index > 0 ? 'border-t border-line' : undefined}>
					{renderItem(item)}
				</View>
			))}
			{moreCount > 0 && (
				<Button
					variant="plain"
					label={`Show ${formatCount(moreCount)} more ${what}`}
					className="rounded-none border-t border-line"
					onPress={() => setLimit(limit + PAGE)}
				/>
			)}
		</Card>
	);
}
