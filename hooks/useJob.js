import { useRef, useState } from 'react';
import { explain } from '@/lib/errors';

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
		const outcome = await job((progress) => setState({ label, progress })).catch((error) => ({
			error: explain(error, failure),
		}));
		isRunning.current = false;
		setState(outcome ?? {});
	}

	return { ...state, isRunning: state.progress !== undefined, run, clear: () => setState({}) };
}
