// Counts, lengths of time and lists as text. The server uses these too, and it has no date-fns.
export const formatTenths = (number) => number.toFixed(1);

export const formatHours = (hours) => `${formatTenths(hours)} h`;

export function formatMinutes(total) {
	const [hours, minutes] = [Math.floor(total / 60), total % 60];
	if (hours === 0) return `${minutes} min`;
	return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const countOf = (count, one, many = `${one}s`) =>
	`${formatCount(count)} ${count === 1 ? one : many}`;

export const listOf = (words) =>
	words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);
