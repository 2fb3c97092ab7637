// What a restore does with a row that the device has too: 'updated', 'kept', or 'keptManual' when
// two typed step counts disagree and the device's stays.
const mergeEntry = (own, restored) => (restored.updatedAt > own.updatedAt ? 'updated' : 'kept');

function mergeSteps(own, restored) {
	if (own.source === 'manual') {
		return restored.source === 'manual' && restored.count !== own.count ? 'keptManual' : 'kept';
	}
	const isLaterCount =
		restored.count !== own.count && (restored.syncedAt ?? '') > (own.syncedAt ?? '');
	return restored.source === 'manual' || isLaterCount ? 'updated' : 'kept';
}

export const MERGE_RULES = { entries: mergeEntry, dailySteps: mergeSteps, analyses: () => 'kept' };
