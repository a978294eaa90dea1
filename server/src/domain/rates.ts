/** A rate applies from its date until it is this many days old. */
export const MAX_RATE_AGE_DAYS = 7;
