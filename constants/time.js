export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// The span of days that a diary can hold.
export const EARLIEST_DAY = '1900-01-01';
export const LATEST_DAY = '9998-12-31';
