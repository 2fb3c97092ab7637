import { View } from 'react-native';
import { hapticTap } from '@/actions/haptics';
import { openWakeUp } from '@/actions/navigation';
import { changeSettings } from '@/actions/settings';
import { Button, IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/hooks/data/useSettings';
import { useToday, useUses24Hours } from '@/hooks/useClock';
import { dayOf, toIso } from '@/lib/days';
import { formatDate, formatTime } from '@/lib/format';

function remember(wentToBedAt) {
	hapticTap();
	changeSettings({ wentToBedAt });
}

export function BedtimeBar() {
	const today = useToday();
	const uses24Hours = useUses24Hours();
	const since = useSettings().data?.wentToBedAt;

	if (!since) {
		return (
			<Button
				label="Going to bed"
				icon="bed-outline"
				variant="plain"
				className="min-h-11 rounded-none border-t border-line"
				onPress={() => remember(toIso(Date.now()))}
			/>
		);
	}
	const date = dayOf(since) === today ? '' : `${formatDate(dayOf(since), today)}, `;
	return (
		<View className="flex-row flex-wrap items-center justify-end border-t border-line py-1 pl-3">
			<Text variant="secondary" className="grow basis-[7rem]">
				{`In bed since ${date}${formatTime(since, uses24Hours)}`}
			</Text>
			<Button label="I'm up" className="min-h-11" onPress={openWakeUp} />
			<IconButton
				label="Cancel going to bed"
				icon="close"
				tint="muted"
				onPress={() => remember(null)}
			/>
		</View>
	);
}
