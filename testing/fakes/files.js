// expo-file-system and expo-sharing 57, on a disk in memory.
import { Platform } from 'react-native';

const fresh = () => ({
	// A Buffer by file address.
	files: new Map(),
	folders: new Set(),
	// The name that the user sees, by the address of a file that does not end in it.
	shownNames: new Map(),
	isFull: false,
	// As a provider that reports success and keeps only part of a file.
	cutsWritesShort: false,
	// The address of the file or folder that the user picks, an Error to fail, or null to cancel.
	willPick: null,
	// Each is {uri, mimeType, bytes}.
	shared: [],
});

// Kept on the global object so that it outlives `jest.resetModules()`.
export const phoneFiles = (globalThis.fakePhoneFiles ??= fresh());

export const resetPhoneFiles = () => Object.assign(phoneFiles, fresh());

export const Paths = { cache: { uri: 'file:///cache' } };

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

const shownName = ({ uri, name }) => phoneFiles.shownNames.get(uri) ?? name;

function put(uri, bytes) {
	if (!phoneFiles.folders.has(uri.replace(/\/[^/]+$/, ''))) throw new Error('No such folder');
	if (phoneFiles.isFull && bytes.length) throw new Error('No space left on device');
	phoneFiles.files.set(uri, phoneFiles.cutsWritesShort ? bytes.subarray(0, -1) : bytes);
}

function picked() {
	const { willPick } = phoneFiles;
	if (typeof willPick === 'string') return willPick;
	const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
	throw willPick ?? Object.assign(new Error('Cancelled by the user'), { code });
}

/** The user will pick this folder, which exists. */
export function willPickFolder(uri) {
	phoneFiles.folders.add(uri);
	phoneFiles.willPick = uri;
}

export const namesIn = (folder) =>
	[...phoneFiles.files.keys()].flatMap((uri) => uri.split(`${folder}/`)[1] ?? []).sort();

class Path {
	constructor(...parts) {
		this.uri = join(parts);
	}
	get name() {
		return this.uri.split('/').at(-1);
	}
}

export class Directory extends Path {
	static pickDirectoryAsync = async () => new Directory(picked());
	// When the name is taken, iOS refuses and Android numbers the new file.
	createFile(name) {
		let file = new File(this, name);
		for (let copy = 1; file.exists; copy++) {
			if (Platform.OS === 'ios') throw new Error('The file already exists');
			file = new File(this, name.replace('.', ` (${copy}).`));
		}
		put(file.uri, Buffer.alloc(0));
		return file;
	}
	get exists() {
		return phoneFiles.folders.has(this.uri);
	}
	list() {
		return namesIn(this.uri).map((name) => new File(this, name));
	}
	create({ idempotent } = {}) {
		if (this.exists && !idempotent) throw new Error('The folder already exists');
		phoneFiles.folders.add(this.uri);
	}
	delete() {
		if (!phoneFiles.folders.delete(this.uri)) throw new Error('The path does not exist');
		for (const uri of phoneFiles.files.keys()) {
			if (uri.startsWith(`${this.uri}/`)) phoneFiles.files.delete(uri);
		}
	}
}

export class File extends Path {
	// iOS hands over a copy in a temporary folder, and Android the file itself.
	static async pickFileAsync(_initialUri, mimeType) {
		if (!mimeType) throw new Error('Only the form that reports errors is faked');
		const original = new File(picked());
		const uri = Platform.OS === 'ios' ? `file:///tmp/Inbox/${shownName(original)}` : original.uri;
		phoneFiles.files.set(uri, phoneFiles.files.get(original.uri));
		return new File(uri);
	}
	get exists() {
		return phoneFiles.files.has(this.uri);
	}
	delete() {
		if (!phoneFiles.files.delete(this.uri)) throw new Error('The path does not exist');
	}
	async text() {
		return phoneFiles.files.get(this.uri).toString();
	}
	get size() {
		return phoneFiles.files.get(this.uri).length;
	}
	async bytes() {
		return new Uint8Array(phoneFiles.files.get(this.uri));
	}
	write(content) {
		put(this.uri, Buffer.from(content));
	}
	async copy(folder) {
		put(join([folder, shownName(this)]), phoneFiles.files.get(this.uri));
	}
	async move({ uri }, { overwrite } = {}) {
		if (phoneFiles.files.has(uri) && !overwrite) throw new Error('The file already exists');
		put(uri, phoneFiles.files.get(this.uri));
		phoneFiles.files.delete(this.uri);
		this.uri = uri;
	}
}

export async function shareAsync(uri, { mimeType }) {
	if (!phoneFiles.files.has(uri)) throw new Error('The file cannot be read');
	phoneFiles.shared.push({ uri, mimeType, bytes: phoneFiles.files.get(uri) });
}
