import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { countCsvRows } from '@/storage/csvExport';
import { daysUnder } from '@/storage/days';

/** The rows that an export would have, by category. A covered screen does not count them again. */
export const useCsvRowCounts = (from, to) =>
	useQuery({
		queryKey: ['csv rows', from, to],
		queryFn: ({ signal }) => countCsvRows({ from, to, signal }),
		enabled: useIsFocused(),
		meta: { dependsOn: (key) => daysUnder(key) !== null },
	});
