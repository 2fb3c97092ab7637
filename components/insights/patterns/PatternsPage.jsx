import { ScrollView } from 'react-native';
import { ReadError } from '@/components/diary/ReadError';
import { SymptomChips } from '@/components/diary/SymptomChips';
import { usePatterns } from '@/hooks/data/usePatterns';
import { useChosenSymptom } from '@/hooks/useChosenSymptom';
import { InsightsFrame } from '../InsightsPage';

function Contents({ hasChips, children }) {
	const query = usePatterns();
	const { symptoms, symptom, keys, choose } = useChosenSymptom(query.data?.patterns);
	if (query.isError) return <ReadError query={query} />;
	if (!query.data) return null;
	return (
		<>
			{hasChips && (
				<SymptomChips symptoms={symptoms} keys={keys} className="mb-2" onPress={choose} />
			)}
			<ScrollView
				tabIndex={0}
				automaticallyAdjustKeyboardInsets
				keyboardShouldPersistTaps="handled"
				contentContainerClassName="grow gap-3 px-4 pb-16 pt-1"
			>
				{children(query.data, symptom)}
			</ScrollView>
		</>
	);
}

/** A page about patterns. `children(study, summary)` gets the chosen symptom's summary, or null. */
export function PatternsPage({ title, ...contents }) {
	return (
		<InsightsFrame title={title}>
			<Contents {...contents} />
		</InsightsFrame>
	);
}
