/** A comparison needs this many days with a thing, without it, and with the symptom. */
export const MIN_DAYS = 5;

/** In a shorter diary nothing is surer than low. */
export const SETTLED_DAYS = 21;

/** How long after something a symptom counts as following it within hours. */
export const SOON_HOURS = 6;

/** Entries this close were written in one go, so their order says nothing. */
export const TOGETHER_MINUTES = 5;

/** How much more is logged on bad days is known only roughly, so it is allowed for this amply. */
export const FULLNESS_MARGIN = 1.35;

export const DAY_MINUTES = 24 * 60;
