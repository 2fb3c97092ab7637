// expo-file-system and expo-sharing 57, on a disk in memory.
import { Platform } from 'react-native';

const fresh = () => ({
	// A Buffer by file address.
	files: new Map(),
	folders: new Set(),
	isFull: false,
	// The address of the file that the user picks, or null to cancel.
	willPick: null,
	// Each is {uri, mimeType, bytes}.
	shared: [],
});

// Kept on the global object so that it outlives `jest.resetModules()`.
export const phoneFiles = (globalThis.fakePhoneFiles ??= fresh());

export const resetPhoneFiles = () => Object.assign(phoneFiles, fresh());

export const Paths = { cache: { uri: 'file:///cache' } };

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

function put(uri, bytes) {
	if (!phoneFiles.folders.has(uri.replace(/\/[^/]+$/, ''))) throw new Error('No such folder');
	if (phoneFiles.isFull) throw new Error('No space left on device');
	phoneFiles.files.set(uri, bytes);
}

export class Directory {
	constructor(...parts) {
		this.uri = join(parts);
	}
	get exists() {
		return phoneFiles.folders.has(this.uri);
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

export class File {
	// iOS hands over a copy in a temporary folder, and Android the file itself.
	static async pickFileAsync() {
		const { willPick, files } = phoneFiles;
		if (!willPick) return { canceled: true, result: null };
		const uri = Platform.OS === 'ios' ? 'file:///tmp/Inbox/copy' : willPick;
		files.set(uri, files.get(willPick));
		return { canceled: false, result: new File(uri) };
	}
	constructor(...parts) {
		this.uri = join(parts);
	}
	get name() {
		return this.uri.split('/').at(-1);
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
