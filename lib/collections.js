export function addToGroup(groups, key, item) {
	const group = groups.get(key);
	if (group) group.push(item);
	else groups.set(key, [item]);
}

/** A Map from each key to the items that have it, in the order first seen. */
export function groupBy(items, keyOf) {
	const groups = new Map();
	for (const item of items) addToGroup(groups, keyOf(item), item);
	return groups;
}

export const unique = (items) => [...new Set(items)];

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const toggled = (items, item) =>
	items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

/** The middle number, or null when there is none. */
export function median(numbers) {
	if (numbers.length === 0) return null;
	const sorted = [...numbers].sort((a, b) => a - b);
	const middle = (sorted.length - 1) / 2;
	return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}
