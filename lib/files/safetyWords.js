// What the user is told about backups, damage and recovery.
import { dayOf } from '../days.js';
import { formatDate, formatDay } from '../format.js';
import { countOf, listOf } from '../words.js';

const NAMED_DAYS = 5;

export const FILE_FAILED = "Couldn't make the file. Try again, or restart the app.";

/** Where a file went, as the end of a sentence. It claims no more than is known. */
export const describeSaved = (file, folder, isReadBack) =>
	isReadBack
		? `to “${folder.name}”, and checked the file.`
		: `as a download, ${file.name}. Check that your browser saved it.`;

export const describeStoppedBackups = ({ folder }) =>
	`Daily backups have stopped working. The folder “${folder.name}” may be gone or full.`;

/** Where damage lies, as in "Sat 2 Jan and past analyses". Empty when there is none. */
export function listDamage({ damagedDays, hasDamagedSteps, hasDamagedAnalyses }, today) {
	const parts = [
		...damagedDays.slice(0, NAMED_DAYS).map((day) => formatDate(day, today)),
		damagedDays.length > NAMED_DAYS && countOf(damagedDays.length - NAMED_DAYS, 'more day'),
		hasDamagedSteps && 'step counts',
		hasDamagedAnalyses && 'past analyses',
	];
	return listOf(parts.filter(Boolean));
}

/** What a file had to leave out, or null. */
export function damageWarning(damage, today) {
	const where = listDamage(damage, today);
	return where ? `Some stored data could not be read and is left out: ${where}.` : null;
}

export const describeLastBackup = (lastBackupAt, today) =>
	lastBackupAt ? `Last backup: ${formatDay(dayOf(lastBackupAt), today)}.` : 'Last backup: never.';

export function describeNewerEntries(lastBackupAt, count) {
	const subject = count === 0 ? 'No entries are' : countOf(count, 'entry is', 'entries are');
	return `${subject} ${lastBackupAt ? 'newer' : 'waiting for one'}.`;
}

function describeDays(days, today) {
	const [first, last] = [days[0], days.at(-1)].map((day) => formatDate(day, today));
	const when = days.length === 1 ? `around ${first}` : `from ${first} to ${last}`;
	return `${countOf(days.length, 'day')} of entries (${when})`;
}

/** What mending the phone's two copies put right, or null if there was nothing. */
export function describeRecovery(recovered, today) {
	const { days, hasSteps, hasAnalyses, hasSettings, isSecondCopyMended } = recovered;
	const parts = [
		days.length > 0 && describeDays(days, today),
		hasSteps && 'step counts',
		hasAnalyses && 'past analyses',
		hasSettings && 'your settings',
	].filter(Boolean);
	if (parts.length) {
		return `The diary’s file had lost data, as can happen in a power cut. Recovered from the app’s second copy: ${listOf(parts)}.`;
	}
	return isSecondCopyMended
		? 'The app’s second copy of your diary was missing or damaged, and has been made again from the diary.'
		: null;
}
