import { gutDiary } from '../../testing/patientDiaries.js';
import { TODAY } from '../samples.js';

export default {
	async "a doctor's questions"({ app, see }) {
		const diary = { ...gutDiary({ today: TODAY }), settings: { comparedDay: '2026-11-01' } };
		await app.open({ path: '/insights', diary });
		await app.tap('12 months');
		await see('months and calendar', 'Blank: not logged');
		await app.tap(/^November 2026: /);
		await see('a month', 'Episodes that began');
		await app.tap('Back');
		await app.tap('All medicines, before and after');
		await see('medicines', 'Before and after any date');
		await app.tap('Back');
		await app.tap('Report');
		await app.tap('Dates');
		await see('report', 'Found by the app');
		await app.field('To').fill('2026-01-01');
		await see('no report', 'No entries in this range');
	},
};
