import { isolated } from '../../direction.js';

export const onOneLine = (text) => text.replace(/\s+/g, ' ');

/** The start of a file's text, of whatever size or direction, fit to be shown among other words. */
export function excerpt(text, length = 40) {
	const letters = [...text.slice(0, 2 * length + 1)];
	return isolated(
		onOneLine(letters.slice(0, length).join('')) + (letters.length > length ? '…' : ''),
	);
}
