import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { isBucketOf } from '@/storage/buckets';
import { ENTRIES } from '@/storage/entries';
import { readNames } from '@/storage/names';

/** Every name with its count. That reads the whole diary, so it waits while its screen is hidden. */
export const useNames = () =>
	useQuery({
		queryKey: ['nameCounts'],
		queryFn: readNames,
		enabled: useIsFocused(),
		meta: { dependsOn: isBucketOf(ENTRIES) },
	});
