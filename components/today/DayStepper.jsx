import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { BAR_TITLE, TitleBar } from '@/components/ui/TitleBar';
import { useToday } from '@/hooks/useClock';
import { shiftDay } from '@/lib/days';
import { formatDay } from '@/lib/format';

export function DayStepper({ day, isPicking, onPick, onShow }) {
	const today = useToday();
	const title = formatDay(day, today);
	return (
		<TitleBar
			left={
				<IconButton
					label="Previous day"
					icon="chevron-back"
					onPress={() => onShow(shiftDay(day, -1))}
				/>
			}
			right={
				<IconButton
					label="Next day"
					icon="chevron-forward"
					disabled={day >= today}
					onPress={() => onShow(shiftDay(day, 1))}
				/>
			}
		>
			<View role="heading" aria-level={1} className="max-w-full">
				<Tappable
					aria-label={`${title}. Jump to a date`}
					aria-expanded={isPicking}
					className="flex-row items-center gap-1"
					onPress={onPick}
				>
					<Text variant="title" {...BAR_TITLE}>
						{title}
					</Text>
					<Icon name={isPicking ? 'chevron-up' : 'chevron-down'} size={16} />
				</Tappable>
			</View>
		</TitleBar>
	);
}
