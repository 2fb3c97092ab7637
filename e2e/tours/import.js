import { DAY_SHEET } from '../../testing/csvFiles.js';
import { chooseCsv, IMPORT_BUTTON } from '../importing.js';

const UNNAMED = 'Date,Severity,Hours slept,Wind\n2026-03-14,4,7.5,12\n2026-03-15,eleven,6,3';

export default {
	async 'importing a file'({ app, page, see }) {
		await app.open({ path: '/settings/import' });
		await see('import with no file', 'Bring your history');
		await chooseCsv({ app, page }, 'PK\x03\x04', 'Choose a file');
		await see('refused file', 'workbook', 'alert');
		await chooseCsv({ app, page }, DAY_SHEET, 'Choose another file');
		await see('date question', 'Which date is');
		await app.tap(/^Month first/);
		await app.tap(/^Air pressure/);
		await app.tap(/^rice/);
		await see('preview with its choices open', 'Leave out');
		await app.tap('Back');
		await chooseCsv({ app, page }, UNNAMED);
		await see('preview with a row left out', 'Line 3');
		await app.tap(IMPORT_BUTTON);
		await see('imported', '2 added');
		await app.tap('Back');
		await see('Undo in Settings', 'Undo import');
		await app.tap('Undo import');
		await see('undone', 'Import undone');
	},
};
