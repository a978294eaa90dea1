import { usePagedQuery, type PagedState } from '../../hooks/usePagedQuery';
import type { BoardColumn, BoardItem, BoardProps } from './types';

interface ColumnCards<Item> extends Pick<BoardColumn, 'count' | 'total'> {
  query: PagedState<Item>;
}

function compareByOrder(first: BoardItem, second: BoardItem): number {
  return first.order - second.order;
}

/** A fully loaded column is counted and summed locally, which includes its queued changes. */
export function useColumnCards<Item extends BoardItem>(
  board: BoardProps<Item>,
  column: BoardColumn,
): ColumnCards<Item> {
  const query = usePagedQuery({ ...board.getColumnQuery(column.id), compareRows: compareByOrder });
  if (!query.data || query.hasMore || query.isPartial) {
    return { query, count: column.count, total: column.total };
  }
  return { query, count: query.data.length, total: board.formatTotal?.(query.data) };
}
