import { fullDiary } from '../diaries.js';
import { TODAY } from '../samples.js';
import { download, restore } from '../surroundings.js';

export default {
	async Settings({ app, page, see }) {
		await app.open({ path: '/settings', diary: fullDiary() });
		await download({ app, page }, 'Save backup');
		await see('backup saved', 'Keep it somewhere');
		await restore({ app, page }, 'date,time');
		await see('backup refused', 'Nothing was changed');
		await app.tap('Export');
		await download({ app, page }, 'Export CSV');
		await see('export done', 'Exported');
		await app.field('From').fill(TODAY);
		await app.field('To').fill('2027-01-01');
		await see('export error', 'must not be after');
		await app.tap('Back');
		await app.tap('About');
		await see('About', 'What stays');
		await app.tap('Back');
		await app.tap('Delete all data');
		await app.tap('Delete everything');
		await see('delete all', 'in capitals');
		await app.tap('Close');
		// A file that is never read to its end holds the progress bar on screen.
		await page.evaluate(() => void (Blob.prototype.arrayBuffer = () => new Promise(() => {})));
		await restore({ app, page }, '{}');
		await see('progress', 'Restoring');
	},
};
