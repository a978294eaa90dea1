import sql, { raw, type Sql } from 'sql-template-tag';
import { decodeCursor, type Page, type PageRequest } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';

export const BATCH_SIZE = 1000;

/** The rows of a paged list, with one page in memory at a time. */
export async function* iteratePages<Row>(
  listPage: (pageRequest: PageRequest) => Promise<Page<Row>>,
): AsyncGenerator<Row> {
  let page = await listPage({ limit: BATCH_SIZE });
  yield* page.items;
  while (page.nextCursor !== null) {
    page = await listPage({ limit: BATCH_SIZE, cursor: decodeCursor(page.nextCursor) });
    yield* page.items;
  }
}

/** The rows of `statement`, read through the transaction's one database cursor. Do not nest two. */
export async function* iterateRows<Row>(
  transaction: Transaction,
  statement: Sql,
): AsyncGenerator<Row> {
  await transaction.execute(sql`DECLARE export_cursor NO SCROLL CURSOR FOR ${statement}`);
  let rows: Row[];
  do {
    rows = await transaction.queryRows(sql`FETCH ${raw(String(BATCH_SIZE))} FROM export_cursor`);
    yield* rows;
  } while (rows.length === BATCH_SIZE);
  await transaction.execute(sql`CLOSE export_cursor`);
}
