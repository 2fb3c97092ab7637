import { damagedDay, fullDiary, NEWER_FORMAT } from '../diaries.js';
import { TODAY } from '../samples.js';
import { breakRendering, fillDisk } from '../surroundings.js';

export default {
	async faults({ app, page, see }) {
		await app.open({ diary: { ...fullDiary(), raw: damagedDay(TODAY) } });
		await see('damaged day', 'is damaged');
		await fillDisk(page);
		await app.tap('Going to bed');
		await see('failure toast', "Couldn't save");
		await page.goto('/nowhere');
		await see('unknown route', 'There is no such page');
		await page.goto('/entry?edit=gone');
		await see('missing entry', 'not in your diary');
		await page.goto('/');
		await breakRendering({ app, page });
		await see('crash', 'Something went wrong');
		await app.open({ diary: { raw: NEWER_FORMAT } });
		await see('newer format', 'newer version');
	},
};
