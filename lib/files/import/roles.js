// What a column can be, in the groups and words in which it is offered.
export const ROLE_GROUPS = {
	When: {
		date: 'Date',
		time: 'Time',
		ownTime: 'Time taken or eaten',
		endDate: 'End date',
		end: 'End time',
		year: 'Year',
		month: 'Month',
		day: 'Day of month',
	},
	What: {
		symptom: 'Symptom',
		food: 'Food',
		drink: 'Drink',
		medication: 'Medication',
		activity: 'Activity',
		steps: 'Steps',
		name: 'Name',
		category: 'Category',
	},
	Details: {
		severity: 'Severity',
		duration: 'Duration',
		hours: 'Duration in hours',
		amount: 'Amount or dose',
		unit: 'Unit',
		taken: 'Taken or missed',
		value: 'Severity or amount',
		bodyArea: 'Body area',
		note: 'Note',
		remark: 'Note with heading',
	},
	Sleep: {
		bedtime: 'Bedtime',
		wake: 'Wake time',
		sleepLength: 'Time slept',
		sleepQuality: 'Sleep quality',
	},
};

/** The categories whose entries have names. Each is also the role of a column that holds them. */
export const NAMED_CATEGORIES = ['symptom', 'food', 'drink', 'medication', 'activity'];

export const TIMED_ROLES = ['time', 'ownTime', 'end', 'bedtime', 'wake'];

/** With several columns in one of these roles, each describes the names to its left. */
export const PAIRED_ROLES = ['severity', 'amount'];

/** Whether several columns of one table can have a role. */
export const isSharedRole = (role) =>
	[...NAMED_CATEGORIES, ...PAIRED_ROLES, 'ownTime', 'unused', 'note', 'remark'].includes(role);

/** The role choices after one more. A role that only one column can have leaves its old column. */
export function withRole(roles, columns, column, role) {
	const rivals = isSharedRole(role)
		? []
		: columns.filter((other) => other.table === column.table && other.role === role);
	const freed = Object.fromEntries(rivals.map(({ id }) => [id, 'unused']));
	return { ...roles, ...freed, [column.id]: role };
}
