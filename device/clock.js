import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';

export function readClockSettings() {
	const [{ timeZone, uses24hourClock }] = getCalendars();
	return { zone: timeZone, uses24Hours: Boolean(uses24hourClock) };
}

export const readRegion = () => getLocales()[0].regionCode;

/** Hermes keeps the old zone in `Date` for as long as the JavaScript runs, so it must start anew. */
export const adoptNewZone = () => reloadAppAsync('The time zone changed');
