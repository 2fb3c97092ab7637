// Letters that Unicode does not take apart, as people type them on a plain keyboard.
const PLAIN_LETTERS = { ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe', ς: 'σ', '’': "'" };
const UNUSUAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const MICRO_PREFIX = /μ(?=[a-z])/g;
const BEYOND_ASCII = /[\u0080-\uffff]/;

/**
 * Text as it is compared everywhere: without its case, accents or ligatures. The pass through upper
 * case is what makes ß equal to ss.
 */
export function foldText(text) {
	if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
	return text
		.normalize('NFKD')
		.toUpperCase()
		.toLowerCase()
		.replace(/[\u0300-\u036f]/g, '')
		.replace(UNUSUAL_LETTER, (letter) => PLAIN_LETTERS[letter])
		.replace(MICRO_PREFIX, 'u');
}
