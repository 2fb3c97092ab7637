// Reads the cells that are not dates. Each reader gives null for text that it cannot read.
import { DiaryError } from '../../errors.js';
import { foldText } from '../../text.js';
import { typedDecimal, typedDuration, typedWholeNumber } from '../../typed.js';
import { excerpt } from './excerpt.js';

const LONGEST_VALUE = 100;

const BLANK = /^([-–—.?]+|#?n\/?a|nan|null)$/i;
const NONE =
	/^(none|nothing|nil|nichts|nenhuma?|keine?|aucune?|rien|ningun[oa]|nada|nessun[oa]?|geen)\.?$/i;
const NO =
	/^(no?|false|nein|falsch|non|faux|falso|nee|não|skipped|missed|forgot(ten)?|not taken|vergessen|☐|❌)\.?$/i;
const YES = /^(y|yes|x|true|ja|wahr|oui|vrai|s[iíì]|sim|taken|done|[✓✔☑✅]\ufe0f?)\.?$/i;

export const isBlank = (text) => !text || BLANK.test(text);
export const isNone = (text) => NONE.test(text);
export const isNo = (text) => NO.test(text) || isNone(text);
export const isYes = (text) => YES.test(text);

/** A heading or keyword as plain lower-case words: `Sleep_Hours` and `sleepHours` are alike. */
export const wordsOf = (text) =>
	foldText(text.slice(0, LONGEST_VALUE).replace(/([a-z])([A-Z][a-z])/g, '$1 $2'))
		.replace(/[\s!-/:-@[-`{-~]+/g, ' ')
		.trim();

/** A number or time without the "about" or the question mark of someone who was not sure. */
export const unhedged = (text) =>
	text.replace(/^(?:[~≈]|about|around|approx\.?|ca\.?|gegen|vers) ?(?=\d)|(?:\?|-?ish)$/gi, '');

/** Gives up on the row that holds `text`. */
export function refuse(text, fault) {
	throw new DiaryError(`“${excerpt(text)}” ${fault}`);
}

// A spreadsheet may write 12 as 12.0 or 1.2E+01, which nobody types.
const asTyped = (text) =>
	/^\d([.,]\d+)?e[+-]?\d\d?$/i.test(text)
		? String(Number(text.replace(',', '.')))
		: text.replace(/(\d)[.,]00?$/, '$1');

const numberReader = (read) => (text) => {
	if (/^\d{1,9}$/.test(text)) return Number(text);
	const value = text.length > LONGEST_VALUE ? null : read(asTyped(text));
	return typeof value === 'number' ? value : null;
};

export const decimalIn = numberReader(typedDecimal);

/** Whether a cell under a name says that there was none of it. */
export const isAbsent = (text) => isNo(text) || decimalIn(text) === 0;

export const wholeNumberIn = numberReader(typedWholeNumber);

export const isNumber = (text) => decimalIn(text) !== null || wholeNumberIn(text) !== null;

export const minutesIn = numberReader((text) =>
	typedDuration(
		text
			.replace(/(std|stunden?|heures?|horas?|or[ae]|uur)\b/i, 'h')
			.replace(/(tage?|jours?|d[ií]as?|giorn[oi]|dag(en)?)\b/i, 'd')
			.replace(/minut(en|os?|i)\b/i, 'min'),
	),
);

/** A bare number with the unit that its column gives it. */
export const withUnit = (text, unit) =>
	unit && isNumber(text) ? `${asTyped(text)} ${unit}` : text;

const WORD_RATINGS = [
	[/^(mild|slight|a bit|a little|light|low|leicht|leger|legere|leve|lieve)$/, 3],
	[/^(moderate|medium|mittel|massig|modere|moderee|moderad[oa]|moderat[oa])$/, 5],
	[/^(severe|strong|high|bad|stark|schwer|forte?|fuerte|grave)$/, 8],
	[/^(very severe|extreme|unbearable|worst)$/, 10],
];

/**
 * `{ value, top }` from "7", "3/5", "84%", "2 - mild" or "severe". A bare number has no `top`. "~4"
 * and "5-7", which is its middle, are marked `isRough`.
 */
export function ratingIn(text) {
	const bare = decimalIn(text);
	if (bare !== null) return { value: bare };
	if (text.length > LONGEST_VALUE) return null;

	const [, low, high = low] = /^(\d|10)(?: ?(?:[-–]|to|or) ?(\d|10))?$/.exec(unhedged(text)) ?? [];
	if (+low <= +high) return { value: (+low + +high) / 2, isRough: true };

	const [, digits, percent, top] =
		/^([\d.,]+)\s*(?:(%)|(?:\/|of|out of)\s*([1-9]\d*)|[-–:(]\s*[^\d]+)$/.exec(text) ?? [];
	const value = digits ? decimalIn(digits) : null;
	if (value !== null) return { value, top: percent ? 100 : top && Number(top) };

	const words = wordsOf(text);
	const rated = WORD_RATINGS.find(([names]) => names.test(words));
	return rated ? { value: rated[1], top: 10 } : null;
}

/** The names in a cell. A comma inside brackets or a number parts nothing. */
export const namesIn = (text) =>
	(text.match(/(?:\([^()]{0,200}\)|\d,\d|[^,;|\n])+/g) ?? [])
		.map((name) => name.trim())
		.filter((name) => !isBlank(name));

const COUNTED =
	/^(\d+(?:[.,]\d+)?(?= ?[x×] )|[1-4](?= (?!tab|pill|puff|caps|dose|drop|spray)[a-z]{4}))(?: ?[x×])? (.+)$/i;
const COUNT_LAST = /^(.+) [x×] ?(\d)$/i;
const WITH_STRENGTH = /^(.+?),? \(?(\d+(?:[.,]\d+)?) ?(mg|mcg|[µμu]g|g|ml|iu)\b\)?(.*)$/i;

/** `{ name, amount }` from "2x Ibuprofen 200mg", "2 Advil" or "Advil x2". */
export function medicineIn(text) {
	if (text.length > LONGEST_VALUE) return { name: text };
	const [, count = '1', medicine = text] = COUNTED.exec(text.replace(COUNT_LAST, '$2 x $1')) ?? [];
	const [, name = medicine, strength, unit, rest] = WITH_STRENGTH.exec(medicine) ?? [];
	const parts = [count !== '1' && count, strength && `${strength} ${unit}${rest}`];
	return { name, amount: parts.filter(Boolean).join(' x ') || undefined };
}

/** `{ name, duration }` from "Run 30 min" or "Yoga (1 h)". */
export function activityIn(text) {
	if (text.length > LONGEST_VALUE) return { name: text };
	const [, name, duration] =
		/^(\D+?)(?: for| -)? \(?(\d[^()]*(?:h|hrs?|hours?|min\w*))\)?$/i.exec(text) ?? [];
	return duration && minutesIn(duration) ? { name, duration } : { name: text };
}
