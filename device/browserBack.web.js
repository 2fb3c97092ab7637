/**
 * The router answers the browser's Back by replacing its whole state, which no screen can prevent.
 * While `shouldStay()`, this steps forward again unseen by the router, and calls `onBack` instead.
 */
export function interceptBrowserBack(shouldStay, onBack) {
	let isReturning = false;
	function onPopState(event) {
		if (!isReturning && !shouldStay()) return;
		event.stopImmediatePropagation();
		isReturning = !isReturning;
		if (isReturning) window.history.forward();
		else onBack();
	}
	window.addEventListener('popstate', onPopState, true);
	return () => window.removeEventListener('popstate', onPopState, true);
}
