import type { ReactElement, ReactNode } from 'react';
import type { PagedQueryDefinition } from '../../api/queries';
import type { LocalRow, Row } from '../../types/api';

export interface BoardItem extends Row {
  /** The card's position in its column, ascending. */
  order: number;
}

export interface BoardColumn {
  id: string;
  title: string;
  /** Shown beside the title, such as a stage's probability. */
  caption?: string;
  /** The server's figures, shown while only a part of the column is loaded. */
  count?: number;
  total?: string;
}

export interface CardMove {
  column: BoardColumn;
  /** The card that is to follow; null appends. */
  beforeId: string | null;
  /** A local `order` that shows the card at its destination until the server answers. */
  order: number;
}

export interface BoardProps<Item extends BoardItem> {
  columns: BoardColumn[];
  /** The column that a phone shows first. */
  initialColumnId?: string;
  /** Singular and lower case, such as `deal`. */
  cardNoun: string;
  /** One column's cards. The board sorts queued changes by `order`. */
  getColumnQuery(columnId: string): PagedQueryDefinition<Item>;
  getCardTitle(item: Item): string;
  getCardSubtitle?(item: Item): string | null;
  /** The card's content below its title and subtitle. */
  renderCardBody(item: LocalRow<Item>): ReactElement;
  /** Sums a fully loaded column, so that its total follows queued changes. */
  formatTotal?(items: Item[]): string;
  /** A control in the column's header, such as an add button. */
  renderColumnAction?(column: BoardColumn): ReactNode;
  onOpenCard(item: Item): void;
  /** Without it the board is read-only. A rejection shows as a toast. */
  onMoveCard?(item: Item, move: CardMove): Promise<unknown>;
}
