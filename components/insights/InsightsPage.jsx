import { router } from 'expo-router';
import { ScrollView } from 'react-native';
import { ReadError } from '@/components/diary/ReadError';
import { SymptomChips } from '@/components/diary/SymptomChips';
import { Screen } from '@/components/frame/Screen';
import { IconButton } from '@/components/ui/Button';
import { Progress } from '@/components/ui/Progress';
import { TitleBar } from '@/components/ui/TitleBar';
import { useSymptomHistory } from '@/hooks/data/useSymptomHistory';
import { useChosenSymptom } from '@/hooks/useChosenSymptom';
import { DamageHint } from './DamageHint';

const goBack = () => (router.canDismiss() ? router.dismiss() : router.replace('/insights'));

function Contents({ from, children }) {
	const { query, history, progress, isCovered } = useSymptomHistory(from);
	const choice = useChosenSymptom(history);
	if (query.isError) return <ReadError query={query} />;
	return (
		<>
			<SymptomChips
				symptoms={choice.symptoms}
				keys={choice.keys}
				className="mb-2"
				onPress={choice.choose}
			/>
			<ScrollView contentContainerClassName="gap-3 px-4 pb-16">
				{isCovered ? (
					<>
						{children(history, choice.keys)}
						<DamageHint history={history} />
					</>
				) : (
					<Progress label="Reading your diary" progress={progress} />
				)}
			</ScrollView>
		</>
	);
}

/** The frame of a page that opens from Insights. */
export function InsightsFrame({ title, children }) {
	return (
		<Screen>
			<TitleBar
				title={title}
				left={<IconButton label="Back" icon="chevron-back" onPress={goBack} />}
			/>
			{children}
		</Screen>
	);
}

/** A page of counts. `children(history, keys)` may count any day since `from`. */
export function InsightsPage({ title, ...contents }) {
	return (
		<InsightsFrame title={title}>
			<Contents {...contents} />
		</InsightsFrame>
	);
}
