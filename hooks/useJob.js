import { useRef, useState } from 'react';
import { attempt } from '@/actions/attempt';
import { holdRestart } from '@/actions/restart';

// Drawing every slice would take longer than the work.
const PROGRESS_STEP = 0.1;

/**
 * Runs one long job at a time. A job takes an `onProgress` from 0 to 1 and resolves to its
 * `{ text, warning }`, or to nothing if the user backed out. `failure` covers unforeseen faults.
 */
export function useJob() {
	const [state, setState] = useState({});
	const isRunning = useRef(false);

	async function run({ label, job, failure }) {
		if (isRunning.current) return;
		isRunning.current = true;
		let shown = -Infinity;
		const showProgress = (progress) => {
			if (progress - shown < PROGRESS_STEP) return;
			shown = progress;
			setState({ label, progress });
		};
		const releaseRestart = holdRestart();
		const outcome = await attempt(() => job(showProgress), failure);
		releaseRestart();
		isRunning.current = false;
		setState(outcome.result ?? { error: outcome.failure });
	}

	return { ...state, isRunning: state.progress !== undefined, run, clear: () => setState({}) };
}
