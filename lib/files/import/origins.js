// An imported entry's id ends in a checksum of the row that it came from, its "origin". That makes
// the row known again in any zone, on any scale, and after the entry has been edited.
import CRC32 from 'crc-32';

// The last group of a UUID, which leaves 74 of its bits random.
const DIGITS = 12;

export const originOf = ({ id }) => parseInt(id.slice(-DIGITS), 16);

export const idWithOrigin = (id, origin) =>
	id.slice(0, -DIGITS) + origin.toString(16).padStart(DIGITS, '0');

/** Makes the function that sums up a table's rows, without what a later export may renumber. */
export function rowChecksummer(columns, app) {
	const mayChange = ({ role, index, holdsValues }) =>
		role === 'unused' && (app.name || (index === 0 && holdsValues));
	const indexes = columns.filter((column) => !mayChange(column)).map(({ index }) => index);
	return (cells) => {
		let checksum = 0;
		for (const index of indexes) if (cells[index]) checksum = CRC32.str(cells[index], ~checksum);
		return checksum;
	};
}

/** Gives a reading's entries their `origin`. Two sheets for two symptoms may differ only in the name. */
export function markOrigins({ entries, checksum, day }) {
	for (const entry of entries) {
		const name = entry.name ?? entry.category;
		entry.origin = (checksum >>> 0) * 0x10000 + (CRC32.str(name, CRC32.str(day)) >>> 16);
	}
}
