import { keepPreviousData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { ErrorText } from '@/components/ui/Announcement';
import { Text } from '@/components/ui/Text';
import { useDays } from '@/hooks/data/useDays';
import { useToday } from '@/hooks/useClock';
import { factsOf, levelOf } from '@/lib/report/dayFacts';
import { wholeMonth } from '@/lib/report/ranges';
import { CalendarDay } from './CalendarDay';
import { MarkLegend } from './MarkLegend';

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

/** A month's days, each marked by how the symptoms with these `keys` were, and the key to that. */
export function CalendarGrid({ month, keys, selected, onPick }) {
	const today = useToday();
	const { from, to } = wholeMonth(month);
	const { data = [], isError } = useDays(from, to, {
		enabled: useIsFocused(),
		placeholderData: keepPreviousData,
	});
	const levels = Object.fromEntries(data.map((day) => [day.day, levelOf(factsOf(day), keys)]));
	const selection = selected && { [selected]: { ...levels[selected], selected: true } };

	return (
		<>
			<Calendar
				key={month}
				initialDate={from}
				maxDate={today}
				firstDay={1}
				hideExtraDays
				markedDates={{ ...levels, ...selection }}
				customHeader={WeekdayNames}
				dayComponent={CalendarDay}
				style={GRID_STYLE}
				theme={GRID_THEME}
				onDayPress={({ dateString }) => onPick(dateString)}
			/>
			{isError ? (
				<ErrorText className="px-3">Could not read which days are logged.</ErrorText>
			) : (
				<MarkLegend
					hasUnrated={Object.values(levels).some(({ mark }) => mark === 'unrated')}
					className="px-3 pt-2"
				/>
			)}
		</>
	);
}
