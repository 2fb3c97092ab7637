import { View } from 'react-native';
import { openSteps } from '@/actions/navigation';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { STEPS } from '@/constants/categories';
import { useSettings } from '@/hooks/data/useSettings';
import { countOf } from '@/lib/words';

const SOURCES = { manual: 'Manual', health: 'From your phone' };

export function StepsCard({ day, steps }) {
	const isDenied = useSettings().data?.healthPermission === 'denied';
	const invitesTyping = !steps || (isDenied && steps.source === 'health');
	return (
		<Tappable
			className="min-h-12 flex-row items-center gap-2.5 rounded-card bg-card px-3 py-2"
			onPress={() => openSteps(day)}
		>
			<Icon name={STEPS.icon} tint="steps" />
			<View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
				{steps && <Text variant="strong">{countOf(steps.count, 'step')}</Text>}
				{steps && <Text variant="secondary">{SOURCES[steps.source]}</Text>}
				{invitesTyping && <Text className="shrink text-accent">Add steps manually</Text>}
			</View>
			<Icon name="chevron-forward" tint="muted" size={16} />
		</Tappable>
	);
}
