import { useState } from 'react';
import { Button } from './Button';

/** The first `count` of `items`, each drawn by `children`, and a button for as many again. */
export function FirstFew({ items, count, moreLabel, children }) {
	const [rounds, setRounds] = useState(1);
	return (
		<>
			{items.slice(0, rounds * count).map(children)}
			{items.length > rounds * count && (
				<Button label={moreLabel} variant="plain" onPress={() => setRounds(rounds + 1)} />
			)}
		</>
	);
}
