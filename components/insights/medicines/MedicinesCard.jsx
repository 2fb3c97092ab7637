import { View } from 'react-native';
import { openMedicines } from '@/actions/insights';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Heading, Text } from '@/components/ui/Text';
import { sinceDiaryBegan } from '@/lib/report/history';
import { medicinesIn } from '@/lib/report/medicines';
import { lastWholeMonths } from '@/lib/report/ranges';
import {
	CHANGE_CAVEAT,
	changeText,
	dateText,
	FOLLOWED_TITLE,
	followedText,
} from '@/lib/report/wording';
import { Comparison } from './Comparison';

const MORE = 'All medicines, before and after';

/** The latest change to a daily medicine and the most used as-needed one, and the way to the rest. */
export function MedicinesCard({ history, keys }) {
	const scope = sinceDiaryBegan(history, { ...lastWholeMonths(12, history.to), keys });
	const {
		daily: [daily],
		asNeeded: [asNeeded],
	} = medicinesIn(history, scope);
	const change = daily?.changes.at(-1);
	return (
		<Card className="px-3">
			<View className="flex-row flex-wrap items-center justify-between gap-x-3 py-3">
				<Heading variant="strong">Medicines</Heading>
				<Text variant="caption">{`Since ${dateText(scope.from)}`}</Text>
			</View>
			{change && (
				<View className="gap-1 border-t border-line py-2.5">
					<View>
						<Text variant="strong">{daily.name}</Text>
						<Text className="text-sm">{changeText(change)}</Text>
					</View>
					<Comparison day={change.day} history={history} keys={keys} />
					<Text variant="caption">{CHANGE_CAVEAT}</Text>
				</View>
			)}
			{asNeeded && (
				<View className="border-t border-line py-2.5">
					<Text variant="strong">{asNeeded.name}</Text>
					<Text variant="caption">{FOLLOWED_TITLE}</Text>
					<Text className="text-sm">{followedText(asNeeded.followed)}</Text>
				</View>
			)}
			<Tappable
				className="min-h-12 flex-row items-center gap-2 border-t border-line py-2"
				aria-label={MORE}
				onPress={openMedicines}
			>
				<Text className="flex-1 text-accent">{MORE}</Text>
				<Icon name="chevron-forward" tint="muted" size={16} />
			</Tappable>
		</Card>
	);
}
