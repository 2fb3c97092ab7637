import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useToday } from '@/hooks/useClock';
import { isOfferDue, lastAnsweredAt, unlessAhead } from '@/lib/files/backupSchedule';
import { countEntriesSince } from '@/storage/backupStatus';
import { isBucketOf } from '@/storage/buckets';
import { ENTRIES } from '@/storage/entries';
import { useSettings } from './useSettings';

const OFFER_DELAY_MS = 1000;
// Looking any further back would read the whole diary at each launch.
const MOST_UNCHANGED_DAYS = 30;

/** `lastBackupAt`, and once they are counted the `{ count, hasDamage }` of the entries since. */
export function useBackupStatus() {
	const { lastBackupAt } = useSettings().data;
	const since = unlessAhead(lastBackupAt, useToday());
	const { data } = useQuery({
		queryKey: ['entries since backup', since],
		queryFn: ({ signal }) => countEntriesSince(since, { signal }),
		meta: { dependsOn: isBucketOf(ENTRIES) },
		// Counting walks the whole diary, so a save on another screen must not start it.
		subscribed: useIsFocused(),
	});
	return { lastBackupAt, ...data };
}

async function checkOffer(answeredAt, signal) {
	const isDue = (found) => isOfferDue(found, answeredAt, Date.now());
	const isEnough = (found, unchangedDays) => isDue(found) || unchangedDays >= MOST_UNCHANGED_DAYS;
	return isDue(await countEntriesSince(answeredAt, { isEnough, signal }));
}

/** Whether to offer a backup. It is worked out after launch and on a new day, never after a save. */
export function useIsBackupOfferDue() {
	const settings = useSettings().data;
	const today = useToday();
	const answeredAt = lastAnsweredAt(settings, today);
	const [hasSettled, setHasSettled] = useState(false);
	useEffect(() => {
		const timer = setTimeout(() => setHasSettled(true), OFFER_DELAY_MS);
		return () => clearTimeout(timer);
	}, []);

	const { data } = useQuery({
		queryKey: ['backup offer', answeredAt, today],
		queryFn: ({ signal }) => checkOffer(answeredAt, signal),
		enabled: hasSettled && settings.dailyBackup === null,
		subscribed: useIsFocused(),
	});
	return data === true;
}
