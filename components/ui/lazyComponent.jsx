import { useEffect, useState } from 'react';

const fetched = new Map();

/**
 * The component `name` of a module that launch does not wait for. Its `fetchCode` gets the script
 * early. React.lazy would do, but Suspense holds its fallback for 300 ms however soon that arrives.
 */
export function lazyComponent(load, name) {
	const fetchCode = async () => fetched.has(load) || fetched.set(load, await load());
	const whatHasArrived = () => ({ Component: fetched.get(load)?.[name] });

	function Lazy(props) {
		const [{ Component, error }, setOutcome] = useState(whatHasArrived);
		useEffect(() => {
			if (Component) return;
			fetchCode().then(
				() => setOutcome(whatHasArrived),
				(fault) => setOutcome({ error: fault }),
			);
		}, [Component]);
		if (error) throw error;
		return Component ? <Component {...props} /> : null;
	}
	return Object.assign(Lazy, { fetchCode });
}
