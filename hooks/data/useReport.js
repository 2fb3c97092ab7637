import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useUses24Hours } from '@/hooks/useClock';
import { findPatternsInSlices } from '@/lib/patterns/findPatterns';
import { within } from '@/lib/report/ranges';
import { buildReport } from '@/lib/report/report';
import { useSettings } from './useSettings';
import { useSymptomHistory } from './useSymptomHistory';

async function findingsIn(history, range, signal) {
	const days = within(history.days, range);
	const entries = days.flatMap((day) => day.entries);
	const dailySteps = days.flatMap((day) => day.steps ?? []);
	return (await findPatternsInSlices({ entries, dailySteps }, signal)).findings;
}

/**
 * The `report` for a choice: undefined while the diary is read, and null if nothing was logged. Its
 * patterns come a moment later, and only then it `isComplete`. `failed` is any query that did.
 */
export function useReport({ from, to, keys, hasEpisodes, hasNotes }) {
	const { query, history, progress, isCovered } = useSymptomHistory(from);
	const { comparedDay } = useSettings().data;
	const uses24Hours = useUses24Hours();
	const patterns = useQuery({
		queryKey: ['report findings', from, to, query.dataUpdatedAt],
		queryFn: ({ signal }) => findingsIn(history, { from, to }, signal),
		enabled: isCovered && !query.isPlaceholderData,
		gcTime: 0,
	});
	const findings = patterns.data;

	const report = useMemo(() => {
		const extras = { findings, hasEpisodes, hasNotes, comparedDay, uses24Hours };
		return isCovered ? buildReport(history, { from, to, keys }, extras) : undefined;
	}, [
		isCovered,
		history,
		from,
		to,
		keys,
		findings,
		hasEpisodes,
		hasNotes,
		comparedDay,
		uses24Hours,
	]);

	return {
		report,
		isComplete: patterns.isSuccess,
		symptoms: history?.symptoms ?? [],
		progress,
		failed: [query, patterns].find(({ isError }) => isError),
	};
}
