// The regions that use Letter. Sizes are in points.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
const LETTER = { name: 'letter', width: 612, height: 792, margin: 36 };
const A4 = { name: 'A4', width: 595, height: 842, margin: 36 };

export const paperFor = (region) => (LETTER_REGIONS.includes(region) ? LETTER : A4);

export const pageRule = ({ name, margin }) => `@page {
	size: ${name};
	margin: ${margin}pt;
	@bottom-right { content: "Page " counter(page) " of " counter(pages); font: 7.5pt sans-serif; color: #000; }
}`;
