// What reading a row needs to know about its table as a whole.
import { LIMITS } from '../../../constants/limits.js';
import { decimalIn, isAbsent, isBlank, wordsOf } from './cells.js';
import { mostly } from './columns.js';
import { dateCell } from './moments.js';
import { NAMED_CATEGORIES, ROLE_GROUPS } from './roles.js';
import { categoryOf, HEADINGS, PAIN_WORDS } from './vocabulary.js';

const PERCENT = 100;
// Up to this share of ratings above a scale's top are slips, and their rows are left out.
const STRAY_SHARE = 1 / 3;
const FEWEST_TICKS = 4;
// Up to this share of rated rows may lack their symptom by oversight.
const FORGOTTEN_SHARE = 1 / 6;
const ON_A_CLOCK_FACE = /^([1-9]|1[0-2])([:.]\d\d){0,2}$/;
const WITHOUT_SUBJECT = [...Object.keys(ROLE_GROUPS.When), 'unused', 'note', 'remark'];
const ABOUT_AN_ATTACK = ['end', 'endDate', 'duration', 'hours', 'bodyArea'];

const withRoles = (columns, ...roles) => columns.filter(({ role }) => roles.includes(role));

const numbersIn = (columns) =>
	columns.flatMap(({ samples }) => samples.map(decimalIn)).filter((number) => number !== null);

function runsAbove(columns, limit) {
	const felt = numbersIn(columns).filter((rating) => rating > 0);
	const above = felt.filter((rating) => rating > limit).length;
	return above > felt.length * STRAY_SHARE && (above > 1 || felt.length === 1);
}

/** The top of the severity scale that headings give, or else 10 unless the ratings run far beyond. */
export function likelySeverityTop(columns) {
	const rated = withRoles(columns, 'severity', 'symptom').filter(({ holdsValues }) => holdsValues);
	const unscaled = rated.filter((column) => !column.top && numbersIn([column]).length);
	if (unscaled.length)
		return runsAbove(unscaled, 2 * LIMITS.intensity) ? PERCENT : LIMITS.intensity;
	return [...rated, ...withRoles(columns, 'value')].find(({ top }) => top)?.top ?? LIMITS.intensity;
}

const likelyQualityTop = (columns) =>
	columns[0]?.top ?? [LIMITS.sleepQuality, 10].find((top) => !runsAbove(columns, top)) ?? PERCENT;

/** The columns in which 1 is a tick, not a rating of 1 or one minute. Symptoms share one scale. */
function tickColumns(columns) {
	const ifBinary = (some) => {
		const numbers = numbersIn(some);
		return numbers.length >= FEWEST_TICKS && numbers.every((n) => n === 0 || n === 1) ? some : [];
	};
	const activities = withRoles(columns, 'activity').filter(({ timeUnit }) => !timeUnit);
	return [
		...ifBinary(withRoles(columns, 'symptom').filter(({ top = 1 }) => top === 1)),
		...activities.flatMap((column) => ifBinary([column])),
	];
}

/** Whether times are written like "11:30 to 7:00" throughout: never past 12, and with no am or pm. */
const lackHalfOfDay = (columns) =>
	columns.every(({ samples }) =>
		samples.every((text) => ON_A_CLOCK_FACE.test(text) || !/\d/.test(text)),
	);

/** Whether a list such as "nausea, aura" is what came with an attack, and not what a row rates. */
function listsFurtherSymptoms(columns, rows) {
	const lists = withRoles(columns, 'symptom').filter(({ holdsValues }) => !holdsValues);
	const [severity] = withRoles(columns, 'severity');
	if (lists.length !== 1 || !severity) return false;
	const [list] = lists;
	if (HEADINGS.furtherSymptoms.test(list.words)) return true;
	if (mostly(list, (text) => PAIN_WORDS.test(wordsOf(text)))) return false;

	const fills = ({ cells }, { index }) => !isBlank(cells[index]) && !isAbsent(cells[index]);
	const rated = rows.filter((row) => fills(row, severity));
	const unnamed = rated.filter((row) => !fills(row, list));
	return PAIN_WORDS.test(severity.words) || unnamed.length > rated.length * FORGOTTEN_SHARE;
}

export function tableFacts({ columns, rows }) {
	const has = (...roles) => withRoles(columns, ...roles).length > 0;
	const hasOnly = (...roles) => withRoles(columns, ...roles).length === columns.length;
	const isDose =
		has('taken') || withRoles(columns, 'amount').some(({ words }) => words.startsWith('dos'));
	const areNamesMeasured = has('amount', 'taken') && !has('severity', 'medication');
	const nameHeading = withRoles(columns, 'name')[0]?.words ?? '';
	const isBareMidnight = (moment) => !moment?.time && moment?.offset === undefined;
	return {
		// Each row of such a table is an attack, even one with nothing but its date.
		isListOfAttacks:
			hasOnly(...Object.keys(ROLE_GROUPS.When)) ||
			(has(...ABOUT_AN_ATTACK) && hasOnly(...ABOUT_AN_ATTACK, ...WITHOUT_SUBJECT)),
		listsFurtherSymptoms: listsFurtherSymptoms(columns, rows),
		// A spreadsheet adds 00:00 to dates that have no time.
		midnightIsBlank: withRoles(columns, 'date')[0]?.samples.map(dateCell).every(isBareMidnight),
		nightsLackPm: has('bedtime') && lackHalfOfDay(withRoles(columns, 'bedtime', 'wake')),
		endsLackPm: has('time') && lackHalfOfDay(withRoles(columns, 'time', 'end')),
		qualityTop: likelyQualityTop(withRoles(columns, 'sleepQuality')),
		severityIndex: withRoles(columns, 'severity')[0]?.index,
		tickColumns: tickColumns(columns),
		// A column of names that is headed "Symptom" holds nothing else, not even "Water retention".
		headedCategory: NAMED_CATEGORIES.find((category) => category === categoryOf(nameHeading)),
		usualCategory: areNamesMeasured ? (isDose ? 'medication' : 'food') : 'symptom',
	};
}
