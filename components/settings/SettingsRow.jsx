import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';

export function SettingsRow({ label, detail, icon, isDanger, opensPage, ...props }) {
	return (
		<Tappable
			aria-label={label}
			className="min-h-12 flex-row items-center gap-3 px-4 py-2"
			{...props}
		>
			<Icon name={icon} tint={isDanger ? 'danger' : 'accent'} />
			<View className="flex-1">
				<Text className={isDanger && 'text-danger'}>{label}</Text>
				{detail && <Text variant="secondary">{detail}</Text>}
			</View>
			{opensPage && <Icon name="chevron-forward" tint="muted" size={16} />}
		</Tappable>
	);
}
