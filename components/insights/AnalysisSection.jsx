import { useState } from 'react';
import { giveConsent } from '@/actions/analyses';
import { AnalysisConsent } from '@/components/diary/AnalysisConsent';
import { ReadError } from '@/components/diary/ReadError';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { Heading, Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { ANALYSIS } from '@/constants/analysis';
import { useAnalyses } from '@/hooks/data/useAnalyses';
import { useSettings } from '@/hooks/data/useSettings';
import { formatCount } from '@/lib/words';
import { AnalysisCard } from './AnalysisCard';

const FIRST_SHOWN = 3;
const MORE_SHOWN = 20;

/** `onReveal(node)` scrolls a view of this section into sight. */
export function AnalysisSection({ onReveal }) {
	const { aiConsentGiven } = useSettings().data;
	const { query, obstacle, canRun, askedAt, run } = useAnalyses();
	const [includeNotes, setIncludeNotes] = useState(false);
	const [awaitingConsent, setAwaitingConsent] = useState(null);
	const [shownCount, setShownCount] = useState(FIRST_SHOWN);
	const analyses = query.data?.analyses ?? [];

	const ask = (retriedId) =>
		(aiConsentGiven ? run : setAwaitingConsent)({ includeNotes, retriedId });

	function agree() {
		setAwaitingConsent(null);
		giveConsent(() => run(awaitingConsent));
	}

	const wasAskedHere = ({ createdAt }) => askedAt > 0 && Date.parse(createdAt) >= askedAt;

	return (
		<>
			<Card className="gap-1 p-3">
				<Heading variant="strong">Look further with AI</Heading>
				<Text variant="secondary">
					{`Sends up to ${ANALYSIS.maxDays} days to a server, where a language model can add latte and cheese up to dairy, or find stress in your notes.`}
				</Text>
				<Toggle
					role="checkbox"
					label="Include notes"
					value={includeNotes}
					onChange={setIncludeNotes}
				/>
				<Button label="Analyse with AI" disabled={!canRun} onPress={() => ask()} />
				{obstacle && (
					<Text variant="secondary" className="mt-1">
						{obstacle}
					</Text>
				)}
			</Card>
			{query.isError && <ReadError query={query} />}
			{query.data?.damaged && <Hint>Some past analyses could not be read.</Hint>}
			{analyses.slice(0, shownCount).map((analysis, index) => (
				<AnalysisCard
					key={analysis.id}
					analysis={analysis}
					isLatest={index === 0}
					canRetry={canRun}
					onRetry={() => ask(analysis.id)}
					onNews={index === 0 && wasAskedHere(analysis) ? onReveal : undefined}
				/>
			))}
			{analyses.length > shownCount && (
				<Button
					label={`Show older analyses (${formatCount(analyses.length - shownCount)})`}
					variant="plain"
					onPress={() => setShownCount(shownCount + MORE_SHOWN)}
				/>
			)}
			{awaitingConsent && (
				<AnalysisConsent
					includeNotes={includeNotes}
					confirmLabel="Agree and send"
					onConfirm={agree}
					onCancel={() => setAwaitingConsent(null)}
				/>
			)}
		</>
	);
}
