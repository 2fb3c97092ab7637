import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Figures } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { dayVerdict } from '@/lib/diary/symptoms';
import { formatDate, formatDay } from '@/lib/format';
import { monthText, ofLoggedDays } from '@/lib/report/wording';
import { formatHours } from '@/lib/words';

const VERDICTS = { good: 'Good day', bad: 'Bad day' };

const TITLES = {
	day: ({ from }, today) => formatDay(from, today),
	week: ({ from }, today) => `Week from ${formatDate(from, today)}`,
	month: monthText,
};

function dayValues({ days: [{ pain = null, mark } = {}], usualSleep }) {
	return [
		pain !== null && `Highest pain ${pain}`,
		VERDICTS[dayVerdict(pain)],
		usualSleep !== null && `${formatHours(usualSleep)} sleep`,
		pain === null && usualSleep === null && 'No pain or sleep values',
		mark === 'unrated' && 'Symptom not rated',
	];
}

const stretchValues = ({ symptomDays, loggedDays, daysMarked, usualSleep }) => [
	loggedDays ? ofLoggedDays(symptomDays, loggedDays) : 'Not logged',
	daysMarked.severe > 0 && `${daysMarked.severe} bad`,
	usualSleep !== null && `usually ${formatHours(usualSleep)} sleep`,
];

/** The figures of the chart's selected bar, between arrows to its neighbours. */
export function ChartReadout({ unit, points, index, onSelect }) {
	const today = useToday();
	const valuesOf = unit === 'day' ? dayValues : stretchValues;
	return (
		<View className="-mx-3 flex-row items-center border-t border-line">
			<IconButton
				label={`Earlier ${unit}`}
				icon="chevron-back"
				disabled={index === 0}
				onPress={() => onSelect(index - 1)}
			/>
			<View aria-live="polite" className="min-h-[68px] flex-1 justify-center">
				<Text variant="strong" className="text-center">
					{TITLES[unit](points[index], today)}
				</Text>
				<Figures parts={valuesOf(points[index])} className="justify-center" />
			</View>
			<IconButton
				label={`Later ${unit}`}
				icon="chevron-forward"
				disabled={index === points.length - 1}
				onPress={() => onSelect(index + 1)}
			/>
		</View>
	);
}
