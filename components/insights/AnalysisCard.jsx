import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { removeAnalysis } from '@/actions/analyses';
import { ErrorText } from '@/components/ui/Announcement';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Hint } from '@/components/ui/Hint';
import { Heading, Text } from '@/components/ui/Text';
import { useToday, useUses24Hours } from '@/hooks/useClock';
import { formatDayAs, formatMoment } from '@/lib/format';
import { countOf } from '@/lib/words';

const CONFIDENCE_WORDS = {
	low: 'Low confidence',
	medium: 'Medium confidence',
	high: 'High confidence',
};

function Observations({ analysis: { observations, plainWording, damaged } }) {
	return (
		<>
			{observations.length === 0 && !damaged && <Text>No patterns stood out.</Text>}
			{observations.map(({ title, detail, confidence }, index) => (
				<View key={index} className="gap-0.5 border-t border-line pt-2">
					<Text variant="strong">{title}</Text>
					<Text className="text-sm">{detail}</Text>
					<Text variant="secondary">{CONFIDENCE_WORDS[confidence]}</Text>
				</View>
			))}
			<Text variant="caption" className="border-t border-line pt-2">
				These are patterns in what you logged, not causes, and not a diagnosis or medical advice.
				{plainWording && ' No language model was used: these are the server’s statistics alone.'}
			</Text>
		</>
	);
}

/** `onNews` is given the card's view when it appears and when its answer comes. */
export function AnalysisCard({ analysis, isLatest, canRetry, onRetry, onNews }) {
	const { status, createdAt, rangeStart, rangeEnd, entryCount, errorMessage, damaged } = analysis;
	const [isDeleting, setIsDeleting] = useState(false);
	const [isUnfolded, setIsUnfolded] = useState(false);
	const today = useToday();
	const uses24Hours = useUses24Hours();
	const card = useRef(null);
	const range = [rangeStart, rangeEnd].map((day) => formatDayAs(day, 'd MMM yyyy')).join(' – ');
	const facts = [
		createdAt && formatMoment(createdAt, today, uses24Hours),
		entryCount !== null && countOf(entryCount, 'entry', 'entries').replace(' ', '\u00a0'),
	];

	const announce = useEffectEvent(() => onNews?.(card.current));
	useEffect(() => {
		announce();
	}, [status]);

	function confirmDelete() {
		setIsDeleting(false);
		removeAnalysis(analysis);
	}

	return (
		<Card ref={card} className="gap-2 p-3">
			<View className="flex-row items-center">
				<View className="flex-1">
					<Heading variant="strong">{range}</Heading>
					<Text variant="secondary" aria-live="polite">
						{status === 'pending' ? 'Analysing…' : facts.filter(Boolean).join(' · ')}
					</Text>
				</View>
				{status === 'done' && !isLatest && (
					<IconButton
						label={isUnfolded ? 'Hide observations' : 'Show observations'}
						icon={isUnfolded ? 'chevron-up-outline' : 'chevron-down-outline'}
						onPress={() => setIsUnfolded(!isUnfolded)}
					/>
				)}
				<IconButton
					label="Delete analysis"
					icon="trash-outline"
					tint="muted"
					onPress={() => setIsDeleting(true)}
				/>
			</View>
			{damaged && <Hint>Part of this analysis could not be read.</Hint>}
			{status === 'done' && (isLatest || isUnfolded) && <Observations analysis={analysis} />}
			{status === 'failed' && (
				<>
					<ErrorText>{`Analysis failed. ${errorMessage ?? ''}`}</ErrorText>
					<Button
						label="Retry"
						variant={isLatest ? 'primary' : 'plain'}
						disabled={!canRetry}
						onPress={onRetry}
					/>
				</>
			)}
			{isDeleting && (
				<ConfirmDialog
					title="Delete this analysis?"
					message={range}
					confirmLabel="Delete"
					onConfirm={confirmDelete}
					onCancel={() => setIsDeleting(false)}
				/>
			)}
		</Card>
	);
}
