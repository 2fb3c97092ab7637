import { View } from 'react-native';
import { Figures } from '@/components/ui/Figures';
import { TABULAR, Text } from '@/components/ui/Text';
import { intensityText } from '@/lib/diary/describe';
import { compareAround, RATE_DAYS } from '@/lib/report/beforeAfter';
import { ofLoggedDays, RATE_TITLE, rateText, tooEarlyText } from '@/lib/report/wording';
import { Bar } from '../Bar';

function Side({ label, side, fill }) {
	const { rate, symptomDays, loggedDays, usualIntensity } = side;
	return (
		<View accessible>
			<View className="flex-row items-center gap-2">
				<Text className="min-w-[3rem] text-sm">{label}</Text>
				<Bar share={rate / RATE_DAYS} className={fill} />
				<Text variant="strong" style={TABULAR} className="min-w-[2.25rem] text-right">
					{rateText(side)}
				</Text>
			</View>
			<Figures
				parts={[
					ofLoggedDays(symptomDays, loggedDays),
					usualIntensity && `usually ${intensityText(usualIntensity)}`,
				]}
			/>
		</View>
	);
}

/** The chosen symptoms before and after a day, as a pair of bars. */
export function Comparison({ day, history, keys }) {
	const comparison = compareAround(day, history, { to: history.to, keys });
	if (comparison.isTooEarly) return <Text variant="secondary">{tooEarlyText(comparison)}</Text>;
	return (
		<View className="gap-1">
			<Text variant="caption">{RATE_TITLE}</Text>
			<Side label="Before" side={comparison.before} fill="bg-muted" />
			<Side label="After" side={comparison.after} fill="bg-accent" />
		</View>
	);
}
