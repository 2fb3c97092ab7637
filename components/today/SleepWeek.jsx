import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { classNames } from '@/lib/classNames';
import { sleepHours } from '@/lib/diary/sleep';
import { formatDayAs } from '@/lib/format';
import { formatHours } from '@/lib/words';

const TALLEST = 34;
const FULL_BAR_HOURS = 9;

export function SleepWeek({ week }) {
	const nights = week.map(({ day, entries }) => ({ day, hours: sleepHours(entries) }));
	const scale = TALLEST / Math.max(FULL_BAR_HOURS, ...nights.map(({ hours }) => hours));
	const spoken = nights.map(
		({ day, hours }) =>
			`${formatDayAs(day, 'EEEE')} ${hours === null ? 'not logged' : formatHours(hours)}`,
	);

	return (
		<View
			role="img"
			aria-label={`Last seven days: ${spoken.join(', ')}`}
			className="flex-row gap-0.5"
		>
			{nights.map(({ day, hours }, index) => (
				<View key={day} className="w-3 items-center gap-0.5 min-[360px]:w-4">
					<View
						className="w-full items-center justify-end border-b border-line"
						style={{ height: TALLEST + 1 }}
					>
						{hours !== null && (
							<View
								className={classNames(
									'w-2 rounded-sm',
									index === nights.length - 1 ? 'bg-sleep' : 'bg-sleep/60',
								)}
								style={{ height: Math.max(2, hours * scale) }}
							/>
						)}
					</View>
					<Text variant="caption" allowFontScaling={false} className="text-[11px] leading-[14px]">
						{formatDayAs(day, 'EEEEE')}
					</Text>
				</View>
			))}
		</View>
	);
}
