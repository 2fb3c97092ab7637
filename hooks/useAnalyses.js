import { useMutation, useQuery } from '@tanstack/react-query';
import { findEndpoint, requestAnalysis } from '@/api/analysis';
import { ANALYSIS } from '@/constants/analysis';
import { STEPS } from '@/constants/categories';
import { buildAnalysisRequest, firstAnalysedDay } from '@/lib/analysisRequest';
import { dayOf } from '@/lib/days';
import { explain } from '@/lib/errors';
import {
	ANALYSES,
	deleteAnalysis,
	finishAnalysis,
	isPending,
	readAnalyses,
	startAnalysis,
} from '@/storage/analyses';
import { readDays } from '@/storage/days';
import { updateSettings } from '@/storage/settings';
import { isShelfOf } from '@/storage/shelves';
import { reportingFailure } from './notices';
import { useOnline } from './useOnline';

let underWay = null;

export const abandonAnalysis = () => underWay?.abort();

const analyse = reportingFailure(async ({ includeNotes, retriedId }) => {
	await updateSettings({ aiConsentGiven: true });
	const today = dayOf(Date.now());
	const body = buildAnalysisRequest(await readDays(firstAnalysedDay(today), today), {
		today,
		includeNotes,
	});
	const entryCount = body.entries.filter(({ category }) => category !== STEPS.key).length;
	const id = await startAnalysis({ ...body, entryCount }, retriedId);

	underWay = new AbortController();
	const outcome = await requestAnalysis(body, underWay).then(
		(reply) => ({ ...reply, status: 'done', errorMessage: null }),
		(error) => ({ status: 'failed', errorMessage: explain(error, 'The analysis failed.') }),
	);
	await finishAnalysis(id, outcome);
});

export const removeAnalysis = reportingFailure(async (analysis) => {
	await deleteAnalysis(analysis.id);
	if (isPending(analysis)) abandonAnalysis();
});

function obstacleTo(days, isOnline) {
	const logged = days.filter(({ entries }) => entries.length > 0).length;
	if (logged < ANALYSIS.minDays) {
		return `Needs at least ${ANALYSIS.minDays} days with entries. You have ${logged} in the last ${ANALYSIS.maxDays} days.`;
	}
	return findEndpoint().problem ?? (isOnline ? null : 'Needs an internet connection');
}

/**
 * Past analyses and the way to ask for one. `days` are those that it would cover, and `obstacle`
 * says why it cannot be asked for. Calling `run` records consent, so ask the user first.
 */
export function useAnalyses(days) {
	const isOnline = useOnline();
	const query = useQuery({
		queryKey: ['analyses'],
		queryFn: readAnalyses,
		meta: { dependsOn: isShelfOf(ANALYSES) },
	});
	const mutation = useMutation({ mutationFn: analyse });
	return {
		query,
		obstacle: obstacleTo(days, isOnline),
		isRunning: mutation.isPending || Boolean(query.data?.analyses.some(isPending)),
		run: mutation.mutate,
	};
}
