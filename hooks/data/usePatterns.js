import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useToday } from '@/hooks/useClock';
import { shiftDay } from '@/lib/days';
import { studyInSlices } from '@/lib/patterns/findPatterns';
import { lastLoggedYear } from '@/lib/patterns/span';
import { historyRange } from '@/lib/report/history';
import { daysUnder, walkDays } from '@/storage/days';
import { historyQuery } from './useSymptomHistory';

function holdsAYear(days) {
	const dates = days.filter(({ entries }) => entries.length > 0).map(({ day }) => day);
	return lastLoggedYear(dates).length < dates.length;
}

/** The rows of the `recent` days, and of older ones where a break leaves those short of a year. */
async function readLastLoggedYear(recent, signal) {
	const days = [...recent.days].reverse();
	if (!holdsAYear(days)) {
		for await (const slice of walkDays({ to: shiftDay(recent.from, -1), signal })) {
			days.push(...slice.days);
			if (holdsAYear(days)) break;
		}
	}
	return {
		entries: days.flatMap(({ entries }) => entries),
		dailySteps: days.flatMap(({ steps }) => steps ?? []),
	};
}

/** What `studyInSlices` gives for the diary. A covered screen works nothing out. */
export function usePatterns() {
	const today = useToday();
	const recent = historyQuery(historyRange(today, today));
	// The read is shared with the rest of Insights. Unwatched, a change of range would cancel it.
	useQuery({ ...recent, enabled: false, notifyOnChangeProps: [] });
	return useQuery({
		queryKey: ['patterns', today],
		queryFn: async ({ client, signal }) =>
			studyInSlices(await readLastLoggedYear(await client.fetchQuery(recent), signal), signal),
		enabled: useIsFocused(),
		placeholderData: keepPreviousData,
		structuralSharing: false,
		meta: { dependsOn: daysUnder },
	});
}

/** The answers about a typed suspect, for one symptom or, with no key, for each. */
export function useSuspectAnswers(study, text, symptomKey) {
	const [answers, setAnswers] = useState([]);
	useEffect(() => {
		let isCurrent = true;
		study.check(text, symptomKey).then((found) => isCurrent && setAnswers(found));
		return () => {
			isCurrent = false;
		};
	}, [study, text, symptomKey]);
	return answers;
}
