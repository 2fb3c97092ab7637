import { useState } from 'react';
import { parseReferences } from '@/actions/navigation';
import { CATEGORY_KEYS } from '@/constants/categories';
import { useDays } from '@/hooks/data/useDays';
import { useEntriesToEdit, useRecentEntries } from '@/hooks/data/useHistory';
import { useSettings } from '@/hooks/data/useSettings';
import { dayOf, isDay, shiftDay } from '@/lib/days';
import { draftOf, newDraft, repeatDraft } from '@/lib/drafts/entryDraft';
import { momentOn } from '@/lib/drafts/momentDraft';
import { newSleepDraft } from '@/lib/drafts/sleepDefaults';

/**
 * What the editor opens with for a link's parameters. `start` is `{ existing, initial, day }` once
 * everything that it needs has been read, where `day` is the one the user was looking at.
 */
export function useEditorStart(params) {
	const [now] = useState(Date.now);
	const day = isDay(params.day) ? params.day : dayOf(now);
	const sources = useEntriesToEdit(parseReferences(params.edit || params.again));
	const [source] = sources.data ?? [];
	const asked = CATEGORY_KEYS.includes(params.category) ? params.category : CATEGORY_KEYS[0];
	const category = params.edit || params.again ? source?.category : asked;

	const isNewSleep = !params.edit && category === 'sleep';
	const recent = useRecentEntries();
	// Today's sleeps are among the recent entries, so only an earlier day waits for another read.
	const needsNearby = isNewSleep && day !== dayOf(now);
	const nearby = useDays(shiftDay(day, -1), shiftDay(day, 1), { enabled: needsNearby });
	const settings = useSettings();
	const needed = [sources, settings, isNewSleep && recent, needsNearby && nearby].filter(Boolean);

	const isMissing = sources.data?.some((entry) => !entry || (params.again && !entry.name));
	const failed = needed.find((query) => query.isError);
	if (isMissing || !needed.every((query) => query.data)) return { category, isMissing, failed };

	if (params.edit) {
		return {
			category,
			start: { existing: source, initial: draftOf(source), day: dayOf(source.occurredAt) },
		};
	}
	const when = momentOn(day, now);
	if (source) return { category, start: { initial: repeatDraft(sources.data, when), day } };

	const sleep = isNewSleep
		? newSleepDraft({
				day,
				now,
				history: recent.data,
				nearby: nearby.data?.flatMap(({ entries }) => entries) ?? [],
				wentToBedAt: settings.data.wentToBedAt,
				isUp: Boolean(params.woke),
			})
		: null;
	return { category, start: { initial: newDraft(category, when, sleep), day } };
}
