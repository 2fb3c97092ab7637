import { View } from 'react-native';
import { useAnnouncement } from '@/components/ui/Announcement';
import { Text } from '@/components/ui/Text';
import { useBackCloses } from '@/hooks/useBackCloses';

/** A question that opens in place, with its answers beneath and an optional control `beside` it. */
export function Question({ text, beside, onCancel, children }) {
	useAnnouncement(text);
	useBackCloses(true, onCancel);
	return (
		<View role="group" aria-label={text} className="gap-1 p-2">
			<View className="flex-row flex-wrap items-center justify-between">
				<Text variant="label" className="shrink grow basis-[9rem] px-1 text-ink">
					{text}
				</Text>
				{beside}
			</View>
			{children}
		</View>
	);
}
