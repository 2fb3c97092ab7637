import { hapticSuccess } from '@/device/haptics';
import { renamePlan, sameNameAs } from '@/lib/diary/renaming';
import { isFineDayMark } from '@/lib/diary/symptoms';
import { isolated } from '@/lib/direction';
import { countOf, formatCount } from '@/lib/words';
import { readNames, renameEntries } from '@/storage/names';
import { attempt } from './attempt';
import { notify, reportingFailure } from './notices';

const entriesText = (count) => countOf(count, 'entry', 'entries');

/** Renames every entry called as `from` is, and resolves to the `{ text, undo }` to show for it. */
export async function renameAll(from, name) {
	const { count, undo } = await renameEntries(from, name);
	if (count === 0) return { text: 'There was nothing left to rename' };
	hapticSuccess();
	return { text: `Renamed ${entriesText(count)} to ${isolated(name)}`, undo };
}

const changeAll = reportingFailure(async (from, name) => {
	await notify('Renaming…');
	const { text, undo } = await renameAll(from, name);
	await notify(text, { undo });
});

/** Once `edited` entries have become `after`: the offer to correct their name elsewhere, or null. */
export async function offerToRenameAll(edited, after) {
	const [before] = edited;
	const isRenamed = before.category === after.category && before.name !== after.name;
	if (!isRenamed || !before.name || isFineDayMark(after)) return null;

	const { result: names } = await attempt(readNames);
	const others = names?.find(sameNameAs(before));
	if (!others) return null;
	const { to, count } = renamePlan(names, others, after.name);
	if (count === 0) return null;
	return {
		text: `${isolated(before.name)} is in ${countOf(count, 'more entry', 'more entries')}`,
		label: `Change all ${formatCount(count + edited.length)}`,
		run: () => changeAll(before, to),
	};
}
