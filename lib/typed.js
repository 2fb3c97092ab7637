// Reads values as people type them.
const DIGIT_ZEROS = [0x660, 0x6f0, 0x966];
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}([ ,.'’٬]\d{2,3})*[ ,.'’٬]\d{3}$/;
const DIRECTION_MARKS = /[\u200e\u200f\u061c]/g;

const toWesternDigit = (digit) => {
	const code = digit.charCodeAt(0);
	return code - DIGIT_ZEROS.find((zero) => code - zero < 10);
};

export const typedText = (text) => text.trim() || null;

/** A whole number, null for an empty field, or the text itself for a schema to refuse. */
export function typedWholeNumber(text) {
	if (!text.trim()) return null;
	const plain = text
		.normalize('NFKC')
		.replace(DIRECTION_MARKS, '')
		.replace(/[٠-٩۰-۹०-९]/g, toWesternDigit)
		.trim()
		.replace(/\s*(steps?|min(ute)?s?)$/i, '');
	if (GROUPED_THOUSANDS.test(plain)) return Number(plain.replace(/\D/g, ''));
	return /^-?\d+$/.test(plain) ? Number(plain) : text;
}
