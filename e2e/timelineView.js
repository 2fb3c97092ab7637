// The Timeline reuses its elements as it scrolls, so what it shows is read by position.
import { expect } from './fixtures.js';

const HEADER = /^(\w+, )?\w{3} \d\d? [A-Z][a-z]{2}/;
const LIST_POINT = { x: 200, y: 450 };

export const header = (page, date) =>
	page
		.getByRole('button', { name: HEADER })
		.filter({ has: page.getByText(new RegExp(`${date}$`)) })
		.last();

/** The headers and rows that a finger could touch, top first, as `{ text, top }`. */
const onScreen = (page) =>
	page
		.getByRole('button', { name: new RegExp(`${HEADER.source}|^\\d\\d:\\d\\d`) })
		.evaluateAll((buttons) =>
			buttons
				.map((button) => ({ button, box: button.getBoundingClientRect() }))
				.filter(({ button, box }) =>
					button.contains(document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2)),
				)
				.map(({ button, box }) => ({
					text: button.ariaLabel ?? button.innerText.split('\n')[0],
					top: Math.round(box.top),
				}))
				.sort((a, b) => a.top - b.top),
		);

export const textsOnScreen = async (page) => (await onScreen(page)).map(({ text }) => text);

/** Waits for the list to show just these lines, each given as a part of its text. */
export const expectList = (page, parts) =>
	expect
		.poll(() => textsOnScreen(page))
		.toEqual(parts.map((part) => expect.stringContaining(part)));

/** What is on screen once the list has stopped moving. */
export async function atRest(page) {
	let before;
	await expect(async () => {
		const previous = before;
		before = await onScreen(page);
		expect(before).not.toEqual([]);
		expect(before).toEqual(previous);
	}).toPass({ intervals: [250] });
	return before;
}

export async function scrollBy(page, distance) {
	await page.mouse.move(LIST_POINT.x, LIST_POINT.y);
	await page.mouse.wheel(0, distance);
}

/** Scrolls in steps shorter than the screen until a line with `text` shows. */
export const scrollTo = (page, text, step) =>
	expect(async () => {
		const isShown = (await textsOnScreen(page)).some((line) => line.includes(text));
		if (!isShown) await scrollBy(page, step);
		expect(isShown).toBe(true);
	}).toPass({ intervals: [100], timeout: 60_000 });
