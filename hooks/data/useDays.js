import { useQuery } from '@tanstack/react-query';
import { canChangeDays, daysUnder, readChangedDays, readDays } from '@/storage/days';

const dependingOn = (from, to) => ({ dependsOn: (key) => canChangeDays(key, from, to) });

export const daysQuery = (from, to) => ({
	queryKey: ['days', from, to],
	queryFn: () => readDays(from, to),
	meta: dependingOn(from, to),
});

/** `{ from, to, days }` for what a write to a stored key changed. `daysUnder` must know the key. */
export const changedDaysQuery = (key) => ({
	queryKey: ['changedDays', key],
	queryFn: () => readChangedDays(key),
	meta: dependingOn(...daysUnder(key)),
});

/** The days in an inclusive range that hold anything or that a symptom reaches, oldest first. */
export const useDays = (from, to, options) => useQuery({ ...daysQuery(from, to), ...options });
