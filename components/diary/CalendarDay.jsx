import { View } from 'react-native';
import { pressedState } from '@/components/ui/Chip';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { classNames } from '@/lib/classNames';
import { formatDayAs } from '@/lib/format';
import { levelText } from '@/lib/report/wording';
import { MARK_LOOKS } from './dayMarks';

export function CalendarDay({ date, marking: { selected = false, ...level } = {}, onPress }) {
	const today = useToday();
	const day = date.dateString;
	const look = MARK_LOOKS[level.mark];
	return (
		<Tappable
			aria-label={
				formatDayAs(day, 'EEEE d MMMM yyyy') + (look ? `, logged, ${levelText(level)}` : '')
			}
			{...pressedState(selected)}
			disabled={day > today}
			className={classNames(
				'h-11 w-11 items-center justify-center rounded-[13px]',
				selected && 'border-2 border-accent',
			)}
			onPress={() => onPress(date)}
		>
			<View className={classNames('h-9 w-9 items-center justify-center rounded-card', look?.fill)}>
				<Text
					variant={day === today ? 'strong' : 'body'}
					maxFontSizeMultiplier={1.3}
					className={classNames(
						'text-[16px] leading-[20px]',
						look?.text ?? 'text-muted',
						day === today && 'underline',
					)}
				>
					{date.day}
				</Text>
			</View>
		</Tappable>
	);
}
