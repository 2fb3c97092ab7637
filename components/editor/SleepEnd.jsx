import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { dayOf } from '@/lib/days';
import { formatDay } from '@/lib/format';
import { MomentInputs } from './MomentInputs';

const NUDGES = [
	{ minutes: -15, label: '−15', spoken: '15 minutes earlier' },
	{ minutes: 15, label: '+15', spoken: '15 minutes later' },
];

export function SleepEnd({ label, error, below, onNudge, ...inputs }) {
	const today = useToday();
	const { instant } = inputs.moment;
	return (
		<Field error={error} below={below}>
			<View className="flex-row flex-wrap items-center gap-2">
				<View className="max-w-full grow">
					<Text variant="strong">{label}</Text>
					{instant !== null && <Text variant="secondary">{formatDay(dayOf(instant), today)}</Text>}
				</View>
				{NUDGES.map((nudge) => (
					<Chip
						key={nudge.label}
						label={nudge.label}
						aria-label={`${label} ${nudge.spoken}`}
						disabled={instant === null}
						className="px-3"
						onPress={() => onNudge(nudge.minutes)}
					/>
				))}
			</View>
			<MomentInputs timeLabel={label} {...inputs} />
		</Field>
	);
}
