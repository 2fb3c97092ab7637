import { router } from 'expo-router';
import { createStore } from 'zustand';
import { pickFile } from '@/device/files';
import { DiaryError } from '@/lib/errors';
import { openImport } from '@/storage/csvImport';
import { appState } from './appState';
import { attempt } from './attempt';
import { dismissNotice, reportingFailure } from './notices';
import { holdRestart } from './restart';

// Drawing every slice would take longer than the work.
const PROGRESS_STEP = 0.1;
const READ_FAILED = "Couldn't read this file. Check that it can be opened, then choose it again.";
const IMPORT_FAILED =
	"Couldn't finish importing, but nothing was lost. Import again to add the rest.";

const NO_FILE = {
	// `{ name }`, with what storage/csvImport.js gives once the file is open.
	file: null,
	choices: {},
	plan: null,
	// `{ label, progress, isWriting }` while something runs.
	job: null,
	error: null,
	// `{ additions }` after an import, or `{ removedCount }` after its Undo.
	outcome: null,
};

/** The file being imported. It outlives the screen, as do the files whose import can be undone. */
export const importState = createStore(() => ({ ...NO_FILE, undoable: [] }));
const { getState, setState } = importState;

let latestJob = null;
let replanning;

appState.subscribe(({ erasedAt }, before) => {
	if (erasedAt === before.erasedAt) return;
	latestJob = null;
	setState(importState.getInitialState());
});

/** Runs `work(onProgress)`, which resolves to the new state. A later job stops an earlier one. */
async function runJob(job, work, fallback) {
	latestJob = job;
	setState({ job: { ...job, progress: 0 }, error: null });
	function showProgress(progress) {
		if (latestJob !== job) throw new DiaryError('Stopped');
		if (progress - getState().job.progress >= PROGRESS_STEP)
			setState({ job: { ...job, progress } });
	}
	const releaseRestart = holdRestart();
	const { result, failure = null } = await attempt(() => work(showProgress), fallback);
	releaseRestart();
	if (latestJob === job) setState({ ...result, job: null, error: failure });
}

const isWriting = () => getState().job?.isWriting;

const showImport = () => router.navigate('/settings/import');

export const chooseCsv = reportingFailure(async () => {
	if (isWriting()) return showImport();
	const picked = await pickFile();
	if (!picked) return undefined;

	dismissNotice();
	setState({ ...NO_FILE, file: { name: picked.name } });
	showImport();
	async function open(onProgress) {
		const file = { name: picked.name, ...(await openImport(picked)) };
		return { file, plan: await file.plan({}, onProgress) };
	}
	return runJob({ label: 'Reading' }, open, READ_FAILED);
});

/** @param {import('@/lib/files/import/readSheet').Choices} changes */
export function changeChoices(changes) {
	if (isWriting()) return;
	const { file } = getState();
	const choices = { ...getState().choices, ...changes };
	setState({ choices });
	const replan = async (onProgress) => ({ plan: await file.plan(choices, onProgress) });
	replanning = runJob({ label: 'Reading' }, replan, READ_FAILED);
}

const undoableWithout = (file) => getState().undoable.filter((other) => other !== file);

export async function runImport() {
	// A change made just before the tap may raise a question.
	await replanning;
	const { file, choices, plan } = getState();
	if (isWriting() || !plan?.additions) return;
	async function write(onProgress) {
		const { additions } = await file.run(choices, onProgress).finally(() => {
			// What a stopped import did add can be undone too.
			const isOnOffer = file.addedCount() > 0 && getState().file === file;
			if (isOnOffer) setState({ undoable: [...undoableWithout(file), file] });
		});
		return { plan: null, outcome: { additions } };
	}
	await runJob({ label: 'Importing', isWriting: true }, write, IMPORT_FAILED);
}

/** Undoes the latest import that has not been undone. */
export async function undoImport() {
	const file = getState().undoable.at(-1);
	if (isWriting() || !file) return;
	setState({ ...NO_FILE, file });
	showImport();
	async function remove(onProgress) {
		const removedCount = await file.undo(onProgress);
		return { undoable: undoableWithout(file), outcome: { removedCount } };
	}
	await runJob({ label: 'Undoing', isWriting: true }, remove);
}
