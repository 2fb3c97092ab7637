// A Draft's start, length and end, and the later ratings of the episode that it edits.
import { LIMITS } from '../../constants/limits.js';
import { DAY, MINUTE } from '../../constants/time.js';
import { wholeMinute } from '../days.js';
import { isTooFarAhead } from '../diary/entries.js';
import {
	daysReached,
	episodesOf,
	LONGEST_EPISODE_DAYS,
	minutesSince,
	timeSpanOf,
} from '../diary/episodes.js';
import { endingAt, stagesOf } from '../diary/pieces.js';
import { typedDuration, typedWholeNumber } from '../typed.js';
import { formatMinutes } from '../words.js';

export const LONGEST_MINUTES = (LONGEST_EPISODE_DAYS * DAY) / MINUTE;

/** As `typedDuration`, but a bare number outside one entry's limits is likelier a slip than meant. */
export function draftMinutes(text) {
	const bare = typedWholeNumber(text);
	return bare < 0 || bare > LIMITS.durationMin ? text : typedDuration(text);
}

function lengthText(minutes) {
	if (minutes < 0) return `${minutes} min`;
	return minutes > LIMITS.durationMin ? formatMinutes(minutes) : String(minutes);
}

/** A later stage keeps a body area only if it differs from the first's, which it otherwise follows. */
const withOwnAreas = ([first, ...later]) => [
	first,
	...later.map(({ bodyArea, ...stage }) =>
		bodyArea === first.bodyArea ? stage : { ...stage, bodyArea },
	),
];

/** The part of a Draft that stored pieces decide together. */
export function lengthDraft(pieces) {
	const stages = withOwnAreas(stagesOf(pieces));
	const [episode] = episodesOf(pieces);
	if (!episode) return { stages };
	const { start, end, isOpen } = episode;
	if (isOpen) return { stages, durationMin: '' };
	// A short bout is remembered by its length. One that was followed as it went is known by its end.
	const wasEndedOnTheSpot = pieces.some(({ updatedAt }) => wholeMinute(updatedAt) === end);
	const isKnownByEnd = wasEndedOnTheSpot || stages.length > 1 || daysReached(episode).length > 1;
	const durationMin = lengthText(minutesSince(start, end));
	return { stages, durationMin, endedAt: isKnownByEnd ? end : null };
}

/** When the draft ends, or null while it has no length that could be saved. */
export function draftEnd({ when, durationMin }) {
	const minutes = draftMinutes(durationMin);
	const isLength = Number.isInteger(minutes) && minutes >= 0 && minutes <= LONGEST_MINUTES;
	return isLength ? wholeMinute(when.instant) + minutes * MINUTE : null;
}

export const withEnd = ({ when }, endedAt) => ({
	endedAt,
	durationMin: lengthText(minutesSince(when.instant, endedAt)),
});

export const withStart = ({ endedAt }, when) => ({
	when,
	...(endedAt !== null && withEnd({ when }, endedAt)),
});

/** Takes out a later rating. The stage before it goes on for as long as that one did. */
export function withoutStage({ stages }, index) {
	const [before, removed] = [stages[index - 1], stages[index]];
	const end = Math.max(timeSpanOf(before).end, timeSpanOf(removed).end);
	const joined = { ...before, durationMin: minutesSince(before.occurredAt, end) };
	return { stages: [...stages.slice(0, index - 1), joined, ...stages.slice(index + 1)] };
}

const isLaterThan = (stage, first) => timeSpanOf(stage).start > timeSpanOf(first).start;

export const startsAfterARating = (stages, { occurredAt }) =>
	stages.some(
		(stage) => isLaterThan(stage, stages[0]) && minutesSince(stage.occurredAt, occurredAt) > 0,
	);

/** Whether a length too long for one entry would store pieces on days that have not come. */
export function runsIntoTheFuture(stages, fields, now) {
	const { end } = timeSpanOf(fields);
	const isAlreadyStored = stages.some((stage) => timeSpanOf(stage).end >= end);
	return fields.durationMin > LIMITS.durationMin && isTooFarAhead(end, now) && !isAlreadyStored;
}

/** Stored stages as the editor's checked `fields`, which describe the first and the whole, change them. */
export function editedStages(stages, fields) {
	if (stages.length < 2) return [fields];
	const [first] = stages;
	const { occurredAt, name, bodyArea, durationMin } = fields;
	const moved = (stage) => ({
		occurredAt,
		durationMin: stage.durationMin && Math.max(0, minutesSince(occurredAt, timeSpanOf(stage).end)),
	});
	const edited = stages.map((stage) => ({
		...(stage === first
			? { ...fields, durationMin: first.durationMin }
			: { bodyArea, ...stage, name }),
		...(occurredAt !== first.occurredAt && !isLaterThan(stage, first) && moved(stage)),
	}));
	if (durationMin !== null) return endingAt(edited, timeSpanOf(fields).end);

	// With no length, nothing is known past the last rating.
	const last = edited.at(-1);
	return endingAt(edited, last.occurredAt).map((stage) =>
		isLaterThan(last, stage) ? stage : { ...stage, durationMin: null },
	);
}
