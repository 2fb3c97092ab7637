import { View } from 'react-native';
import { severityClasses } from '@/components/diary/SeverityBadge';
import { IconButton } from '@/components/ui/Button';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/constants/limits';
import { classNames } from '@/lib/classNames';
import { intensityWord } from '@/lib/diary/symptoms';
import { Question } from './Question';

const VALUES = Array.from({ length: LIMITS.intensity + 1 }, (_, value) => value);
const ANCHORS = [0, 2, 5, 8, 10];

/** Every intensity as a button of its own. */
export function IntensityScale({ question, beside, onRate, onCancel }) {
	return (
		<Question text={question} beside={beside} onCancel={onCancel}>
			<View className="-mx-0.5 flex-row flex-wrap">
				{VALUES.map((value) => (
					<Tappable
						key={value}
						aria-label={`Intensity ${value}`}
						accessibilityHint={intensityWord(value)}
						className="min-h-12 w-[16.66%] p-0.5"
						onPress={() => onRate(value)}
					>
						<View className="grow items-center justify-between overflow-hidden rounded-card bg-ink/10 pt-1">
							<Text
								variant="strong"
								maxFontSizeMultiplier={1.5}
								className="text-[18px] leading-[24px]"
							>
								{value}
							</Text>
							<Text
								allowFontScaling={false}
								className="h-3.5 text-[9px] leading-[11px] tracking-tight min-[360px]:text-[10px]"
							>
								{ANCHORS.includes(value) ? intensityWord(value) : ''}
							</Text>
							<View className={classNames('h-1 w-full', severityClasses(value).fill)} />
						</View>
					</Tappable>
				))}
				<IconButton
					label="Cancel"
					icon="close"
					tint="muted"
					className="w-[16.66%]"
					onPress={onCancel}
				/>
			</View>
		</Question>
	);
}
