import { useQuery } from '@tanstack/react-query';
import { daysUnder, readDays } from '@/storage/days';

export const daysQuery = (from, to) => ({
	queryKey: ['days', from, to],
	queryFn: () => readDays(from, to),
	meta: {
		dependsOn(key) {
			const days = daysUnder(key);
			return days !== null && days[0] <= to && days[1] >= from;
		},
	},
});

/** The days that hold anything in an inclusive range, oldest first. */
export const useDays = (from, to, options) => useQuery({ ...daysQuery(from, to), ...options });
