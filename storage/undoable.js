import { unique } from '@/lib/collections';
import { DiaryError } from '@/lib/errors';
import { editBuckets } from './buckets';

const isIdentical = (a, b) => JSON.stringify(a) === JSON.stringify(b);

const STALE = 'This was changed somewhere else. Close it and open it again.';
export const TOO_LATE = "Can't undo, because this has changed since.";

function swap(kind, swaps, conflict, expectedGeneration) {
	const isSame = kind.isSame ?? isIdentical;
	const rowsInvolved = swaps.flatMap(({ before, after }) => [before, after]).filter(Boolean);
	const suffixes = unique(rowsInvolved.map(kind.suffixOf));

	return editBuckets(
		suffixes.map((suffix) => [kind, suffix]),
		(buckets, generation) => {
			if (generation !== (expectedGeneration ?? generation)) throw new DiaryError(conflict);
			const bucketOf = (row) => buckets[suffixes.indexOf(kind.suffixOf(row))];

			const reversed = swaps.map(({ before, after }) => {
				const { rows } = bucketOf(before ?? after);
				const index = rows.findIndex((row) => kind.idOf(row) === kind.idOf(before ?? after));
				const found = rows[index] ?? null;
				if (before !== undefined && !isSame(found, before)) throw new DiaryError(conflict);

				if (found && after && bucketOf(after).rows === rows) {
					rows[index] = after;
				} else {
					if (found) rows.splice(index, 1);
					if (after) bucketOf(after).rows.push(after);
				}
				return { before: after, after: found };
			});
			return { generation, reversed };
		},
	);
}

/**
 * Swaps rows, all or none. In each `{ before, after }`, a null `before` adds and a null `after`
 * deletes. A row that no longer equals `before` refuses the whole write, so neither a stale editor
 * nor an Undo overwrites a later change; leave `before` out to replace whatever is there.
 * `kind` also needs `suffixOf` and `idOf`, and may have its own `isSame`.
 * Resolves to the function that undoes it.
 */
export async function swapRows(kind, swaps) {
	const { generation, reversed } = await swap(kind, swaps, STALE);
	return async () => {
		await swap(kind, reversed, TOO_LATE, generation);
	};
}
