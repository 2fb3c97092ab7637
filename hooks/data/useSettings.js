import { useQuery } from '@tanstack/react-query';
import { isBucketOf } from '@/storage/buckets';
import { readSettings, SETTINGS } from '@/storage/settings';

export const useSettings = () =>
	useQuery({
		queryKey: ['settings'],
		queryFn: readSettings,
		meta: { dependsOn: isBucketOf(SETTINGS) },
	});
