import { diaryOf, someDays } from '../../../testing/patternDiary.js';
import { findPatterns } from '../findPatterns.js';

const hasOnion = someDays(3, 0.4);
const hasBadAfternoon = someDays(4, 0.5);
const days = [...Array(90).keys()];
const [onionDays, otherDays] = [days.filter(hasOnion), days.filter((day) => !hasOnion(day))];

/** Onion is at breakfast and at dinner by turns, and `badEvenings` have bloating without it. */
function withoutOnion(badEvenings) {
	const diary = diaryOf(days.length, (day, index) => {
		const [eaten, felt] = onionDays.indexOf(index) % 2 ? ['07:00', '10:00'] : ['18:00', '21:00'];
		return [
			day.meals,
			hasBadAfternoon(index) && day.symptom('15:00', 'Bloating', 5),
			hasOnion(index) && [day.food(eaten, 'Onion'), day.symptom(felt, 'Bloating', 5)],
			badEvenings.includes(otherDays.indexOf(index)) && day.symptom('21:00', 'Bloating', 5),
		];
	});
	const [finding] = findPatterns(diary).findings;
	expect(finding.delay).toBe('hours');
	return finding.unexposed.hits;
}

test.each([
	[[], 0],
	[[4], 1],
	[[5], 1],
	[[2, 10, 20, 30], 2],
	[[3, 11, 21, 31], 2],
])('the days without a factor are judged at all of its times: %j', (badEvenings, hits) => {
	expect(withoutOnion(badEvenings)).toBe(hits);
});
