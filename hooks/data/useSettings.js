import { useQuery } from '@tanstack/react-query';
import { settingsQuery } from '@/actions/launchReads';

export const useSettings = () => useQuery(settingsQuery);
