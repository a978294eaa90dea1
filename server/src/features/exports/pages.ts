import { BATCH_SIZE } from '../../database/cursor.ts';
import { decodeCursor, type Page, type PageRequest } from '../../database/paging.ts';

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
