import { ANALYSES } from './analyses';
import { isBucketOf, suffixesIn } from './buckets';
import { announceChange } from './changes';
import { ENTRIES } from './entries';
import { SETTINGS } from './settings';
import { DAILY_STEPS } from './steps';
import { mendCopies } from './store';

/** Mends the store's copies from each other, and resolves to what that recovered. */
export async function mendDiary() {
	const { recoveredKeys, isSecondCopyMended } = await mendCopies();
	if (recoveredKeys.length) announceChange(null);
	const has = (kind) => recoveredKeys.some(isBucketOf(kind));
	return {
		days: suffixesIn(recoveredKeys, ENTRIES),
		hasSteps: has(DAILY_STEPS),
		hasAnalyses: has(ANALYSES),
		hasSettings: has(SETTINGS),
		isSecondCopyMended,
	};
}
