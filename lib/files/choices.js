// The settings that say how to read the diary. Unlike the device's own, they travel in a backup.

/** Nothing when none has been made. */
export function choicesIn({ medicineKinds, comparedDay }) {
	const hasAny = comparedDay !== null || Object.keys(medicineKinds).length > 0;
	return hasAny ? { medicineKinds, comparedDay } : undefined;
}

/** A restored choice fills a gap, and never replaces one made on the device. */
export const mergeChoices = (own, restored) => ({
	medicineKinds: { ...restored.medicineKinds, ...own.medicineKinds },
	comparedDay: own.comparedDay ?? restored.comparedDay,
});
