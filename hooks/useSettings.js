import { useQuery } from '@tanstack/react-query';
import { readSettings, SETTINGS, updateSettings } from '@/storage/settings';
import { isShelfOf } from '@/storage/shelves';
import { reportingFailure } from './notices';

export const useSettings = () =>
	useQuery({
		queryKey: ['settings'],
		queryFn: readSettings,
		meta: { dependsOn: isShelfOf(SETTINGS) },
	});

export const changeSettings = reportingFailure(updateSettings);
