import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { analyse } from '@/actions/analyses';
import { findEndpoint } from '@/api/serverAddress';
import { ANALYSIS } from '@/constants/analysis';
import { useToday } from '@/hooks/useClock';
import { useOnline } from '@/hooks/useOnline';
import { firstAnalysedDay } from '@/lib/analysisRequest';
import { logUnexpected } from '@/lib/errors';
import { ANALYSES, failPendingAnalyses, isPending, readAnalyses } from '@/storage/analyses';
import { isBucketOf } from '@/storage/buckets';
import { useDays } from './useDays';

const countLogged = (days) => days.filter(({ entries }) => entries.length > 0).length;

function obstacleTo(loggedDays, isOnline) {
	if (loggedDays < ANALYSIS.minDays) {
		return `Needs at least ${ANALYSIS.minDays} days with entries. You have ${loggedDays} in the last ${ANALYSIS.maxDays} days.`;
	}
	return findEndpoint().problem ?? (isOnline ? null : 'Needs an internet connection');
}

/**
 * Past analyses and the way to `run` one. `obstacle` says why none can be asked for, and `askedAt`
 * is when this screen last asked, or 0.
 */
export function useAnalyses() {
	const today = useToday();
	const loggedDays = useDays(firstAnalysedDay(today), today, { select: countLogged });
	const obstacle = obstacleTo(loggedDays.data, useOnline());
	const query = useQuery({
		queryKey: ['analyses'],
		queryFn: readAnalyses,
		// Comparing a long list row by row costs more than drawing the few that show.
		structuralSharing: false,
		meta: { dependsOn: isBucketOf(ANALYSES) },
	});
	const mutation = useMutation({ mutationFn: analyse });
	const pendingId = query.data?.analyses.find(isPending)?.id;
	// The tab that asked may close while this one stays open. A failure is tried again at launch.
	useEffect(() => {
		if (pendingId) failPendingAnalyses().catch(logUnexpected);
	}, [pendingId]);

	return {
		query,
		obstacle,
		canRun: loggedDays.isSuccess && !obstacle && !mutation.isPending && !pendingId,
		askedAt: mutation.submittedAt,
		run: mutation.mutate,
	};
}
