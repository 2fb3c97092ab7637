// expo-sqlite 57 over real SQLite, with its files in memory. It shares the disk, and that disk's
// faults, with the MMKV fake.
import { readFileSync } from 'node:fs';
import { checkAlive, disk, hasRoom } from './mmkv';

// Kept on the global object so that it outlives `jest.resetModules()`, as a file outlives the app.
export const sqlite = (globalThis.fakeSqlite ??= {
	engine: require('sql.js')({
		wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')),
	}),
	// A database by its path.
	files: new Map(),
	openPaths: new Set(),
	canOpen: true,
	// Characters passed in and out, as a measure of work.
	traffic: 0,
});

export const defaultDatabaseDirectory =
	process.env.EXPO_OS === 'ios' ? '/app/Documents/SQLite' : '/app/files/SQLite';

function query(file, source, values) {
	const [{ columns, values: rows } = { values: [] }] = file.exec(source, values);
	sqlite.traffic += JSON.stringify([values, rows]).length;
	return rows.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])));
}

export async function openDatabaseAsync(name, _options, folder) {
	const { Database } = await sqlite.engine;
	const path = `${folder}/${name}`;
	if (!sqlite.canOpen) throw new Error('Could not open database');
	if (!sqlite.files.has(path)) sqlite.files.set(path, new Database());
	sqlite.openPaths.add(path);

	function file() {
		if (!sqlite.openPaths.has(path)) throw new Error('Access to closed resource');
		return sqlite.files.get(path);
	}
	return {
		async execAsync(source) {
			const needsSharedMemory = !source.includes('locking_mode = EXCLUSIVE');
			if (needsSharedMemory && disk.writesUntilFull <= 0) throw new Error('disk I/O error');
			file().exec(source);
		},
		getAllAsync: async (source, values) => query(file(), source, values),
		async runAsync(source, values) {
			checkAlive();
			if (!hasRoom()) throw new Error('Error code 13: database or disk is full');
			query(file(), source, values);
		},
		closeAsync: async () => void sqlite.openPaths.delete(path),
	};
}

export async function deleteDatabaseAsync(name, folder) {
	const path = `${folder}/${name}`;
	checkAlive();
	if (sqlite.openPaths.has(path)) throw new Error(`Unable to delete ${path} that is open`);
	if (!sqlite.files.has(path)) throw new Error(`Database ${path} not found`);
	sqlite.files.get(path).close();
	sqlite.files.delete(path);
}
