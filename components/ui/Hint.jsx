import { View } from 'react-native';
import { useAnnouncement } from './Announcement';
import { Icon } from './Icon';
import { Text } from './Text';

/** Something worth knowing that does not stop the user. */
export function Hint({ children }) {
	useAnnouncement(children);
	if (!children) return null;
	return (
		<View role="status" className="flex-row gap-2">
			<Icon name="information-circle-outline" tint="caution" size={20} />
			<Text className="flex-1 text-sm">{children}</Text>
		</View>
	);
}
