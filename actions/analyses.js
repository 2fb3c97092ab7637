import { requestAnalysis } from '@/api/analysis';
import { STEPS } from '@/constants/categories';
import { buildAnalysisRequest, firstAnalysedDay } from '@/lib/analysisRequest';
import { dayOf } from '@/lib/days';
import { explain } from '@/lib/errors';
import { deleteAnalysis, finishAnalysis, isPending, startAnalysis } from '@/storage/analyses';
import { readDays } from '@/storage/days';
import { updateSettings } from '@/storage/settings';
import { reportingFailure } from './notices';

let underWay = null;

export const abandonAnalysis = () => underWay?.abort();

export const analyse = reportingFailure(async ({ includeNotes, retriedId }) => {
	await updateSettings({ aiConsentGiven: true });
	const today = dayOf(Date.now());
	const body = buildAnalysisRequest(await readDays(firstAnalysedDay(today), today), {
		today,
		includeNotes,
	});
	const entryCount = body.entries.filter(({ category }) => category !== STEPS.key).length;
	const id = await startAnalysis({ ...body, entryCount }, retriedId);

	underWay = new AbortController();
	const outcome = await requestAnalysis(body, underWay).then(
		(reply) => ({ ...reply, status: 'done', errorMessage: null }),
		(error) => ({ status: 'failed', errorMessage: explain(error, 'The analysis failed.') }),
	);
	await finishAnalysis(id, outcome);
});

export const removeAnalysis = reportingFailure(async (analysis) => {
	await deleteAnalysis(analysis.id);
	if (isPending(analysis)) abandonAnalysis();
});
