/** Taps a button that asks for a file, and picks one with this text or these bytes. */
export async function chooseCsv({ app, page }, content, button = 'Import CSV') {
	const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(button)]);
	app.taps++;
	await chooser.setFiles({ name: 'diary.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export const IMPORT_BUTTON = /^Import \d/;
