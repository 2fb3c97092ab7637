import { View } from 'react-native';
import { openEntry } from '@/actions/navigation';
import { Tappable } from '@/components/ui/Tappable';
import { TABULAR, Text } from '@/components/ui/Text';
import { CATEGORIES } from '@/constants/categories';
import { useUses24Hours } from '@/hooks/useClock';
import { classNames } from '@/lib/classNames';
import { detailsOf, figureOf, titleOf } from '@/lib/diary/describe';
import { dayVerdict } from '@/lib/diary/symptoms';
import { formatTime } from '@/lib/format';
import { CategoryIcon } from './CategoryIcon';

export function EntryRow({ entry, className }) {
	const uses24Hours = useUses24Hours();
	const time = formatTime(entry.occurredAt, uses24Hours);
	const details = detailsOf(entry, uses24Hours);
	const figure = figureOf(entry);
	const kind = entry.name && CATEGORIES[entry.category].label;

	return (
		<Tappable
			aria-label={[time, titleOf(entry), figure, details, kind].filter(Boolean).join(', ')}
			className={classNames(
				'min-h-14 flex-row flex-wrap content-center items-center gap-x-2 py-2',
				className,
			)}
			onPress={() => openEntry(entry)}
		>
			<Text
				variant="secondary"
				style={TABULAR}
				className={uses24Hours ? 'min-w-[2.6rem]' : 'min-w-[4.1rem]'}
			>
				{time}
			</Text>
			<View className="shrink grow basis-[10.6rem] flex-row items-center gap-2.5">
				<CategoryIcon category={entry.category} />
				<View className="flex-1">
					<View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
						<Text variant="strong" className="max-w-full">
							{titleOf(entry)}
						</Text>
						{figure && (
							<Text
								variant="strong"
								style={TABULAR}
								className={dayVerdict(entry.intensity) === 'bad' && 'text-danger'}
							>
								{figure}
							</Text>
						)}
					</View>
					{details !== '' && (
						<Text variant="secondary" numberOfLines={entry.note ? 3 : undefined}>
							{details}
						</Text>
					)}
				</View>
			</View>
		</Tappable>
	);
}
