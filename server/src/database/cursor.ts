import sql, { raw, type Sql } from 'sql-template-tag';
import type { Transaction } from './transaction.ts';

export const BATCH_SIZE = 1000;

/** The rows of `statement`, read through the transaction's one database cursor. Do not nest two. */
export async function* iterateRows<Row>(
  transaction: Transaction,
  statement: Sql,
): AsyncGenerator<Row> {
  await transaction.execute(sql`DECLARE row_cursor NO SCROLL CURSOR FOR ${statement}`);
  let rows: Row[];
  do {
    rows = await transaction.queryRows(sql`FETCH ${raw(String(BATCH_SIZE))} FROM row_cursor`);
    yield* rows;
  } while (rows.length === BATCH_SIZE);
  await transaction.execute(sql`CLOSE row_cursor`);
}
