export const KEEPS_FOLDER_ACCESS = false;

export const HAS_SHARE_SHEET = false;

// Each address holds its file in memory until it is revoked, and a download may still be reading.
const downloads = [];

export async function shareTextFile({ name, mimeType, text }) {
	const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
	downloads.push(href);
	Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** The browser decides where a download goes. */
export const pickFolder = async () => ({ uri: null, name: 'Downloads' });

/** A page is never told whether a download was kept. */
export async function saveTextFile(_folder, file) {
	await shareTextFile(file);
	return { uri: null, isReadBack: false };
}

export const deleteSavedFile = async () => false;

const readable = (file) => ({
	name: file.name,
	size: file.size,
	bytes: async () => new Uint8Array(await file.arrayBuffer()),
});

/** Browsers open the picker only while a tap is being handled, so await nothing before this. */
export function pickFile() {
	const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
	// Safari sends no events to an input that is outside the page.
	document.body.append(input);
	return new Promise((resolve) => {
		input.onchange = input.oncancel = () => {
			input.remove();
			const [file] = input.files;
			resolve(file ? readable(file) : null);
		};
		input.click();
	});
}

export async function clearCachedFiles() {
	for (const href of downloads.splice(0)) URL.revokeObjectURL(href);
}
