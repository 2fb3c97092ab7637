import { createContext, use, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';

const SetCovered = createContext(() => {});

/** A view that keyboards and screen readers cannot reach while a dialog inside it is open. */
export function BehindDialogs(props) {
	const [isCovered, setCovered] = useState(false);
	return (
		<SetCovered value={setCovered}>
			<View
				inert={isCovered}
				importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
				{...props}
			/>
		</SetCovered>
	);
}

export function useCoversPage() {
	const setCovered = use(SetCovered);
	useLayoutEffect(() => {
		setCovered(true);
		return () => setCovered(false);
	}, [setCovered]);
}
