import { useEffect, useMemo } from 'react';
import { offerPage, PRINT_ACTION, printPage } from '@/device/printing';
import { pageOf } from '@/lib/report/page/page';
import { useJob } from './useJob';

const FAILURE = "Couldn't make the PDF. Try again, or choose a shorter range.";

/** The `button` that prints or shares a report on this device, and the `job` that it runs. */
export function usePrinting(report) {
	const job = useJob();
	const page = useMemo(() => report && pageOf(report), [report]);
	useEffect(() => (page ? offerPage(page) : undefined), [page]);

	const onPress = () =>
		job.run({
			label: 'Making the page',
			failure: FAILURE,
			job(onProgress) {
				onProgress(0);
				return printPage(page);
			},
		});
	return { job, button: { ...PRINT_ACTION, onPress } };
}
