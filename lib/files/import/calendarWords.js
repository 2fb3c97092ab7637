// The names of months and weekdays, as exports in other languages write them.
import { unique } from '../../collections.js';
import { foldText } from '../../text.js';

const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'pt', 'nl', 'sv', 'da', 'pl', 'tr', 'ru', 'uk'];
const SHORTEST_ABBREVIATION = 3;

/**
 * Makes a function from a folded word or its abbreviation to its number from 1, or null. The names are
 * fetched on first use, because making a date format is slow on a phone.
 */
function numbering(format, dates) {
	let numbers;
	function learnNames() {
		const known = new Map();
		for (const language of LANGUAGES) {
			const names = new Intl.DateTimeFormat(language, { ...format, timeZone: 'UTC' });
			dates.forEach((date, index) => {
				const name = foldText(names.format(date)).match(/[^\d\s.]{3,}/)[0];
				for (let length = SHORTEST_ABBREVIATION; length <= name.length; length++) {
					const start = name.slice(0, length);
					known.set(start, unique([...(known.get(start) ?? []), index + 1]));
				}
			});
		}
		return known;
	}
	return (word) => {
		numbers ??= learnNames();
		const matches = numbers.get(word);
		return matches?.length === 1 ? matches[0] : null;
	};
}

// With a day before it, a month takes the form that it has inside a date.
export const monthNumber = numbering(
	{ day: 'numeric', month: 'long' },
	Array.from({ length: 12 }, (_, month) => Date.UTC(2024, month, 15)),
);

export const weekdayNumber = numbering(
	{ weekday: 'long' },
	Array.from({ length: 7 }, (_, day) => Date.UTC(2024, 0, day + 1)),
);
