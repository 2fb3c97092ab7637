import { sum } from '@/lib/collections';
import { revised } from '@/lib/diary/entries';
import { isMedicine } from '@/lib/diary/medicines';
import { nameKey } from '@/lib/diary/names';
import { namesIn, sameNameAs, tallyNames } from '@/lib/diary/renaming';
import { DiaryError } from '@/lib/errors';
import { bucketKey, closeBucket, isBucketOf, listBucketKeys, openBucket } from './buckets';
import { ENTRIES } from './entries';
import { rewriteKeys } from './rewrite';
import { scanBuckets } from './scan';
import { SETTINGS, SETTINGS_BUCKET, settingsOn } from './settings';
import { TOO_LATE } from './undoable';

const SETTINGS_KEY = bucketKey(...SETTINGS_BUCKET);
const INTERRUPTED = 'The diary was restored or erased meanwhile, so nothing was renamed.';

/** @returns {Promise<import('@/lib/diary/renaming').Name[]>} */
export async function readNames() {
	const tally = new Map();
	await scanBuckets(ENTRIES, ({ rows }) => tallyNames(tally, rows));
	return namesIn(tally);
}

// Each of these two takes a stored text to `{ text, count, undo }`, or to null if it has nothing to
// change. `undo` does the same for the text as it is by then.

function renameRows(text, isNamed, name, now) {
	const bucket = openBucket(ENTRIES, text);
	const swaps = [];
	bucket.rows = bucket.rows.map((before) => {
		const after = isNamed(before) ? revised(before, { name }, now) : before;
		if (after !== before) swaps.push({ before, after });
		return after;
	});

	function undo(laterText) {
		const later = openBucket(ENTRIES, laterText);
		for (const { before, after } of swaps) {
			const index = later.rows.findIndex(({ id }) => id === after.id);
			if (later.rows[index]?.updatedAt !== after.updatedAt) throw new DiaryError(TOO_LATE);
			later.rows[index] = before;
		}
		return { text: closeBucket(later) };
	}
	return swaps.length ? { text: closeBucket(bucket), count: swaps.length, undo } : null;
}

/** A medicine marked daily or as needed stays so, unless its new name has a mark of its own. */
function carryMedicineKind(text, from, to) {
	const kindsIn = (stored) =>
		new Map(Object.entries(settingsOn(openBucket(SETTINGS, stored)).medicineKinds));

	function withKinds(stored, kinds) {
		const bucket = openBucket(SETTINGS, stored);
		bucket.rows = [{ ...settingsOn(bucket), medicineKinds: Object.fromEntries(kinds) }];
		return { text: closeBucket(bucket) };
	}

	const kinds = kindsIn(text);
	if (!kinds.has(from) || kinds.has(to)) return null;
	const undo = (later) =>
		withKinds(
			later,
			[...kindsIn(later)].filter(([key]) => key !== to),
		);
	return { ...withKinds(text, kinds.set(to, kinds.get(from))), count: 0, undo };
}

/**
 * Renames every entry with the category and name of `from`, all or none. The caller has checked
 * `name`. Resolves to how many changed, and to an Undo that refuses if any has changed again.
 */
export async function renameEntries(from, name) {
	const now = Date.now();
	const isNamed = sameNameAs(from);
	function rename(key, text) {
		if (isBucketOf(ENTRIES)(key)) return renameRows(text, isNamed, name, now);
		if (key !== SETTINGS_KEY || !isMedicine(from)) return null;
		return carryMedicineKind(text, nameKey(from.name), nameKey(name));
	}
	const { changes, generation } = await rewriteKeys(listBucketKeys, rename, {
		conflict: INTERRUPTED,
	});
	return {
		count: sum([...changes.values()].map(({ count }) => count)),
		async undo() {
			await rewriteKeys(
				() => [...changes.keys()],
				(key, text) => changes.get(key)?.undo(text),
				{ conflict: TOO_LATE, generation },
			);
		},
	};
}
