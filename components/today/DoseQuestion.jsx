import { View } from 'react-native';
import { openRepeat } from '@/actions/navigation';
import { IconButton } from '@/components/ui/Button';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useNow, useUses24Hours } from '@/hooks/useClock';
import { titleOf } from '@/lib/diary/describe';
import { doseText, whenText } from '@/lib/logAgain/faces';
import { Question } from './Question';
import { SmallButton } from './SmallButton';

/** A medicine's recent doses to choose from, each with when it was last taken. */
export function DoseQuestion({ choices, onChoose, onClose }) {
	const now = useNow();
	const uses24Hours = useUses24Hours();
	const [medicine] = choices[0].entries;

	function choose(entries) {
		onClose();
		onChoose(entries);
	}

	return (
		<Question
			text={`${titleOf(medicine)}: which dose?`}
			beside={<SmallButton label="Another dose" onPress={() => openRepeat([medicine])} />}
			onCancel={onClose}
		>
			<View className="flex-row gap-1">
				<View className="flex-1 flex-row flex-wrap gap-1.5 pl-1">
					{choices.map(({ key, entries, time }) => (
						<Tappable
							key={key}
							className="max-w-full grow basis-[7rem] items-center rounded-card bg-ink/10 px-2 py-1.5"
							onPress={() => choose(entries)}
						>
							<Text variant="strong" className="text-center">
								{doseText(entries) || 'No dose noted'}
							</Text>
							<Text variant="caption" className="text-center text-ink">
								{`Taken ${whenText(time, now, uses24Hours)}`}
							</Text>
						</Tappable>
					))}
				</View>
				<IconButton label="Cancel" icon="close" tint="muted" onPress={onClose} />
			</View>
		</Question>
	);
}
