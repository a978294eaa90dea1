const MILLISECONDS_PER_MINUTE = 60_000;

/** An entry longer than this needs the member's confirmation. */
export const LONG_ENTRY_MINUTES = 12 * 60;

/** Rounded minutes between two ISO 8601 instants. */
export function calculateMinutes(start: string, end: string): number {
  return Math.round((Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_MINUTE);
}

/** Formats 90 as `1:30`. */
export function formatMinutes(minutes: number): string {
  const sign = minutes < 0 ? '-' : '';
  const absoluteMinutes = Math.abs(minutes);
  const remainder = String(absoluteMinutes % 60).padStart(2, '0');
  return `${sign}${Math.floor(absoluteMinutes / 60)}:${remainder}`;
}

export function isLongEntry(start: string, end: string): boolean {
  return calculateMinutes(start, end) > LONG_ENTRY_MINUTES;
}
