// The router answers the browser's Back by replacing its whole state, which no screen can prevent.
let guard = null;
let isReturning = false;

function onPopState(event) {
	if (!isReturning && !guard?.shouldStay()) return;
	event.stopImmediatePropagation();
	isReturning = !isReturning;
	if (isReturning) window.history.forward();
	else guard?.onBack();
}

/** Call it before the router starts listening: the window calls its listeners in the order added. */
export function watchBrowserBack() {
	window.addEventListener('popstate', onPopState);
	return () => window.removeEventListener('popstate', onPopState);
}

/** While `shouldStay()`, Back is undone unseen by the router, and `onBack` is called instead. */
export function interceptBrowserBack(shouldStay, onBack) {
	guard = { shouldStay, onBack };
	return () => {
		guard = null;
	};
}
