import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { DiaryCalendar } from '@/components/diary/DiaryCalendar';
import { Screen } from '@/components/frame/Screen';
import { useBackCloses } from '@/hooks/useBackCloses';
import { useToday } from '@/hooks/useClock';
import { isDay } from '@/lib/days';
import { DayContents } from './DayContents';
import { DayStepper } from './DayStepper';
import { Dock } from './Dock';

export function TodayScreen() {
	const navigation = useNavigation();
	const params = useLocalSearchParams();
	const today = useToday();
	const [isPicking, setIsPicking] = useState(false);
	useBackCloses(isPicking, () => setIsPicking(false));

	// With no day of its own the screen follows the clock past midnight.
	const day = isDay(params.day) ? params.day : today;

	function show(next) {
		setIsPicking(false);
		navigation.setParams({ day: next === today ? undefined : next });
	}

	return (
		<Screen>
			<DayStepper
				day={day}
				isPicking={isPicking}
				onPick={() => setIsPicking(!isPicking)}
				onShow={show}
			/>
			<View className="flex-1">
				{isPicking ? (
					<DiaryCalendar selected={day} onPick={show} />
				) : (
					<>
						<DayContents key={day} day={day} />
						<Dock otherDay={day === today ? null : day} />
					</>
				)}
			</View>
		</Screen>
	);
}
