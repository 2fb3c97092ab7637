import { notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { logUnexpected } from '@/lib/errors';
import { onStoreChange } from '@/storage/changes';

// The default is a timer, which often puts a result off to the next frame.
notifyManager.setScheduler(queueMicrotask);

// Stored data is stale only when a write says so, and reading it never waits for a network.
export const queryClient = new QueryClient({
	queryCache: new QueryCache({ onError: logUnexpected }),
	defaultOptions: {
		queries: { staleTime: Infinity, retry: false, networkMode: 'always' },
		mutations: { retry: false, networkMode: 'always' },
	},
});

/** Reads again whatever depends on these stored keys, or everything when `keys` is null. */
export async function refreshQueries(keys) {
	const predicate = ({ meta }) => keys === null || (meta?.dependsOn && keys.some(meta.dependsOn));
	// A screen that is out of sight keeps what it shows, and reads again when it is next seen.
	queryClient.removeQueries({
		predicate: (query) => query.getObserversCount() === 0 && predicate(query),
	});
	// A read already under way may have missed the write.
	await queryClient.cancelQueries({ predicate });
	await queryClient.invalidateQueries({ predicate });
}

onStoreChange(refreshQueries);
