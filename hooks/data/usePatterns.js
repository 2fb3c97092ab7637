import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { studyInSlices } from '@/lib/patterns/findPatterns';
import { lastLoggedYear } from '@/lib/patterns/span';
import { daysUnder, walkDays } from '@/storage/days';

async function readLastLoggedYear(signal) {
	const days = [];
	for await (const slice of walkDays({ signal })) {
		days.push(...slice.days);
		const dates = days.filter(({ entries }) => entries.length > 0).map(({ day }) => day);
		if (lastLoggedYear(dates).length < dates.length) break;
	}
	return {
		entries: days.flatMap(({ entries }) => entries),
		dailySteps: days.flatMap(({ steps }) => steps ?? []),
	};
}

/** What `studyInSlices` gives for the diary. A covered screen works nothing out. */
export const usePatterns = () =>
	useQuery({
		queryKey: ['patterns'],
		queryFn: async ({ signal }) => studyInSlices(await readLastLoggedYear(signal), signal),
		enabled: useIsFocused(),
		placeholderData: keepPreviousData,
		structuralSharing: false,
		meta: { dependsOn: daysUnder },
	});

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
