export function readClockSettings() {
	const { timeZone, hour12 } = new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions();
	return { zone: timeZone, uses24Hours: !hour12 };
}

/** A browser's `Date` follows the new zone by itself. */
export const adoptNewZone = async () => {};
