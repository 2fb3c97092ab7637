import { useRef, useState } from 'react';
import { explain } from '@/lib/errors';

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
		const outcome = await job(showProgress).catch((error) => ({
			error: explain(error, failure),
		}));
		isRunning.current = false;
		setState(outcome ?? {});
	}

	return { ...state, isRunning: state.progress !== undefined, run, clear: () => setState({}) };
}
