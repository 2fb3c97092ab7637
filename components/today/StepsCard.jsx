import { View } from 'react-native';
import { openSteps } from '@/actions/navigation';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { STEPS } from '@/constants/categories';
import { useSettings } from '@/hooks/data/useSettings';
import { formatCount } from '@/lib/words';

const SOURCES = { manual: 'Manual', health: 'From your phone' };

export function StepsCard({ day, steps }) {
	const isDenied = useSettings().data?.healthPermission === 'denied';
	const invitesTyping = !steps || (isDenied && steps.source === 'health');
	const icon = <Icon name={STEPS.icon} tint="steps" size={steps ? 14 : 18} />;
	return (
		<Tappable
			className="min-h-[52px] grow justify-center rounded-card bg-card py-1 pl-2.5 pr-1"
			onPress={() => openSteps(day)}
		>
			{steps && (
				<>
					<View className="flex-row items-center gap-1">
						{icon}
						<Text variant="caption" className="shrink">
							<Text className="font-strong text-sm">{formatCount(steps.count)}</Text>
							{steps.count === 1 ? ' step' : ' steps'}
						</Text>
					</View>
					<Text variant="caption">{SOURCES[steps.source]}</Text>
				</>
			)}
			{invitesTyping && (
				<View className="flex-row items-center gap-1.5">
					{!steps && icon}
					<Text className="shrink text-xs text-accent">Add steps manually</Text>
				</View>
			)}
		</Tappable>
	);
}
