import { useState } from 'react';
import { View } from 'react-native';
import { removeAnalysis } from '@/actions/analyses';
import { ErrorText } from '@/components/ui/Announcement';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Heading, Text } from '@/components/ui/Text';
import { formatDayAs } from '@/lib/format';
import { countOf } from '@/lib/words';

const CONFIDENCE_WORDS = {
	low: 'Low confidence',
	medium: 'Medium confidence',
	high: 'High confidence',
};

function Observations({ analysis: { observations, plainWording } }) {
	return (
		<>
			{observations.length === 0 && <Text>No patterns stood out.</Text>}
			{observations.map(({ title, detail, confidence }, index) => (
				<View key={index} className="gap-0.5 border-t border-line pt-2">
					<Text variant="strong">{title}</Text>
					<Text className="text-sm">{detail}</Text>
					<Text variant="secondary">{CONFIDENCE_WORDS[confidence]}</Text>
				</View>
			))}
			<Text variant="caption" className="border-t border-line pt-2">
				These are patterns in what you logged, not causes, and not a diagnosis or medical advice.
				{plainWording && ' No language model was used: the server worded its own statistics.'}
			</Text>
		</>
	);
}

export function AnalysisCard({ analysis, isLatest, canRetry, onRetry }) {
	const { status, rangeStart, rangeEnd, entryCount, errorMessage } = analysis;
	const [isDeleting, setIsDeleting] = useState(false);
	const [isUnfolded, setIsUnfolded] = useState(false);
	const range = [rangeStart, rangeEnd].map((day) => formatDayAs(day, 'd MMM yyyy')).join(' – ');

	function confirmDelete() {
		setIsDeleting(false);
		removeAnalysis(analysis);
	}

	return (
		<Card className="gap-2 p-3">
			<View className="flex-row items-center">
				<View className="flex-1">
					<Heading variant="strong">{range}</Heading>
					<Text variant="secondary" aria-live="polite">
						{status === 'pending' ? 'Analysing…' : countOf(entryCount, 'entry', 'entries')}
					</Text>
				</View>
				<IconButton
					label="Delete analysis"
					icon="trash-outline"
					tint="muted"
					onPress={() => setIsDeleting(true)}
				/>
			</View>
			{status === 'done' &&
				(isLatest || isUnfolded ? (
					<Observations analysis={analysis} />
				) : (
					<Button label="Show observations" variant="plain" onPress={() => setIsUnfolded(true)} />
				))}
			{status === 'failed' && (
				<>
					<ErrorText>{`Analysis failed. ${errorMessage ?? ''}`}</ErrorText>
					<Button label="Retry" disabled={!canRetry} onPress={onRetry} />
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
