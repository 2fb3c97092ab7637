// Half of the 50 ms at which a tap feels held up.
const LONGEST_TURN_MS = 25;
const ITEMS_PER_LOOK = 64;

let turnBegan = 0;

/** Lets input and drawing go before the next slice of a long job. A browser's timer would idle for 4 ms. */
export async function yieldToScreen() {
	await (globalThis.scheduler?.postTask(() => {}, { priority: 'background' }) ??
		new Promise((resolve) => setTimeout(resolve, 0)));
	turnBegan = performance.now();
}

const isTurnOver = () => performance.now() - turnBegan > LONGEST_TURN_MS;

export const yieldIfDue = async () => isTurnOver() && yieldToScreen();

/** Calls `visit(item, index)` over an iterable, and yields whenever it has had a long enough turn. */
export async function forEachPaced(items, visit) {
	const iterator = items[Symbol.iterator]();
	let index = 0;
	function takeTurn() {
		for (let next = iterator.next(); !next.done; next = iterator.next()) {
			visit(next.value, index++);
			if (index % ITEMS_PER_LOOK === 0 && isTurnOver()) return true;
		}
		return false;
	}
	while (takeTurn()) await yieldToScreen();
}

/** Runs `work(slice, offset)` over `items`, `size` at a time, and reports progress from 0 to 1. */
export async function inSlices(items, size, work, onProgress) {
	for (let offset = 0; offset < items.length; offset += size) {
		if (offset > 0) await yieldToScreen();
		await work(items.slice(offset, offset + size), offset);
		onProgress?.(Math.min(1, (offset + size) / items.length));
	}
}
