export function readClockSettings() {
	const { timeZone, hour12 } = new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions();
	return { zone: timeZone, uses24Hours: !hour12 };
}

export const readRegion = () => new Intl.Locale(navigator.language).maximize().region;

/** A browser's `Date` follows the new zone by itself. */
export const adoptNewZone = async () => {};
