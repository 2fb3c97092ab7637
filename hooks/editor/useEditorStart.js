import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { parseReferences } from '@/actions/navigation';
import { CATEGORY_KEYS } from '@/constants/categories';
import { useDays } from '@/hooks/data/useDays';
import { useRecentEntries } from '@/hooks/data/useHistory';
import { useSettings } from '@/hooks/data/useSettings';
import { dayOf, isDay, shiftDay } from '@/lib/days';
import { isRealSymptom } from '@/lib/diary/symptoms';
import { draftOf, newDraft, repeatDraft } from '@/lib/drafts/entryDraft';
import { momentOn } from '@/lib/drafts/momentDraft';
import { newSleepDraft } from '@/lib/drafts/sleepDefaults';
import { readEpisodeOf } from '@/storage/days';
import { findEntry } from '@/storage/entries';

/** The stored entries that a link names; a missing one is null. An edit is of a whole episode. */
async function readSources({ edit, again }) {
	const references = parseReferences(edit || again);
	const found = await Promise.all(references.map(({ id, utcDay }) => findEntry(id, utcDay)));
	if (!edit) return found;
	const [entry] = found;
	const episode = entry && isRealSymptom(entry) && (await readEpisodeOf(entry));
	return episode ? episode.entries : [entry];
}

/**
 * What the editor opens with for a link's parameters. Once everything that it needs has been read,
 * `start` is `{ stored, initial, day }`, where `day` is the earlier day that was on screen, if any.
 */
export function useEditorStart(params) {
	const [now] = useState(Date.now);
	// The rows stay as they were read, so that a save over someone else's change is refused.
	const [start, setStart] = useState(null);
	const shownDay = isDay(params.day) ? params.day : undefined;
	const day = shownDay ?? dayOf(now);
	const hasSources = Boolean(params.edit || params.again);
	const sources = useQuery({
		queryKey: ['editorSources', params],
		queryFn: () => readSources(params),
		initialData: hasSources ? undefined : [],
		gcTime: 0,
	});
	const [source] = sources.data ?? [];
	const asked = CATEGORY_KEYS.includes(params.category) ? params.category : CATEGORY_KEYS[0];
	const category = hasSources ? source?.category : asked;

	const isNewSleep = !params.edit && category === 'sleep';
	const recent = useRecentEntries();
	// Today's sleeps are among the recent entries, so only an earlier day waits for another read.
	const needsNearby = isNewSleep && day !== dayOf(now);
	const nearby = useDays(shiftDay(day, -1), shiftDay(day, 1), { enabled: needsNearby });
	const settings = useSettings();
	if (start) return { category: start.initial.category, start };

	const needed = [sources, settings, isNewSleep && recent, needsNearby && nearby].filter(Boolean);
	const isMissing = sources.data?.some((entry) => !entry || (params.again && !entry.name));
	const failed = needed.find((query) => query.isError);
	if (isMissing || !needed.every((query) => query.data)) return { category, isMissing, failed };

	function initialDraft() {
		if (params.edit) return draftOf(...sources.data);
		const when = momentOn(day, now);
		if (source) return repeatDraft(sources.data, when);
		if (!isNewSleep) return newDraft(category, when);
		const sleep = newSleepDraft({
			day,
			now,
			history: recent.data,
			nearby: nearby.data?.flatMap(({ entries }) => entries) ?? [],
			wentToBedAt: settings.data.wentToBedAt,
			isUp: Boolean(params.woke),
		});
		return newDraft(category, when, sleep);
	}
	setStart({ stored: params.edit ? sources.data : [], initial: initialDraft(), day: shownDay });
	return { category };
}
