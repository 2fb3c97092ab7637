import { View } from 'react-native';
import { openFinding } from '@/actions/patterns';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { CONFIDENCES } from '@/constants/analysis';
import { classNames } from '@/lib/classNames';
import { pictureOf } from '@/lib/patterns/rhythmWording';
import { wordFinding } from '@/lib/patterns/wording';
import { PairedBars } from './PairedBars';

const STEP_HEIGHTS = ['h-1.5', 'h-[9px]', 'h-3'];

function Sureness({ confidence, label }) {
	return (
		<View className="flex-1 flex-row items-center gap-1.5">
			<View className="flex-row items-end gap-0.5">
				{STEP_HEIGHTS.map((height, step) => (
					<View
						key={height}
						className={classNames(
							'w-1 rounded-sm',
							height,
							step <= CONFIDENCES.indexOf(confidence) ? 'bg-ink' : 'bg-line',
						)}
					/>
				))}
			</View>
			<Text variant="secondary" className="shrink">
				{label}
			</Text>
		</View>
	);
}

/** One sentence and a pair of bars. `children` end its last line. */
export function FindingSummary({ finding, children }) {
	const { exposed, unexposed, measure, direction, confidence } = finding;
	const { sentence, sureness, doubts } = wordFinding(finding);
	const fill = direction === 'more' ? 'bg-symptom' : 'bg-good';
	return (
		<View className="gap-2">
			<Text>{sentence}</Text>
			<PairedBars
				bars={[
					{ label: 'With it', fill, ...pictureOf(exposed, measure) },
					{ label: 'Without', fill: 'bg-muted', ...pictureOf(unexposed, measure) },
				]}
			/>
			{doubts.length > 0 && <Text variant="secondary">{doubts.join(' ')}</Text>}
			<View className="flex-row items-center gap-1">
				<Sureness confidence={confidence} label={sureness} />
				{children}
			</View>
		</View>
	);
}

/** A finding that opens the entries behind it. */
export function FindingButton({ finding, className }) {
	return (
		<Tappable className={className} onPress={() => openFinding(finding)}>
			<FindingSummary finding={finding}>
				<Text className="text-sm text-accent">Entries</Text>
				<Icon name="chevron-forward" tint="muted" size={16} />
			</FindingSummary>
		</Tappable>
	);
}
