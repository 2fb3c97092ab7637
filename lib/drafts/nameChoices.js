import { entryFields } from '../diary/entries.js';
import { latestByText } from '../diary/names.js';
import { textMatcher } from '../diary/search.js';
import { isFineDayMark } from '../diary/symptoms.js';

const MOST_CHOICES = 12;

// Activity leads with the influences that people do not think to log.
const COMMON_NAMES = {
	symptom: [
		'Headache',
		'Migraine',
		'Nausea',
		'Bloating',
		'Fatigue',
		'Dizziness',
		'Cramps',
		'Heartburn',
		'Brain fog',
		'Anxiety',
		'Itching',
	],
	activity: ['Stress', 'Period started', 'Skipped meal', 'Screen time', 'Travel', 'Exercise'],
	drink: ['Water', 'Coffee', 'Tea', 'Wine', 'Beer'],
};

/**
 * The names to offer for a category, each as its latest entry among `known`, which run oldest first.
 * Common names follow the person's own for as long as there is room.
 */
export function nameChoices(known, category, search) {
	const common = (COMMON_NAMES[category] ?? []).map((name) =>
		entryFields({ category, name, occurredAt: 0 }),
	);
	const own = known.filter((entry) => entry.category === category);
	const matches = textMatcher(search);
	return latestByText([...common.reverse(), ...own], 'name')
		.filter((entry) => matches(entry.name) && !isFineDayMark(entry))
		.slice(0, MOST_CHOICES);
}
