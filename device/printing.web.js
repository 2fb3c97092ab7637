import { pageRule, paperFor } from '@/lib/report/page/paper';
import { readRegion } from './clock';

export const PRINT_ACTION = { label: 'Print or save as PDF', icon: 'print-outline' };

const IN_PLACE_OF_THE_APP = `
#paper { display: none; }
@media print {
	body > * { display: none !important; }
	body > #paper { display: block !important; }
	html, body { height: auto !important; overflow: visible !important; background: #fff !important; color-scheme: light !important; }
}`;

/** Until it is undone, the page is what the browser prints, from its own menu too. */
export function offerPage({ name, body }) {
	const style = document.createElement('style');
	style.textContent = pageRule(paperFor(readRegion())) + IN_PLACE_OF_THE_APP;
	// A shadow root keeps the app's styles and the page's apart.
	const paper = Object.assign(document.createElement('div'), { id: 'paper' });
	paper.attachShadow({ mode: 'open' }).innerHTML = body;
	document.body.append(style, paper);
	// A browser names a saved PDF after the title.
	const { title } = document;
	document.title = name;
	return () => {
		document.title = title;
		style.remove();
		paper.remove();
	};
}

/** Prints the page on offer. */
export const printPage = async () => window.print();
