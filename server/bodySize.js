import { ANALYSIS } from '../constants/analysis.js';
import { LIMITS } from '../constants/limits.js';
import { HttpError } from './errors.js';

// The longest item has a name, one short text and a note, all in four-byte characters.
const TEXT_BYTES = 4 * (LIMITS.nameLength + LIMITS.amountLength + LIMITS.noteLength);
const KEY_AND_TIME_BYTES = 300;

export const MOST_BYTES = ANALYSIS.maxItems * (TEXT_BYTES + KEY_AND_TIME_BYTES);

// An item has 11 fields and a request is 3 deep. The slack lets the schema name a small mistake.
const MOST_VALUES = ANALYSIS.maxItems * 20;
const DEEPEST = 16;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
	Buffer.from('"\\,[]{}');

/**
 * Counts the values in UTF-8 JSON without building them, and refuses more than a request can hold.
 * Parsing would turn megabytes of brackets into millions of objects first.
 */
export function refuseExcess(bytes) {
	let [values, depth, isText] = [0, 0, false];
	for (let index = 0; index < bytes.length; index++) {
		const byte = bytes[index];
		if (byte === QUOTE) isText = !isText;
		else if (isText) index += Number(byte === BACKSLASH);
		else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
		else if (byte === COMMA) values++;
		else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
			values++;
			if (++depth > DEEPEST) throw new HttpError(400, 'The body is nested too deeply');
		}
		if (values > MOST_VALUES) throw new HttpError(400, `Send at most ${ANALYSIS.maxItems} items`);
	}
}
