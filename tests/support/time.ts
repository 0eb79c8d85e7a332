export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A Tuesday. */
export const START_TIME = Date.parse('2027-01-05T10:00:00Z');
