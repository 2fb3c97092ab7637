// Black, white and greys that a photocopy keeps apart. It names no font that would have to be fetched.
export const PAGE_STYLE = `
article {
	font: 9pt/1.3 "Helvetica Neue", Helvetica, Roboto, Arial, sans-serif;
	color: #000;
	background: #fff;
	font-variant-numeric: tabular-nums;
	-webkit-text-size-adjust: 100%;
	-webkit-print-color-adjust: exact;
	print-color-adjust: exact;
}
h1, h2, p { margin: 0; }
h1 { font-size: 17pt; line-height: 1.2; }
h2 { font-size: 10.5pt; margin-bottom: 2pt; break-after: avoid; }
small { font-size: 8pt; line-height: 1; }
.small { font-size: 7.5pt; }
p.small { margin-top: 3pt; break-before: avoid; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 16pt; overflow-wrap: anywhere; }
header > :last-child { flex: none; max-width: 50%; text-align: right; }
.name { border-bottom: 0.5pt solid; margin-bottom: 4pt; text-align: left; }
.headlines { display: flex; gap: 12pt; margin-top: 6pt; padding: 6pt 0; border: solid; border-width: 1.5pt 0 0.5pt; }
.headlines p { flex: 0 1 19%; font-size: 7.5pt; white-space: pre-line; overflow-wrap: anywhere; }
.headlines p:first-child { flex-basis: 22%; }
.headlines b { display: block; font-size: 14pt; white-space: nowrap; }
section { margin-top: 10pt; break-inside: avoid; }
section.long { break-inside: auto; }

.figures { width: 100%; border-collapse: collapse; }
.figures tr { break-inside: avoid; }
.figures th, .figures td {
	padding: 1.5pt 0 1.5pt 9pt;
	font-weight: normal;
	border-bottom: 0.5pt solid #bbb;
	text-align: left;
	vertical-align: top;
	white-space: pre-line;
	overflow-wrap: anywhere;
}
.figures thead th { border-color: #000; font-size: 7.5pt; vertical-align: bottom; overflow-wrap: normal; }
.figures tr > :first-child { padding-left: 0; width: 33%; }
.figures .figure { text-align: right; }
.figures td.figure { white-space: nowrap; }
.figures .figure + :not(.figure) { padding-left: 18pt; }
.crowded tr > :first-child { width: 18%; }
.crowded .figure { padding-left: 4pt; }
.stacked tr > :first-child { width: 40%; }
.stacked small { display: block; line-height: 1.3; }

.calendars { display: flex; align-items: flex-start; gap: 10pt; }
.calendar { border-spacing: 1.5pt; table-layout: fixed; width: 24%; font-size: 6pt; line-height: 1; }
.calendar caption { font-size: 8pt; font-weight: bold; text-align: left; padding: 1pt 1pt 2pt; }
.calendar th { font-weight: normal; padding: 0; }
.calendars th { padding-left: 1.5pt; text-align: left; }
.calendar td { padding: 0; height: 19.5pt; vertical-align: top; }
.calendar tr { break-inside: avoid; }
.day { position: relative; box-sizing: border-box; height: 19.5pt; }
.day > * { position: absolute; font-style: normal; }
.day .date { top: 1pt; left: 1pt; }
.day b { right: 1pt; bottom: 1pt; font-size: 8pt; }
.day .medicine { left: 1pt; bottom: 2pt; }
.day .period { right: 1pt; top: 1pt; }
.strips { width: 100%; border-spacing: 0.75pt; }
.strips tr > :first-child { width: 36pt; font-size: 7.5pt; text-align: left; }
.strips td, .strips .day { height: 14pt; }
.strips .day b { inset: 0.5pt 0 auto; text-align: center; font-size: 7pt; }
.strips .day i { top: auto; bottom: 1pt; }

.unlogged { border: 0.5pt solid #fff; color: #666; }
.fine { border: 0.5pt solid #999; }
.unrated { border: 0.5pt solid #000; outline: 0.75pt solid #000; outline-offset: -1.5pt; }
.mild { border: 0.5pt solid #777; background: #ddd; }
.moderate { border: 0.5pt solid #777; background: #a0a0a0; }
.severe { border: 0.5pt solid #222; background: #222; color: #fff; }
.medicine { width: 4.5pt; height: 4.5pt; border-radius: 50%; background: currentColor; }
.period { border: solid transparent; border-width: 0 3pt 5pt; border-bottom-color: currentColor; }
.key span { margin-right: 8pt; white-space: nowrap; }
.key i { display: inline-block; margin-right: 3pt; }
.key .swatch { width: 7pt; height: 7pt; vertical-align: -1.5pt; }
`;
