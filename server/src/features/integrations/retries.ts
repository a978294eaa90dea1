const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3600;

// The schedule that Standard Webhooks recommends: 10 attempts within about 76 hours.
const RETRY_DELAYS_SECONDS = [
  5,
  5 * MINUTE_SECONDS,
  30 * MINUTE_SECONDS,
  2 * HOUR_SECONDS,
  5 * HOUR_SECONDS,
  10 * HOUR_SECONDS,
  14 * HOUR_SECONDS,
  20 * HOUR_SECONDS,
  24 * HOUR_SECONDS,
];
const MAX_RETRY_AFTER_SECONDS = 24 * HOUR_SECONDS;

/** `header` holds seconds or an HTTP date. Returns 0 when it is absent or malformed. */
export function parseRetryAfter(header: string | undefined, now: Date): number {
  if (!header) {
    return 0;
  }
  const seconds = /^\d+$/.test(header)
    ? Number(header)
    : (Date.parse(header) - now.getTime()) / 1000;
  return seconds > 0 ? Math.min(Math.ceil(seconds), MAX_RETRY_AFTER_SECONDS) : 0;
}

/** Returns undefined when `failureCount` has exhausted the schedule. */
export function getRetryDelaySeconds(
  failureCount: number,
  retryAfterSeconds: number,
): number | undefined {
  const delaySeconds = RETRY_DELAYS_SECONDS[failureCount - 1];
  return delaySeconds === undefined ? undefined : Math.max(delaySeconds, retryAfterSeconds);
}
