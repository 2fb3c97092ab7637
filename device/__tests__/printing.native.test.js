import { printToFileAsync } from 'expo-print';
import { printPage } from '../printing';

test('a page that cannot be drawn is not put down to a full disk', async () => {
	const error = Object.assign(new Error('The web view failed'), { code: 'ERR_PDF_NOT_RENDERED' });
	printToFileAsync.mockRejectedValueOnce(error);
	await expect(printPage({ name: 'report', body: '' })).rejects.toBe(error);
});
