import { View } from 'react-native';
import { changeSettings } from '@/actions/settings';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateTimeInput } from '@/components/ui/DateTimeInput';
import { Heading, Text } from '@/components/ui/Text';
import { useSettings } from '@/hooks/data/useSettings';
import { CHANGE_CAVEAT } from '@/lib/report/wording';
import { Comparison } from './Comparison';

const chooseDay = (comparedDay) => changeSettings({ comparedDay });

export function ChosenDateCard({ history, keys }) {
	const { comparedDay } = useSettings().data;
	return (
		<Card className="gap-2 p-3">
			<View>
				<Heading variant="strong">Before and after any date</Heading>
				<Text variant="secondary">Such as the start of a diet or a new job.</Text>
			</View>
			<View className="flex-row flex-wrap items-center">
				<DateTimeInput
					mode="date"
					label="Date to compare around"
					value={comparedDay}
					onChange={chooseDay}
				/>
				{comparedDay && (
					<IconButton
						label="Clear the date"
						icon="close"
						tint="muted"
						onPress={() => chooseDay(null)}
					/>
				)}
			</View>
			{comparedDay && (
				<>
					<Comparison day={comparedDay} history={history} keys={keys} />
					<Text variant="caption">{CHANGE_CAVEAT}</Text>
				</>
			)}
		</Card>
	);
}
