import { useEffect, useState } from 'react';

/**
 * The component `name` of a module that is fetched when first drawn. React.lazy would do, but
 * Suspense holds its fallback for 300 ms however soon the code arrives.
 */
export function lazyComponent(load, name) {
	let loaded;
	const preload = async () => (loaded ??= (await load())[name]);

	function Lazy(props) {
		const [{ Component, error }, setOutcome] = useState(() => ({ Component: loaded }));
		useEffect(() => {
			if (Component) return;
			preload().then(
				(arrived) => setOutcome({ Component: arrived }),
				(fault) => setOutcome({ error: fault }),
			);
		}, [Component]);
		if (error) throw error;
		return Component ? <Component {...props} /> : null;
	}
	return Object.assign(Lazy, { preload });
}
