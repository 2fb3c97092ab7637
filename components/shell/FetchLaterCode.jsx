import { useIsFetching } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchLazyComponents } from '@/components/ui/lazyComponent';

const AFTER_DRAWING_MS = 100;

/** Fetches the rest of the app once the first screen has what it needs, and again if that failed. */
export function FetchLaterCode() {
	const isReading = useIsFetching() > 0;
	useEffect(() => {
		if (isReading) return undefined;
		const timer = setTimeout(fetchLazyComponents, AFTER_DRAWING_MS);
		return () => clearTimeout(timer);
	}, [isReading]);
	return null;
}
