import { useState } from 'react';
import { ReadError } from '@/components/diary/ReadError';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Hint } from '@/components/ui/Hint';
import { Heading, Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { ANALYSIS } from '@/constants/analysis';
import { useAnalyses } from '@/hooks/data/useAnalyses';
import { useSettings } from '@/hooks/data/useSettings';
import { AnalysisCard } from './AnalysisCard';

const consentText = (includeNotes) =>
	[
		`Up to ${ANALYSIS.maxDays} days of your diary will leave this device: names, times, amounts and doses, intensities, durations, body areas, sleep and step counts.`,
		includeNotes
			? 'Your notes go too, because you ticked “Include notes”.'
			: 'Your notes stay here unless you tick “Include notes”.',
		'The server stores none of it, but may pass it to a language model, whose provider has its own terms. Nothing is sent unless you ask for an analysis.',
	].join('\n\n');

export function AnalysisSection({ days }) {
	const { aiConsentGiven } = useSettings().data;
	const { query, obstacle, isRunning, run } = useAnalyses(days);
	const [includeNotes, setIncludeNotes] = useState(false);
	const [awaitingConsent, setAwaitingConsent] = useState(null);
	const isBlocked = Boolean(obstacle) || isRunning;

	function send(request) {
		setAwaitingConsent(null);
		run(request);
	}
	const ask = (retriedId) =>
		(aiConsentGiven ? send : setAwaitingConsent)({ includeNotes, retriedId });

	return (
		<>
			<Card className="gap-2 p-3">
				<Heading variant="strong">Look for patterns</Heading>
				<Toggle
					role="checkbox"
					label="Include notes"
					value={includeNotes}
					onChange={setIncludeNotes}
				/>
				<Button label="Analyse with AI" disabled={isBlocked} onPress={() => ask()} />
				{obstacle && <Text variant="secondary">{obstacle}</Text>}
			</Card>
			{query.isError && <ReadError query={query} />}
			{query.data?.damaged && <Hint>Some past analyses could not be read.</Hint>}
			{query.data?.analyses.map((analysis, index) => (
				<AnalysisCard
					key={analysis.id}
					analysis={analysis}
					isLatest={index === 0}
					canRetry={!isBlocked}
					onRetry={() => ask(analysis.id)}
				/>
			))}
			{awaitingConsent && (
				<ConfirmDialog
					title="Send your entries for analysis?"
					message={consentText(includeNotes)}
					confirmLabel="Agree and send"
					variant="primary"
					onConfirm={() => send(awaitingConsent)}
					onCancel={() => setAwaitingConsent(null)}
				/>
			)}
		</>
	);
}
