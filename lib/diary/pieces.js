// One entry holds at most 24 hours, so anything longer is stored as pieces. It is changed as
// "stages": sets of fields of any length, one for each rating that the person gave.
import { LIMITS } from '../../constants/limits.js';
import { HOUR, MINUTE } from '../../constants/time.js';
import { dayStart, toIso, wholeMinute } from '../days.js';
import { entryFields } from './entries.js';
import { daysReached, minutesSince, timeSpanOf } from './episodes.js';

/**
 * Fields with any `durationMin`, as the sets of fields to store: themselves if they fit, or else one
 * for each day reached. The first keeps the exact time and the note.
 */
export function piecesOf(fields) {
	if (!(fields.durationMin > LIMITS.durationMin)) return [fields];
	const { start, end } = timeSpanOf(fields);
	const midnights = daysReached({ start, end }).slice(1).map(dayStart);
	// A 25-hour day needs two pieces, and so does a last day that runs just past midnight.
	const cuts = [start, ...midnights, end].flatMap((cut, index, all) =>
		all[index + 1] - cut > LIMITS.durationMin * MINUTE ? [cut, cut + 12 * HOUR] : cut,
	);
	return cuts.slice(0, -1).map((cut, index) => ({
		...fields,
		...(index > 0 && { occurredAt: toIso(cut), note: null }),
		durationMin: minutesSince(cut, cuts[index + 1]),
	}));
}

const onlyProlongs = (stage, piece) =>
	piece.durationMin !== null &&
	piece.note === null &&
	piece.intensity === stage.intensity &&
	piece.bodyArea === stage.bodyArea &&
	timeSpanOf(piece).start === timeSpanOf(stage).end;

/** An episode's last piece, if it only carries it on into a day that it reaches by under an hour. */
export function overhangOf(episode, toDay) {
	const [previous, last] = episode.entries.slice(-2);
	if (!last || !onlyProlongs(previous, last)) return null;
	return toDay(timeSpanOf(last).start) > daysReached(episode, toDay).at(-1) ? last : null;
}

/** An episode's pieces as stages: the reverse of `piecesOf`. */
export function stagesOf(pieces) {
	const stages = [];
	for (const piece of pieces) {
		const last = stages.at(-1);
		if (last && onlyProlongs(last, piece)) last.durationMin += piece.durationMin;
		else stages.push(entryFields(piece));
	}
	return stages;
}

/**
 * Stages made to end at an instant: the one that reaches furthest is stretched or cut to it. One that
 * began later goes, and anything written in it stays in the diary as a note.
 */
export function endingAt(stages, instant) {
	const end = wholeMinute(instant);
	const kept = stages.filter((stage) => timeSpanOf(stage).start <= end);
	const reach = (stage) => timeSpanOf(stage).end;
	const furthest = kept.reduce((best, stage) => (reach(stage) >= reach(best) ? stage : best));
	return stages.flatMap((stage) => {
		if (!kept.includes(stage)) return stage.note ? entryFields({ ...stage, category: 'note' }) : [];
		if (stage !== furthest && reach(stage) < end) return stage;
		return { ...stage, durationMin: minutesSince(stage.occurredAt, end) };
	});
}

/** Stages that go on from an instant at a new intensity. Within the same minute it is a correction. */
export function ratedAt(stages, instant, intensity) {
	const last = stages.at(-1);
	if (minutesSince(last.occurredAt, instant) <= 0) {
		return [...stages.slice(0, -1), { ...last, intensity }];
	}
	const next = { ...last, occurredAt: toIso(instant), intensity, durationMin: null, note: null };
	return [...endingAt(stages, instant), next];
}
