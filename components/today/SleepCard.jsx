import { View } from 'react-native';
import { CategoryIcon } from '@/components/diary/CategoryIcon';
import { Card } from '@/components/ui/Card';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { SLEEP_QUALITY_WORDS } from '@/constants/categories';
import { useUses24Hours } from '@/hooks/useClock';
import { joinDetails } from '@/lib/diary/describe';
import { qualityOf } from '@/lib/diary/nights';
import { isSleep, sleepHours } from '@/lib/diary/sleep';
import { formatSpan } from '@/lib/diary/sleepText';
import { countOf, formatHours } from '@/lib/words';
import { SleepSparkline } from './SleepWeek';

function captionOf(night, entries, uses24Hours) {
	if (!night) return 'No sleep logged';
	const count = entries.filter(isSleep).length;
	return joinDetails([
		formatSpan(night, uses24Hours),
		SLEEP_QUALITY_WORDS[qualityOf(night)],
		night.breaks.length > 0 && 'Broken',
		count > night.breaks.length + 1 && countOf(count, 'sleep'),
	]);
}

/** The sleep card: the hours of the week's last day, and its main `night` if it has one. */
export function SleepCard({ week, night, isOpen, onPress, children }) {
	const uses24Hours = useUses24Hours();
	const { entries } = week.at(-1);
	return (
		<Card className="grow flex-row">
			<Tappable
				aria-expanded={night ? isOpen : undefined}
				className="min-h-[52px] flex-1 justify-center py-1 pl-2.5 pr-1.5"
				onPress={onPress}
			>
				<View className="flex-row items-center gap-1">
					<CategoryIcon category="sleep" size={14} />
					<Text className="shrink grow font-strong text-sm">
						{night ? formatHours(sleepHours(entries)) : '–'}
					</Text>
					<SleepSparkline week={week} />
				</View>
				<Text variant="caption">{captionOf(night, entries, uses24Hours)}</Text>
			</Tappable>
			{children}
		</Card>
	);
}
