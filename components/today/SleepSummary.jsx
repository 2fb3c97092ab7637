import { View } from 'react-native';
import { CategoryIcon } from '@/components/diary/CategoryIcon';
import { Card } from '@/components/ui/Card';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { SLEEP_QUALITY_WORDS } from '@/constants/categories';
import { useUses24Hours } from '@/hooks/useClock';
import { qualityOf } from '@/lib/diary/nights';
import { isSleep, sleepHours } from '@/lib/diary/sleep';
import { formatSpan } from '@/lib/diary/sleepText';
import { countOf, formatHours } from '@/lib/words';
import { SleepSparkline } from './SleepWeek';

function factsOf(night, entries, uses24Hours) {
	if (!night) return ['No sleep logged'];
	const count = entries.filter(isSleep).length;
	return [
		formatSpan(night, uses24Hours),
		SLEEP_QUALITY_WORDS[qualityOf(night)],
		night.breaks.length > 0 && 'Broken',
		count > night.breaks.length + 1 && countOf(count, 'sleep'),
	].filter(Boolean);
}

/** The sleep card: the hours of the week's last day, and its main `night` if it has one. */
export function SleepSummary({ week, night, isOpen, onPress, children }) {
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
				<View className="flex-row flex-wrap gap-x-1.5">
					{factsOf(night, entries, uses24Hours).map((fact) => (
						<Text key={fact} variant="caption" className="max-w-full">
							{fact}
						</Text>
					))}
				</View>
			</Tappable>
			{children}
		</Card>
	);
}
