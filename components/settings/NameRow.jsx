import { router } from 'expo-router';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { TABULAR, Text } from '@/components/ui/Text';
import { classNames } from '@/lib/classNames';
import { isolated } from '@/lib/direction';
import { countOf, formatCount, listOf } from '@/lib/words';

export function NameRow({ item: { name, count, spellings, entryId }, isFirst, isLast }) {
	const others = spellings.slice(1).map((spelling) => isolated(spelling.name));
	const also = others.length > 0 && `Also written ${listOf(others)}`;
	return (
		<Tappable
			aria-label={[name, countOf(count, 'entry', 'entries'), also].filter(Boolean).join(', ')}
			className={classNames(
				'mx-4 min-h-12 flex-row items-center gap-2 bg-card py-2 pl-4 pr-3',
				isFirst ? 'rounded-t-card' : 'border-t border-line',
				isLast && 'rounded-b-card',
			)}
			onPress={() => router.navigate({ pathname: '/rename', params: { entry: entryId } })}
		>
			<View className="flex-1">
				<Text>{isolated(name)}</Text>
				{also && <Text variant="secondary">{also}</Text>}
			</View>
			<Text variant="secondary" style={TABULAR}>
				{formatCount(count)}
			</Text>
			<Icon name="chevron-forward" tint="muted" size={16} />
		</Tappable>
	);
}
