const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));

/** The CSS variables that give the semantic classes one theme's colours. */
export const colorVariables = (colors) =>
	Object.fromEntries(
		Object.entries(colors).map(([name, hex]) => [`--color-${name}`, channels(hex).join(' ')]),
	);
