// `fields` are the ones a category fills in, besides its time and note; the others stay null.
// `repeats` is the one detail that logging the same name again carries over.
export const CATEGORIES = {
	symptom: {
		label: 'Symptom/Pain',
		shortLabel: 'Pain',
		icon: 'pulse-outline',
		fields: ['name', 'intensity', 'bodyArea', 'durationMin'],
		repeats: 'bodyArea',
		defaultName: 'Pain',
	},
	food: {
		label: 'Food',
		shortLabel: 'Food',
		icon: 'restaurant-outline',
		fields: ['name', 'amount'],
		repeats: 'amount',
	},
	drink: {
		label: 'Drink',
		shortLabel: 'Drink',
		icon: 'cafe-outline',
		fields: ['name', 'amount'],
		repeats: 'amount',
	},
	medication: {
		label: 'Medication',
		shortLabel: 'Meds',
		icon: 'medkit-outline',
		fields: ['name', 'amount'],
		repeats: 'amount',
		fieldLabels: { amount: 'Dose' },
	},
	activity: {
		label: 'Activity',
		shortLabel: 'Activity',
		icon: 'bicycle-outline',
		fields: ['name', 'durationMin'],
		repeats: 'durationMin',
	},
	sleep: {
		label: 'Sleep',
		shortLabel: 'Sleep',
		icon: 'moon-outline',
		fields: ['sleepStart', 'sleepEnd', 'sleepQuality'],
	},
	note: { label: 'Note', shortLabel: 'Note', icon: 'document-text-outline', fields: [] },
};

export const CATEGORY_KEYS = Object.keys(CATEGORIES);

/** Steps are not entries, but cards and exports show them beside the categories. */
export const STEPS = { key: 'steps', label: 'Steps', icon: 'footsteps-outline' };

const FIELD_LABELS = {
	name: 'Name',
	amount: 'Amount',
	intensity: 'Intensity',
	durationMin: 'Duration in minutes',
	bodyArea: 'Body area',
	sleepStart: 'Bedtime',
	sleepEnd: 'Wake time',
	sleepQuality: 'Quality',
};

export const CATEGORY_FIELDS = Object.keys(FIELD_LABELS);

export const hasField = (category, field) => CATEGORIES[category].fields.includes(field);

export const fieldLabel = (category, field) =>
	CATEGORIES[category].fieldLabels?.[field] ?? FIELD_LABELS[field];

export const SLEEP_QUALITY_WORDS = { 1: 'Awful', 2: 'Poor', 3: 'Fair', 4: 'Good', 5: 'Great' };

export const COMMON_BODY_AREAS = ['Head', 'Neck', 'Back', 'Stomach', 'Chest', 'Joints', 'Pelvis'];
