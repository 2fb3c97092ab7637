// Makes IndexedDB fail. storeFaults.js states the contract.
let coming = null;

for (const method of ['put', 'delete']) {
	const write = IDBObjectStore.prototype[method];
	IDBObjectStore.prototype[method] = function (...values) {
		if (!coming || coming.count-- > 0) return write.apply(this, values);
		if (coming.fault === 'full') throw new DOMException('The disk is full', 'QuotaExceededError');

		// A browser rolls back the transaction of a page that dies.
		const request = write.apply(this, values);
		request.addEventListener('success', () => this.transaction.abort());
		return request;
	};
}

export function failAfter(count, fault) {
	coming = { count, fault };
}

export function heal() {
	coming = null;
}

// A browser has one copy, so nothing may befall it between two visits.
export const snapshotFiles = () => null;
export const MISHAPS = { 'the page is reloaded': () => {} };
