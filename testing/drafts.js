// Drives the editor's rules as its screens do, with times such as '2027-01-05T08:00' in the current zone.
import { dayOf } from '../lib/days.js';
import { draftSchema } from '../lib/drafts/draftSchema.js';
import { newDraft } from '../lib/drafts/entryDraft.js';
import { momentAt } from '../lib/drafts/momentDraft.js';
import { newSleepDraft } from '../lib/drafts/sleepDefaults.js';

export const at = (time) => +new Date(time);

export const iso = (time) => new Date(time).toISOString();

export const setNow = (time) => jest.useFakeTimers({ now: at(time) });

/** What Save does with a draft: `{ entries }`, or `{ errors }` with each field's first message. */
export function save(draft, existing) {
	const { data, error } = draftSchema(existing, Date.now).safeParse(draft);
	if (data) return data;
	const messages = error.issues.map(({ path, message }) => [path[2], message]);
	return { errors: Object.fromEntries(messages.reverse()) };
}

export const saveSleep = (sleep) => save(newDraft('sleep', momentAt(Date.now()), sleep));

/** The sleep that the editor opens with now. */
export const offeredSleep = (options) =>
	newSleepDraft({ day: dayOf(Date.now()), now: Date.now(), history: [], nearby: [], ...options });

/** A draft after each `[rule, ...arguments]` in turn, as the editor applies them. */
export const edited = (draft, ...steps) =>
	steps.reduce(
		(current, [rule, ...values]) => ({ ...current, ...rule(current, ...values) }),
		draft,
	);
