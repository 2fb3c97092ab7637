import { lastDays } from './diaries.js';
import { entry } from './samples.js';
import { expect, test } from './surroundings.js';

const DOSE = '1.5 mg';

/** Runs in the page: each visible `dose`, with its characters in the order that they are drawn. */
function dosesAsDrawn(dose) {
	const drawn = [];
	for (const root of [document.body, document.querySelector('#paper')?.shadowRoot].filter(
		Boolean,
	)) {
		const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
		while (texts.nextNode()) {
			const node = texts.currentNode;
			const start = node.data.indexOf(dose);
			if (start < 0 || !node.parentElement.checkVisibility({ visibilityProperty: true })) continue;
			const placed = [...dose].map((character, index) => {
				const range = new Range();
				range.setStart(node, start + index);
				range.setEnd(node, start + index + 1);
				const { x, y } = range.getBoundingClientRect();
				return { character, x, y: Math.round(y) };
			});
			placed.sort((a, b) => a.y - b.y || a.x - b.x);
			drawn.push(placed.map(({ character }) => character).join(''));
		}
	}
	return [...new Set(drawn)];
}

test("a name's direction never reaches the dose beside it", async ({ app, page }) => {
	const entries = lastDays(9)
		.slice(0, -1)
		.flatMap((day) => [
			entry(`${day}T08:00`, 'medication', 'Aspirin\u202e', { amount: DOSE }),
			entry(`${day}T11:50`, 'medication', 'אקמול', { amount: DOSE, note: 'אחרי האוכל' }),
		]);
	const expectDosesInOrder = () =>
		expect.poll(() => page.evaluate(dosesAsDrawn, DOSE)).toEqual([DOSE]);

	await app.open({ diary: { entries } });
	await app.tap(app.button(/^Log again: .*אקמול/).first());
	await expect(app.button('Undo')).toBeVisible();
	await expectDosesInOrder();
	for (const path of ['/timeline', '/insights/medicines', '/report']) {
		await page.goto(path);
		await expectDosesInOrder();
	}
	await page.emulateMedia({ media: 'print' });
	await expectDosesInOrder();
});
