import { View } from 'react-native';
import { pressedState } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { SLEEP_QUALITY_WORDS } from '@/constants/categories';
import { classNames } from '@/lib/classNames';

/** Optional: tapping the chosen quality again clears it. */
export function QualityField({ value, onChange }) {
	return (
		<Field label="Quality">
			<View role="group" aria-label="Quality" className="flex-row flex-wrap gap-1.5">
				{Object.entries(SLEEP_QUALITY_WORDS).map(([number, word]) => {
					const isChosen = Number(number) === value;
					return (
						<Tappable
							key={number}
							aria-label={`Quality ${number}, ${word}`}
							{...pressedState(isChosen)}
							className={classNames(
								'grow items-center rounded-card px-1 py-1',
								isChosen ? 'bg-accent-fill' : 'bg-card',
							)}
							onPress={() => onChange(isChosen ? null : Number(number))}
						>
							<Text variant="strong" className={isChosen && 'text-on-fill'}>
								{number}
							</Text>
							<Text className={classNames('text-xs', isChosen && 'text-on-fill')}>{word}</Text>
						</Tappable>
					);
				})}
			</View>
		</Field>
	);
}
