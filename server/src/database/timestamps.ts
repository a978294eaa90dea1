const UTC_OFFSET = '+00';

/**
 * Converts PostgreSQL's `2027-01-11 09:30:00.25+00` to `2027-01-11T09:30:00.250Z`.
 * UTC text is rearranged instead of parsed, since `Date` dominates the time of a long page.
 */
export function convertTimestampToIso(text: string): string {
  if (!text.endsWith(UTC_OFFSET)) {
    return new Date(text).toISOString();
  }
  const milliseconds = text.slice(20, -UTC_OFFSET.length).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}
