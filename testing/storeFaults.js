// Makes the phone's store fail. storeFaults.web.js is its twin.
import { disk } from './fakes/mmkv';

/** After `count` more writes the disk is 'full', or the app is 'killed'. */
export function failAfter(count, fault) {
	disk[fault === 'full' ? 'writesUntilFull' : 'writesUntilKill'] = count;
}

export function heal() {
	Object.assign(disk, { writesUntilFull: Infinity, writesUntilKill: Infinity });
}
