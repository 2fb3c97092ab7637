import { useQuery } from '@tanstack/react-query';
import { daysQuery } from '@/actions/launchReads';

/** The days in an inclusive range that hold anything or that a symptom reaches, oldest first. */
export const useDays = (from, to, options) => useQuery({ ...daysQuery(from, to), ...options });
