import { expect, test } from './surroundings.js';
import { testEveryScreen } from './tours.js';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(({ page }) =>
	page.addInitScript(() =>
		document.addEventListener('DOMContentLoaded', () => {
			document.documentElement.style.fontSize = '200%';
		}),
	),
);

/** Runs in the page: the text that is cut off where no scrolling brings it into view. */
function clippedText() {
	const SLACK = 2;
	const TRANSPARENT = 'rgba(0, 0, 0, 0)';
	const AXES = [
		{ overflow: 'overflowX', start: 'left', end: 'right' },
		{ overflow: 'overflowY', start: 'top', end: 'bottom' },
	];

	function isCut(box, element, axis) {
		const { [axis.overflow]: overflow, backgroundColor } = getComputedStyle(element);
		if (overflow === 'auto' || overflow === 'scroll') return false;
		const frame = element.getBoundingClientRect();
		const sticksOut =
			box[axis.start] < frame[axis.start] - SLACK || box[axis.end] > frame[axis.end] + SLACK;
		// Text that spills off its own surface is covered by, or runs into, whatever lies beside it.
		if (sticksOut && (overflow !== 'visible' || backgroundColor !== TRANSPARENT)) return true;
		return element !== document.body && isCut(box, element.parentElement, axis);
	}

	// Words are measured one by one, because the space that ends a line may hang over the edge.
	function wordBoxes(node) {
		return [...node.data.matchAll(/\w+/g)].map(({ 0: word, index }) => {
			const range = document.createRange();
			range.setStart(node, index);
			range.setEnd(node, index + word.length);
			return range.getBoundingClientRect();
		});
	}

	const clipped = [];
	const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
	while (texts.nextNode()) {
		const { parentElement, data } = texts.currentNode;
		if (!parentElement.checkVisibility({ visibilityProperty: true })) continue;
		const isWordCut = (box) => AXES.some((axis) => isCut(box, parentElement, axis));
		if (wordBoxes(texts.currentNode).some(isWordCut)) clipped.push(data);
	}
	return clipped;
}

testEveryScreen('nothing is clipped at 200% on a small phone', async (page, name) => {
	expect.soft(await page.evaluate(clippedText), name).toEqual([]);
	for (const button of await page.getByRole('button', { name: /^(Skip|Save)$/ }).all())
		await expect.soft(button, name).toBeInViewport({ ratio: 1 });
});
