import { useMutation, useQuery } from '@tanstack/react-query';
import { analyse } from '@/actions/analyses';
import { findEndpoint } from '@/api/analysis';
import { ANALYSIS } from '@/constants/analysis';
import { useOnline } from '@/hooks/useOnline';
import { ANALYSES, isPending, readAnalyses } from '@/storage/analyses';
import { isBucketOf } from '@/storage/buckets';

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
		meta: { dependsOn: isBucketOf(ANALYSES) },
	});
	const mutation = useMutation({ mutationFn: analyse });
	return {
		query,
		obstacle: obstacleTo(days, isOnline),
		isRunning: mutation.isPending || Boolean(query.data?.analyses.some(isPending)),
		run: mutation.mutate,
	};
}
