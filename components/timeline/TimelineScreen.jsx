import { useScrollToTop } from 'expo-router';
import { useImperativeHandle, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { DiaryCalendar } from '@/components/diary/DiaryCalendar';
import { Screen } from '@/components/frame/Screen';
import { IconButton } from '@/components/ui/Button';
import { TitleBar } from '@/components/ui/TitleBar';
import { useBackCloses } from '@/hooks/useBackCloses';
import { NO_FILTER, useTimelineView } from '@/hooks/useTimelineView';
import { classNames } from '@/lib/classNames';
import { TimelineFilter } from './TimelineFilter';
import { TimelineResults } from './TimelineResults';

function Timeline() {
	const { view, changeFilter, jumpTo, goToTop, topDay, noteTopDay } = useTimelineView();
	const [calendarDay, setCalendarDay] = useState(null);
	const isPicking = calendarDay !== null;
	const closeCalendar = () => setCalendarDay(null);
	useBackCloses(isPicking, closeCalendar);

	const secondTabPress = useRef(null);
	useScrollToTop(secondTabPress);
	useImperativeHandle(secondTabPress, () => ({
		scrollToTop() {
			closeCalendar();
			goToTop();
		},
	}));

	function openCalendar() {
		Keyboard.dismiss();
		setCalendarDay(topDay());
	}

	function pick(day) {
		closeCalendar();
		jumpTo(day);
	}

	return (
		<>
			<TitleBar
				title="Timeline"
				right={
					<IconButton
						label="Jump to a date"
						icon={isPicking ? 'close' : 'calendar-outline'}
						aria-expanded={isPicking}
						onPress={isPicking ? closeCalendar : openCalendar}
					/>
				}
			/>
			<View className="flex-1">
				<View aria-hidden={isPicking} className={classNames('flex-1', isPicking && 'web:covered')}>
					<TimelineFilter filter={view.filter} onChange={changeFilter} />
					<TimelineResults
						view={view}
						onTopDay={noteTopDay}
						onClearFilter={() => changeFilter(NO_FILTER)}
					/>
				</View>
				{isPicking && <DiaryCalendar selected={calendarDay} onPick={pick} />}
			</View>
		</>
	);
}

export function TimelineScreen() {
	return (
		<Screen>
			<Timeline />
		</Screen>
	);
}
