import { View } from 'react-native';
import { Figures } from '@/components/ui/Figures';
import { TABULAR, Text } from '@/components/ui/Text';
import { episodeFigures, monthText, ofLoggedDays, partMonthText } from '@/lib/report/wording';
import { countOf } from '@/lib/words';
import { MonthStrip } from './MonthStrip';

export const MEDICINE_KEY = {
	label: 'As-needed medicine',
	shape: 'h-1.5 w-1.5 rounded-full bg-medication',
};

/** The contents of a month's row. Whatever holds it is named by `monthSentence`. */
export function MonthFigures({ month }) {
	const { loggedDays, symptomDays, medicineDays, episodes, days } = month;
	const part = partMonthText(month);
	return (
		<View className="gap-0.5">
			<View>
				<View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
					<Text variant="strong" className="max-w-full">
						{monthText(month)}
					</Text>
					<Text style={TABULAR} className="max-w-full">
						{loggedDays ? ofLoggedDays(symptomDays, loggedDays) : 'Not logged'}
					</Text>
				</View>
				{part && <Text variant="caption">{part}</Text>}
			</View>
			{loggedDays > 0 && (
				<View className="flex-row flex-wrap items-start justify-end gap-x-1">
					<View className="shrink grow basis-[11.5rem] pt-1.5">
						<MonthStrip days={days} />
					</View>
					<View className="min-w-[4.25rem] flex-row items-center justify-end gap-1">
						<View className={MEDICINE_KEY.shape} />
						<Text variant="secondary" style={TABULAR}>
							{countOf(medicineDays, 'day')}
						</Text>
					</View>
				</View>
			)}
			{episodes.length > 0 && <Figures parts={episodeFigures(month)} />}
		</View>
	);
}
