import { dayOf } from '../days.js';

const textOf = (row) =>
	typeof row?.unreadable === 'string' ? row.unreadable : JSON.stringify(row);

/** Damaged `{ key, rows }` as plain text: each stored key, and under it exactly what was there. */
export const damageFile = (pieces, now) => ({
	name: `symptom-log-damaged-${dayOf(now).replaceAll('-', '')}.txt`,
	mimeType: 'text/plain',
	text: pieces.map(({ key, rows }) => [key, ...rows.map(textOf), ''].join('\n')).join('\n'),
});
