import { useDeferredValue, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { DiaryCalendar } from '@/components/diary/DiaryCalendar';
import { Screen } from '@/components/frame/Screen';
import { IconButton } from '@/components/ui/Button';
import { TitleBar } from '@/components/ui/TitleBar';
import { useBackCloses } from '@/hooks/useBackCloses';
import { useToday } from '@/hooks/useClock';
import { classNames } from '@/lib/classNames';
import { TimelineFilter } from './TimelineFilter';
import { TimelineResults } from './TimelineResults';

const NO_FILTER = { categories: [], search: '' };

function Timeline() {
	const today = useToday();
	const [filter, setFilter] = useState(NO_FILTER);
	const [jump, setJump] = useState(null);
	const [isPicking, setIsPicking] = useState(false);
	const shownFilter = useDeferredValue(filter);
	useBackCloses(isPicking, () => setIsPicking(false));

	function toggleCalendar() {
		Keyboard.dismiss();
		setIsPicking(!isPicking);
	}

	function jumpTo(day) {
		setIsPicking(false);
		// The count makes a second jump to the same day scroll back to it.
		setJump({ day: day === today ? null : day, count: (jump?.count ?? 0) + 1 });
	}

	function changeFilter(next) {
		// A new search starts from the newest entry, wherever the list had jumped to.
		if (next.search !== filter.search) setJump(null);
		setFilter(next);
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
						onPress={toggleCalendar}
					/>
				}
			/>
			<View className="flex-1">
				<View
					aria-hidden={isPicking}
					className={classNames('flex-1', isPicking && 'web:invisible')}
				>
					<TimelineFilter filter={filter} onChange={changeFilter} />
					<TimelineResults
						jump={jump}
						filter={shownFilter}
						onClearFilter={() => changeFilter(NO_FILTER)}
					/>
				</View>
				{isPicking && <DiaryCalendar selected={jump?.day ?? today} onPick={jumpTo} />}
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
