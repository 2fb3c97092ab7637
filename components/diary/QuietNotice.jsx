import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';

/** A note that waits to be read. `choices` maps each button's label to what it does. */
export function QuietNotice({ icon, tint = 'muted', choices, children }) {
	return (
		<View className="rounded-card border border-line px-3 pt-3">
			<View className="flex-row gap-2">
				<Icon name={icon} tint={tint} size={20} />
				<View className="flex-1 gap-2">{children}</View>
			</View>
			<View className="-mr-3 min-h-12 flex-row flex-wrap justify-end">
				{Object.entries(choices).map(([label, choose]) => (
					<Button key={label} label={label} variant="plain" onPress={() => choose()} />
				))}
			</View>
		</View>
	);
}
