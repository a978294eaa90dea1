import { InvalidFieldError } from '../errors.ts';
import { z } from 'zod';

/** Position after which a page starts: the last row's sort value and id. */
export interface PageCursor {
  sortKey: string;
  id: string;
}

export interface PageRequest {
  limit: number;
  cursor?: PageCursor;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A row selected with its sort value as `sort_key`. */
export type Sortable<Item> = Item & { sortKey: string | number };

export function decodeCursor(encodedCursor: string): PageCursor {
  const text = Buffer.from(encodedCursor, 'base64url').toString();
  const separatorIndex = text.indexOf(':');
  const id = text.slice(0, separatorIndex);
  if (!z.guid().safeParse(id).success || text.includes('\0')) {
    throw new InvalidFieldError('cursor', 'Expected the nextCursor of an earlier page.');
  }
  return { id, sortKey: text.slice(separatorIndex + 1) };
}

/** Builds a page from `rows`, which were selected with `LIMIT limit + 1`. */
export function createPageBy<Row extends { id: string }>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => string | number,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = items.at(-1);
  if (rows.length <= limit || !lastRow) {
    return { items, nextCursor: null };
  }
  const nextCursor = Buffer.from(`${lastRow.id}:${getSortKey(lastRow)}`).toString('base64url');
  return { items, nextCursor };
}

/** `createPageBy` for rows that were selected with their `sort_key`. */
export function createPage<Row extends Sortable<{ id: string }>>(
  rows: Row[],
  limit: number,
): Page<Row> {
  return createPageBy(rows, limit, row => row.sortKey);
}
