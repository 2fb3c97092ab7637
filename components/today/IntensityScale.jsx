import { View } from 'react-native';
import { useAnnouncement } from '@/components/ui/Announcement';
import { IconButton } from '@/components/ui/Button';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/constants/limits';

const VALUES = Array.from({ length: LIMITS.intensity + 1 }, (_, value) => value);

/** Every intensity as a button of its own. It opens above the chips, so none of them moves. */
export function IntensityScale({ symptom, onRate, onCancel }) {
	const question = `${symptom.name}: how strong?`;
	useAnnouncement(question);
	return (
		<View role="group" aria-label={question} className="gap-1 border-b border-line px-2.5 py-2">
			<Text variant="label" className="px-1">
				{question}
			</Text>
			<View className="flex-row flex-wrap">
				{VALUES.map((value) => (
					<View key={value} className="w-[16.66%] p-0.5">
						<Tappable
							aria-label={`Intensity ${value}`}
							className="items-center justify-center rounded-card bg-accent-fill"
							onPress={() => onRate(symptom, value)}
						>
							<Text
								variant="strong"
								maxFontSizeMultiplier={1.5}
								className="text-[18px] leading-[24px] text-on-fill"
							>
								{value}
							</Text>
						</Tappable>
					</View>
				))}
				<IconButton
					label="Cancel"
					icon="close"
					tint="muted"
					className="w-[16.66%]"
					onPress={onCancel}
				/>
			</View>
		</View>
	);
}
