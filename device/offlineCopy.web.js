// Long enough for the first screen to have the network and the processor to itself.
const AFTER_LOAD_MS = 1000;

/** Moves to a new build while nobody can notice: before the first touch, or out of sight. */
function adoptNewBuilds(workers, canRestart) {
	let [hasCopy, isOutdated, isInUse] = [Boolean(workers.controller), false, false];
	function restartIfHarmless() {
		if (isOutdated && (document.hidden || !isInUse) && canRestart()) window.location.reload();
	}

	for (const type of ['pointerdown', 'keydown', 'wheel', 'click', 'input']) {
		window.addEventListener(type, () => (isInUse = true), { capture: true, once: true });
	}
	document.addEventListener('visibilitychange', restartIfHarmless);
	workers.addEventListener('controllerchange', () => {
		// The first worker only stores the build that is already running.
		[hasCopy, isOutdated] = [true, hasCopy];
		restartIfHarmless();
	});
}

/** Has a service worker keep the app's own files, so that it opens with no network. */
export function keepOfflineCopy(canRestart) {
	// Only a page on HTTPS or loopback has service workers, and only a release has the worker's file.
	const workers = navigator.serviceWorker;
	if (!workers || __DEV__) return;
	adoptNewBuilds(workers, canRestart);

	// With no network this fails, and the copy that is there keeps serving.
	const renew = () =>
		workers
			.register('/sw.js')
			.then((registration) => registration.active && registration.update())
			.catch(() => {});
	window.addEventListener('load', () => setTimeout(renew, AFTER_LOAD_MS));
	document.addEventListener('visibilitychange', () => document.hidden || renew());
}
