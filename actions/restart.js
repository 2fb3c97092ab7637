let holds = 0;

/** Keeps the app from restarting itself over unsaved input or a running job. Returns the release. */
export function holdRestart() {
	holds += 1;
	return () => {
		holds -= 1;
	};
}

export const canRestart = () => holds === 0;
