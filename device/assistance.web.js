let lastInputWasPointer = true;

/** Starts noticing how the page is being operated. */
export async function watchInputMethod() {
	window.addEventListener('click', (event) => (lastInputWasPointer = event.detail > 0), true);
	window.addEventListener('keydown', () => (lastInputWasPointer = false), true);
}

/** A page cannot see a screen reader, but its clicks, like a keyboard's, come with no pointer. */
export const usesKeyboardOrScreenReader = async () => !lastInputWasPointer;
