// Stands in for storage/store.js and passes every call on to it, so that a test can restart the app.
let store;

/** The store forgets all that it held in memory. */
export function restartStore() {
	globalThis.fakeSqlite?.openPaths.clear();
	jest.isolateModules(() => {
		store = jest.requireActual('@/storage/store');
	});
}
restartStore();

const passOn =
	(name) =>
	(...values) =>
		store[name](...values);

export const read = passOn('read');
export const listKeys = passOn('listKeys');
export const lastKeys = passOn('lastKeys');
export const update = passOn('update');
export const replaceAll = passOn('replaceAll');
export const mendCopies = passOn('mendCopies');
