import { cancelBedtime, goToBed } from '@/actions/bedtime';
import { openWakeUp } from '@/actions/navigation';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useToday, useUses24Hours } from '@/hooks/useClock';
import { dayOf } from '@/lib/days';
import { formatDate, formatTime } from '@/lib/format';

export function BedtimeButton() {
	return (
		<Tappable
			aria-label="Going to bed"
			className="items-center justify-center border-l border-line px-1.5"
			onPress={() => goToBed()}
		>
			<Icon name="bed-outline" size={18} />
			<Text className="text-center text-[0.6875rem] leading-[0.8125rem] text-accent">
				{'Going\nto bed'}
			</Text>
		</Tappable>
	);
}

export function BedtimeBar({ since }) {
	const today = useToday();
	const uses24Hours = useUses24Hours();
	const unbroken = formatDate(dayOf(since), today).replace(/ /g, '\u00a0');
	const date = dayOf(since) === today ? '' : `${unbroken}, `;
	return (
		<Card className="flex-row flex-wrap items-center justify-end pl-2.5">
			<Text className="grow basis-[7rem] py-0.5 pr-2 text-sm">
				{`In bed since ${date}${formatTime(since, uses24Hours)}`}
			</Text>
			<Button label="I'm up" className="min-h-11" onPress={openWakeUp} />
			<IconButton
				label="Cancel going to bed"
				icon="close"
				tint="muted"
				onPress={() => cancelBedtime()}
			/>
		</Card>
	);
}
