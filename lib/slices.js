/** Lets input and drawing in between the slices of a long job. */
export const yieldToScreen = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Runs `work(slice, offset)` over `items`, `size` at a time, and reports progress from 0 to 1. */
export async function inSlices(items, size, work, onProgress) {
	for (let offset = 0; offset < items.length; offset += size) {
		if (offset > 0) await yieldToScreen();
		await work(items.slice(offset, offset + size), offset);
		onProgress?.(Math.min(1, (offset + size) / items.length));
	}
}
