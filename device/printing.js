// Turns a `{ name, body }` page into something to hand over.
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { readRegion } from '@/device/clock';
import { shareFileAt } from '@/device/files';
import { WriteError } from '@/lib/errors';
import { pageRule, paperFor } from '@/lib/report/page/paper';

export const PRINT_ACTION = { label: 'Share PDF', icon: 'share-outline' };

// The first is from iOS and the others from Android. Any other failure is in drawing the page.
const NOT_WRITTEN = [
	'ERR_PDF_SAVING',
	'ERR_PDF_WRITE',
	'ERR_FILE_NOT_FOUND',
	'ERR_UNEXPECTED_PRINT',
];
const NOTHING_FROM_OUTSIDE = "default-src 'none'; style-src 'unsafe-inline'";

/** Gets ready to print a page, and returns the way to undo that. A phone has nothing to get ready. */
export const offerPage = () => () => {};

/** Makes a PDF and opens the share sheet. */
export async function printPage({ name, body }) {
	const paper = paperFor(readRegion());
	const { width, height, margin } = paper;
	// iOS takes its margins as an option, and Android from the page.
	const html = `<!doctype html><html><head><meta charset="utf-8">
		<meta http-equiv="Content-Security-Policy" content="${NOTHING_FROM_OUTSIDE}">
		<title>${name}</title>
		<style>body { margin: 0; } ${Platform.OS === 'android' ? pageRule(paper) : ''}</style>
	</head><body>${body}</body></html>`;
	const margins = { top: margin, right: margin, bottom: margin, left: margin };
	// Without `textZoom`, Android would enlarge the page's text with the phone's.
	const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 }).catch(
		(error) => {
			throw NOT_WRITTEN.includes(error.code) ? new WriteError(error) : error;
		},
	);
	await shareFileAt(uri, { name: `${name}.pdf`, mimeType: 'application/pdf' });
}
