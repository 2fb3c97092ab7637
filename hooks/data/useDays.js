import { useQuery } from '@tanstack/react-query';
import { canChangeDays, readDays } from '@/storage/days';

/** The days in an inclusive range that hold anything or that a symptom reaches, oldest first. */
export const useDays = (from, to, options) =>
	useQuery({
		queryKey: ['days', from, to],
		queryFn: () => readDays(from, to),
		meta: { dependsOn: (key) => canChangeDays(key, from, to) },
		...options,
	});
