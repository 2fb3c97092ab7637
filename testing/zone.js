import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process`, and only the real one changes the zone that Date uses.
const { env } = runInThisContext('process');

export function setZone(zone) {
	env.TZ = zone;
}

/** Half-hour changes, changes at midnight, 45-minute offsets and both ends of the map. */
export const UNUSUAL_ZONES = [
	'America/New_York',
	'Europe/Berlin',
	'Australia/Lord_Howe',
	'America/Santiago',
	'America/Havana',
	'Asia/Beirut',
	'Asia/Kathmandu',
	'Pacific/Chatham',
	'Pacific/Kiritimati',
	'Pacific/Pago_Pago',
];
