import { requestAnalysis } from '@/api/analysis';
import { STEPS } from '@/constants/categories';
import { buildAnalysisRequest, firstAnalysedDay } from '@/lib/analysisRequest';
import { dayOf } from '@/lib/days';
import { DiaryError } from '@/lib/errors';
import { deleteAnalysis, isPending, recordAnalysis } from '@/storage/analyses';
import { readDays } from '@/storage/days';
import { readSettings, updateSettings } from '@/storage/settings';
import { attempt } from './attempt';
import { notify, reportingFailure } from './notices';
import { holdRestart } from './restart';

let underWay = null;

export const abandonAnalysis = () => underWay?.abort();

async function outcomeOf(body, controller) {
	const { result, failure } = await attempt(() => requestAnalysis(body, controller));
	return failure
		? { status: 'failed', errorMessage: failure }
		: { ...result, status: 'done', errorMessage: null };
}

/** The only way by which the diary is sent. It goes by the stored consent, never by a screen's. */
export const analyse = reportingFailure(async ({ includeNotes, retriedId }) => {
	// Made first, so that an erase or a withdrawal at any later moment stops the sending.
	const controller = (underWay = new AbortController());
	const today = dayOf(Date.now());
	const days = await readDays(firstAnalysedDay(today), today);
	if (!(await readSettings()).aiConsentGiven) {
		throw new DiaryError('Nothing was sent, because you have not agreed to it.');
	}
	const body = buildAnalysisRequest(days, { today, includeNotes });
	const entryCount = body.entries.filter(({ category }) => category !== STEPS.key).length;
	const ask = () => outcomeOf(body, controller);
	await recordAnalysis({ ...body, entryCount, retriedId }, ask).finally(holdRestart());
});

/** Stores the user's agreement, and calls `proceed` once that is confirmed. */
export const giveConsent = reportingFailure(async (proceed) => {
	await updateSettings({ aiConsentGiven: true });
	proceed?.();
});

export const withdrawConsent = reportingFailure(async () => {
	abandonAnalysis();
	await updateSettings({ aiConsentGiven: false });
});

export const removeAnalysis = reportingFailure(async (analysis) => {
	const undo = await deleteAnalysis(analysis.id);
	if (isPending(analysis)) abandonAnalysis();
	await notify('Deleted the analysis', { undo });
});
