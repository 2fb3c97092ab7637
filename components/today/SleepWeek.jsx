import { View } from 'react-native';
import { TABULAR, Text } from '@/components/ui/Text';
import { classNames } from '@/lib/classNames';
import { sum } from '@/lib/collections';
import { sleepHours } from '@/lib/diary/sleep';
import { formatDayAs } from '@/lib/format';
import { countOf, formatHours, formatTenths } from '@/lib/words';

const FULL_BAR_HOURS = 9;

function barsOf(week, tallest) {
	const totals = week.map(({ entries }) => sleepHours(entries));
	const scale = tallest / Math.max(FULL_BAR_HOURS, ...totals);
	return totals.map((hours, index) => {
		const fill = index === week.length - 1 ? 'bg-sleep' : 'bg-sleep/60';
		return {
			day: week[index].day,
			hours,
			fill: hours === null ? 'bg-line' : fill,
			height: Math.max(2, hours * scale),
		};
	});
}

function spoken(bars) {
	const hoursText = (hours) => (hours === null ? 'not logged' : formatHours(hours));
	return bars.map(({ day, hours }) => `${formatDayAs(day, 'EEEE')} ${hoursText(hours)}`).join(', ');
}

export function SleepSparkline({ week }) {
	const bars = barsOf(week, 14);
	return (
		<View
			role="img"
			aria-label={`Last seven days: ${spoken(bars)}`}
			className="h-3.5 flex-row items-end gap-px min-[360px]:mr-1 min-[360px]:gap-0.5"
		>
			{bars.map(({ day, fill, height }) => (
				<View key={day} className={classNames('w-[3px] rounded-sm', fill)} style={{ height }} />
			))}
		</View>
	);
}

export function SleepWeek({ week }) {
	const bars = barsOf(week, 44);
	const logged = bars.flatMap(({ hours }) => hours ?? []);
	return (
		<>
			<View accessible role="img" aria-label={spoken(bars)} className="flex-row items-end">
				{bars.map(({ day, hours, fill, height }) => (
					<View key={day} className="flex-1 items-center gap-1">
						<Text allowFontScaling={false} className="text-[12px] leading-[14px]" style={TABULAR}>
							{hours === null ? '–' : formatTenths(hours)}
						</Text>
						<View className={classNames('w-5 rounded', fill)} style={{ height }} />
						<Text allowFontScaling={false} className="text-[11px] leading-[14px] text-muted">
							{formatDayAs(day, 'EEE')}
						</Text>
					</View>
				))}
			</View>
			<Text variant="secondary" className="text-center">
				{`Average ${formatHours(sum(logged) / logged.length)} over ${countOf(logged.length, 'logged day')}`}
			</Text>
		</>
	);
}
