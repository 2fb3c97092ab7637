import { useEffect, useState } from 'react';

const fetchers = [];

/** Fetches every lazy component's script, so that losing the network afterwards changes nothing. */
export const fetchLazyComponents = () => Promise.allSettled(fetchers.map((fetchOne) => fetchOne()));

/**
 * The component `name` of a module that launch does not wait for. React.lazy would do, but Suspense
 * holds its fallback for 300 ms however soon the code arrives.
 */
export function lazyComponent(load, name) {
	let fetched;
	const fetchModule = async () => (fetched ??= await load());
	fetchers.push(fetchModule);

	return function Lazy(props) {
		const [{ Component, error }, setOutcome] = useState(() => ({ Component: fetched?.[name] }));
		useEffect(() => {
			if (Component) return;
			fetchModule().then(
				(arrived) => setOutcome({ Component: arrived[name] }),
				(fault) => setOutcome({ error: fault }),
			);
		}, [Component]);
		if (error) throw error;
		return Component ? <Component {...props} /> : null;
	};
}
