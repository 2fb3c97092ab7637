import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { ErrorText } from '@/components/ui/Announcement';
import { IconButton } from '@/components/ui/Button';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { useShieldedLayer } from '@/components/ui/TapShield';
import { Heading, Text } from '@/components/ui/Text';
import { useDays } from '@/hooks/data/useDays';
import { useLoggedYears } from '@/hooks/data/useHistory';
import { useToday } from '@/hooks/useClock';
import { unique } from '@/lib/collections';
import { monthEnd, shiftDay } from '@/lib/days';
import { formatDayAs } from '@/lib/format';
import { CalendarDay } from './CalendarDay';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const GRID_STYLE = { paddingLeft: 0, paddingRight: 0 };
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function WeekdayNames() {
	return (
		<View aria-hidden className="flex-row pb-1">
			{WEEKDAYS.map((name) => (
				<Text
					key={name}
					variant="caption"
					maxFontSizeMultiplier={1.3}
					className="flex-1 text-center text-[12px]"
				>
					{name}
				</Text>
			))}
		</View>
	);
}

/** A month at a time with its logged days marked, laid over whatever shares its parent. */
export function DiaryCalendar({ selected, onPick }) {
	useShieldedLayer();
	const today = useToday();
	const thisMonth = today.slice(0, 7);
	const thisYear = Number(today.slice(0, 4));
	const [month, setMonth] = useState(selected.slice(0, 7));
	const [first, last] = [`${month}-01`, monthEnd(month)];
	const logged = useDays(first, last);
	const years = unique([thisYear, thisYear - 1, ...(useLoggedYears().data ?? [])]).sort(
		(a, b) => b - a,
	);

	const marks = Object.fromEntries((logged.data ?? []).map(({ day }) => [day, { marked: true }]));
	marks[selected] = { ...marks[selected], selected: true };
	const showMonthOf = (day) => setMonth(day > today ? thisMonth : day.slice(0, 7));

	return (
		<ScrollView
			className="absolute inset-0 z-10 bg-page"
			contentContainerClassName="gap-1 px-1.5 pb-4 pt-1"
		>
			<ChipStrip label="Shortcuts" className="-mx-1.5" contentClassName="px-4">
				<Chip
					label="Today"
					aria-label="Go to today"
					icon="today-outline"
					onPress={() => onPick(today)}
				/>
				{years.map((year) => (
					<Chip
						key={year}
						label={String(year)}
						selected={month.startsWith(year)}
						onPress={() => showMonthOf(`${year}${first.slice(4)}`)}
					/>
				))}
			</ChipStrip>
			<View className="flex-row items-center">
				<IconButton
					label="Previous month"
					icon="chevron-back"
					onPress={() => showMonthOf(shiftDay(first, -1))}
				/>
				<Heading variant="strong" aria-live="polite" className="flex-1 text-center">
					{formatDayAs(first, 'MMMM yyyy')}
				</Heading>
				<IconButton
					label="Next month"
					icon="chevron-forward"
					disabled={month >= thisMonth}
					onPress={() => showMonthOf(shiftDay(last, 1))}
				/>
			</View>
			<Calendar
				key={month}
				initialDate={first}
				maxDate={today}
				firstDay={1}
				hideExtraDays
				markedDates={marks}
				customHeader={WeekdayNames}
				dayComponent={CalendarDay}
				style={GRID_STYLE}
				theme={GRID_THEME}
				onDayPress={({ dateString }) => onPick(dateString)}
			/>
			{logged.isError && (
				<ErrorText className="px-3">Could not read which days are logged.</ErrorText>
			)}
		</ScrollView>
	);
}
