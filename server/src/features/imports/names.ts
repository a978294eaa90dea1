/** The form in which names compare: without letter case and repeated white space. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** The form in which headers and keywords compare: letters, digits and `%` only. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}%]/gu, '');
}

/** Identifies a record by several values. */
export function createKey(...parts: (string | number | null)[]): string {
  return parts.map(part => normalizeName(String(part ?? ''))).join('\0');
}

/** Indexes `rows` by key. Of two rows with one key, the earlier stays. */
export function indexRows<Row>(rows: Row[], getKey: (row: Row) => string): Map<string, Row> {
  return new Map(rows.map(row => [getKey(row), row] as const).reverse());
}
