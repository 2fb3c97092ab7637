// Keeps the direction of what a person typed from reordering the words and figures beside it.
const OVERRIDES = /[\u202a-\u202e]/g;
const ISOLATES = /[\u2066-\u2069]/g;
const RIGHT_TO_LEFT =
	/[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
const LINE = /[^\n\r\x1c-\x1e\x85\u2029]+/g;

/** Text without the invisible characters that force a direction on all that follows them. */
export const withoutOverrides = (text) => text.replace(OVERRIDES, '');

/**
 * A typed name, dose, body area or note, ready to be joined to other text for display. Left-to-right
 * text and null come back unchanged. Never store or compare the result.
 */
export function isolated(typed) {
	const text = typed && withoutOverrides(typed).replace(ISOLATES, '');
	if (!text || !RIGHT_TO_LEFT.test(text)) return text;
	// An isolate ends with its line. The mark before it keeps a sentence that it opens left-to-right.
	return text.replace(LINE, '\u200e\u2068$&\u2069');
}
