// The files of known apps. Each is only what sets it apart from a home-made sheet.
import { withoutFormulaGuard } from '../csv.js';
import { decimalIn, wordsOf } from './cells.js';
import { isSharedRole } from './roles.js';

/**
 * @typedef {object} App
 * @property {string} name
 * @property {string[][]} signs Sets of headings, any one of which gives it away
 * @property {Object<string, string>} [roles] Heading patterns by role, parted by `|`, the best first
 * @property {string[]} [keeps] The guessed roles that stand, beside `roles`
 * @property {(record: import('./records.js').Record) => object} [recast] Rewrites a row whose meaning
 *   depends on one of its cells. Its date and time stay.
 * @property {number} [scaleTop] Its highest severity
 * @property {string} [defaultName] The symptom that every row is about
 * @property {boolean} [keepsZeros] Whether a symptom rated 0 still happened
 * @property {boolean} [skipsZeroSteps] Whether 0 steps means that nothing was counting
 * @property {boolean} [isExact] Whether each row is one entry, in order, with its text as typed
 */

const tagsIn = (text = '') =>
	text
		.split('|')
		.map((tag) => tag.trim())
		.filter(Boolean);

const labelled = (label, ...parts) =>
	[label, parts.filter(Boolean).join(', ')].filter(Boolean).join(': ');

const ours = {
	name: 'Symptom Trigger Log',
	signs: [['category', 'duration min', 'sleep hours']],
	roles: {
		date: 'date',
		time: 'time',
		category: 'category',
		name: 'name',
		amount: 'amount',
		severity: 'intensity',
		duration: 'duration min',
		bodyArea: 'body area',
		sleepLength: 'sleep hours',
		sleepQuality: 'sleep quality',
		note: 'note',
	},
	scaleTop: 10,
	keepsZeros: true,
	isExact: true,
	recast: (record) => ({
		...record,
		name: withoutFormulaGuard(record.name),
		amount: withoutFormulaGuard(record.amount),
		bodyArea: withoutFormulaGuard(record.bodyArea),
		notes: record.notes.map(withoutFormulaGuard),
	}),
};

function recastBearable({ category = '', name: detail = '', value, notes }) {
	const kind = wordsOf(category);
	// The last bracket is a severity or a unit. Earlier ones are part of the name.
	const [bracket = '', unit] = /\(([^()]*)\)$/.exec(detail) ?? [];
	const name = detail.slice(0, detail.length - bracket.length).trim();
	const present = (tags) => tagsIn(tags).filter((tag) => !/\s[-–]\snone$/i.test(tag));

	if (kind === 'symptom') return { category: 'symptom', name, severity: value, notes };
	if (/^med/.test(kind)) return { category: 'medication', name, value, unit, notes };
	if (/^(food|nutrition)/.test(kind)) {
		return { category: 'food', names: present(detail.replace(/(^|\|)\s*\w+:/g, '|')), notes };
	}
	if (/factors$|^(lifestyle|active)$/.test(kind)) {
		return { category: 'activity', names: present(detail), notes };
	}
	if (kind === 'sleep quality') return { sleepQuality: value, notes };
	if (kind === 'sleep') {
		const clock = String.raw`(\d\d?:\d\d(?:\s?[ap]m)?)`;
		const [, bedtime, wake] =
			new RegExp(String.raw`${clock}\s[-–]\s${clock}`, 'i').exec(detail) ?? [];
		return { bedtime, wake, sleepLength: value, notes };
	}
	if (kind === 'health measurements') {
		return /^step/i.test(name) ? { steps: value, notes } : { ignored: name, notes };
	}
	return { notes: [labelled(category, value, ...tagsIn(detail)), ...notes] };
}

const bearable = {
	name: 'Bearable',
	signs: [['time of day', 'rating amount']],
	roles: {
		date: 'date formatted|date',
		time: 'time of day',
		category: 'category',
		value: 'rating amount',
		name: 'detail',
		note: 'notes',
	},
	scaleTop: 4,
	skipsZeroSteps: true,
	recast: recastBearable,
};

const migraineBuddy = {
	name: 'Migraine Buddy',
	signs: [
		['started', 'lasted', 'potential triggers'],
		['iniziato', 'durato'],
	],
	roles: {
		date: 'started|iniziato',
		duration: 'lasted|durato',
		severity: 'pain level|livello di dolore',
		bodyArea: 'pain positions|localizzazioni del dolore',
		symptom: 'symptoms|sintomi',
		medication: '.* medications?|farmaco .*',
		note: 'notes|annotazioni',
		remark:
			'attack types?|affected activities|potential triggers|.* symptoms?|.* relief methods|tipi di attacco|attivita affette|potenziali .*|sintomi .*|metodi .*',
	},
	scaleTop: 10,
	defaultName: 'Migraine',
	keepsZeros: true,
	// The column that a medicine is in says whether it helped.
	recast: (record) => ({
		...record,
		lists: record.lists.map((list) =>
			list.column.role === 'medication' ? { ...list, note: list.column.label } : list,
		),
	}),
};

const ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", '#39': "'", nbsp: ' ' };

const withoutHtml = (html) =>
	html
		.replace(/<(br|\/p|\/div|\/li|[ou]l) ?\/?>/gi, '\n')
		.replace(/<li>/gi, '• ')
		.replace(/<\/?(b|i|u|s|em|strong|strike|p|div|span|font|[ou]l)( [^<>]*)?>/gi, '')
		.replace(/&(amp|lt|gt|quot|apos|#39|nbsp);/g, (_, entity) => ENTITIES[entity])
		.trim();

const daylio = {
	name: 'Daylio',
	signs: [['weekday', 'mood', 'activities']],
	roles: {
		date: 'full date|date',
		year: 'year',
		time: 'time',
		remark: 'mood',
		activity: 'activities',
		note: 'note title|note',
	},
	recast: (record) => ({
		...record,
		category: 'note',
		lists: record.lists.map((list) => ({ ...list, names: tagsIn(list.text) })),
		notes: record.notes.map(withoutHtml),
	}),
};

function recastVisible({ category = '', name = '', value }) {
	const kind = wordsOf(category);
	const happened = (item) => (value && decimalIn(value) !== 0 ? { name, ...item } : {});
	if (/^(measurement|sleep|funcap)/.test(kind)) return { ignored: name };
	if (/^note/.test(kind)) return { notes: value ? [value] : [] };
	if (/^(medication|supplement)/.test(kind)) return happened({ category: 'medication' });
	// These are ticked, not rated.
	if (/^(experience|menstrua)/.test(kind)) return happened({ category: 'symptom' });
	if (/(demanding|stressful|physically active)$/.test(wordsOf(name))) {
		return happened({ category: 'activity', notes: [`Level ${value} of 3`] });
	}
	return value ? { category: 'symptom', name, severity: value } : {};
}

const visible = {
	name: 'Visible',
	signs: [['tracker name', 'observation value']],
	roles: {
		date: 'observation date',
		name: 'tracker name',
		category: 'tracker category',
		value: 'observation value',
	},
	scaleTop: 3,
	recast: recastVisible,
};

const TRACKER = {
	keeps: ['date', 'bedtime', 'wake', 'sleepLength', 'sleepQuality', 'steps', 'note'],
	skipsZeroSteps: true,
};

const sleepCycle = {
	...TRACKER,
	name: 'Sleep Cycle',
	signs: [
		['start', 'end', 'regularity'],
		['start', 'end', 'sleep notes'],
		['went to bed', 'woke up', 'regularity'],
	],
};

const fitbit = {
	...TRACKER,
	name: 'Fitbit',
	signs: [
		['calories burned', 'steps', 'distance'],
		['minutes asleep', 'minutes awake'],
		['calories brulees', 'pas'],
		['verbrannte kalorien', 'schritte'],
		['calorias quemadas', 'pasos'],
	],
};

const oura = {
	...TRACKER,
	name: 'Oura',
	signs: [['bedtime start', 'bedtime end']],
	roles: { sleepQuality: 'sleep score|score' },
};

const APPS = [ours, bearable, migraineBuddy, daylio, visible, sleepCycle, fitbit, oura];

/** Whether a table has the headings that give an app away. */
const bearsSigns = (app, columns) =>
	app.signs.some((signs) => signs.every((sign) => columns.some(({ words }) => words === sign)));

/** @returns {App | undefined} */
export const recogniseApp = (tables) =>
	APPS.find((app) => tables.some(({ columns }) => bearsSigns(app, columns)));

/** A table's columns with the roles that an app gives them in place of the guessed ones. */
export function castBy(app, columns) {
	const given = new Map();
	for (const [role, patterns] of Object.entries((bearsSigns(app, columns) && app.roles) || {})) {
		const matches = patterns
			.split('|')
			.flatMap((pattern) => columns.filter(({ words }) => new RegExp(`^${pattern}$`).test(words)));
		for (const column of isSharedRole(role) ? matches : matches.slice(0, 1))
			given.set(column, role);
	}
	return columns.map((column) => ({
		...column,
		unfitRoles: column.unfitRoles.filter((role) => role !== given.get(column)),
		role: given.get(column) ?? (app.keeps?.includes(column.role) ? column.role : 'unused'),
	}));
}
