import { damagedDay, fullDiary } from '../diaries.js';
import { entry, TODAY } from '../samples.js';
import { download } from '../surroundings.js';

export default {
	async 'damaged data'({ app, page, see }) {
		await app.open({ path: '/settings', diary: { ...fullDiary(), raw: damagedDay(TODAY) } });
		await app.tap('Damaged data');
		await see('damaged data', 'could not be read');
		await download({ app, page }, 'Save the text to a file');
		await see('damage saved', 'Saved the text');
		await app.tap('Discard damaged data');
		await see('discard damage', 'its only copy');
	},

	async 'notes on Today'({ app, see }) {
		const settings = {
			lastBackupAt: '2026-11-20T10:00:00.000Z',
			recoveryNote:
				'The diary’s file had lost data, as can happen in a power cut. Recovered from the app’s second copy: 21 days of entries (from Thu 17 Dec 2026 to Wed 6 Jan).',
		};
		await app.open({ diary: { entries: [entry(`${TODAY}T08:00`, 'food', 'Toast')], settings } });
		await see('recovery note and backup offer', 'Only a backup survives');
	},
};
