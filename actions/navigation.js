import { router } from 'expo-router';
import { utcDayOf } from '@/lib/days';

const SEPARATOR = '_';

// A link names an entry by its id and the UTC day that it is stored under, never by its contents.
const referenceTo = (entry) => `${utcDayOf(entry.occurredAt)}${SEPARATOR}${entry.id}`;

export const parseReferences = (text) =>
	(text ? String(text).split(',') : []).map((reference) => {
		const [utcDay, id] = reference.split(SEPARATOR);
		return { utcDay, id };
	});

// `navigate` reuses an editor that is already opening, so a double tap does not stack two.
const openEditor = (params) => router.navigate({ pathname: '/entry', params });

/** `day` is left out for today, so that the editor takes the time from the clock. */
export const openNewEntry = (category, day) => openEditor({ category, ...(day && { day }) });

export const openWakeUp = () => openEditor({ category: 'sleep', woke: 'now' });

export const openEntry = (entry) => openEditor({ edit: referenceTo(entry) });

export const openRepeat = (entries, day) =>
	openEditor({ again: entries.map(referenceTo).join(','), ...(day && { day }) });

export const replaceWithRepeat = (entry) =>
	router.setParams({ edit: undefined, again: referenceTo(entry) });

export const openSteps = (day) => router.navigate({ pathname: '/steps', params: { day } });

/** With no `day`, Today follows the clock. */
export const openDay = (day) => router.navigate({ pathname: '/', params: { day } });

export const closeSheet = () => (router.canGoBack() ? router.back() : router.replace('/'));
