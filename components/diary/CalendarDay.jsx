import { View } from 'react-native';
import { pressedState } from '@/components/ui/Chip';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { classNames } from '@/lib/classNames';
import { formatDayAs } from '@/lib/format';

export function CalendarDay({ date, marking: { marked, selected = false } = {}, onPress }) {
	const today = useToday();
	const day = date.dateString;
	return (
		<Tappable
			aria-label={`${formatDayAs(day, 'EEEE d MMMM yyyy')}${marked ? ', logged' : ''}`}
			{...pressedState(selected)}
			disabled={day > today}
			className={classNames(
				'h-11 w-11 items-center justify-center rounded-full',
				selected && 'bg-accent-fill',
			)}
			onPress={() => onPress(date)}
		>
			<Text
				variant={day === today ? 'strong' : 'body'}
				maxFontSizeMultiplier={1.3}
				className={classNames(
					'text-[16px] leading-[20px]',
					day === today && 'text-accent',
					selected && 'text-on-fill',
				)}
			>
				{date.day}
			</Text>
			{marked && (
				<View
					className={classNames(
						'absolute bottom-1 h-1.5 w-1.5 rounded-full',
						selected ? 'bg-on-fill' : 'bg-accent',
					)}
				/>
			)}
		</Tappable>
	);
}
