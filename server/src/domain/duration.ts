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

/** Parses `1:30`, `1,5`, `1.5`, `90m` or `1h 30m` into minutes. Returns null for other text. */
export function parseDuration(text: string): number | null {
  const compactText = text.toLowerCase().replace(',', '.').trim();

  const clockMatch = compactText.match(/^(\d*):([0-5]\d)$/);
  if (clockMatch) {
    return Number(clockMatch[1]) * 60 + Number(clockMatch[2]);
  }
  const decimalMatch = compactText.match(/^(\d+\.?\d*|\.\d+) ?h?$/);
  if (decimalMatch) {
    return Math.round(Number(decimalMatch[1]) * 60);
  }
  const unitMatch = compactText.match(/^(?:(\d+) ?h ?)?(\d+) ?m(?:in)?$/);
  if (unitMatch) {
    return Number(unitMatch[1] ?? 0) * 60 + Number(unitMatch[2]);
  }
  return null;
}
