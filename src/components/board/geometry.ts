import type { BoardItem, CardMove } from './types';

export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

/** An insertion index among a column's other cards, and its offset in the column's content. */
export interface Slot {
  index: number;
  top: number;
}

/** Where the dragged card came from and where it would be dropped. */
export interface DragLayout {
  itemId: string;
  /** Includes the gap below the card. */
  cardHeight: number;
  sourceColumnId: string;
  sourceIndex: number;
  targetColumnId: string;
  /** Null over a stage tile, which appends. */
  targetSlot: Slot | null;
}

const EDGE_WIDTH = 56;
// In points per millisecond.
const MAX_SCROLL_SPEED = 1;

export function getDistance(point: Point, { x, y, width, height }: Rectangle): number {
  return Math.hypot(
    Math.max(x - point.x, 0, point.x - x - width),
    Math.max(y - point.y, 0, point.y - y - height),
  );
}

/** The slot nearest to `cardTop` in a column whose other cards have `heights`. */
export function findSlot(heights: number[], cardTop: number): Slot {
  let top = 0;
  for (const [index, height] of heights.entries()) {
    if (cardTop < top + height / 2) {
      return { index, top };
    }
    top += height;
  }
  return { index: heights.length, top };
}

/** The signed scroll speed for a pointer at `position`; it grows towards either edge. */
export function getEdgeScrollSpeed(position: number, start: number, length: number): number {
  const getDepth = (distance: number): number =>
    Math.min(1, Math.max(0, 1 - distance / EDGE_WIDTH));
  return MAX_SCROLL_SPEED * (getDepth(start + length - position) - getDepth(position - start));
}

/** How far a card shifts to close the dragged card's gap and to open the placeholder's. */
export function getCardShift(layout: DragLayout, columnId: string, index: number): number {
  'worklet';
  const isAfterSource = columnId === layout.sourceColumnId && index > layout.sourceIndex;
  const remainingIndex = isAfterSource ? index - 1 : index;
  const isAfterTarget =
    columnId === layout.targetColumnId && remainingIndex >= (layout.targetSlot?.index ?? Infinity);
  return (Number(isAfterTarget) - Number(isAfterSource)) * layout.cardHeight;
}

/** The position of a card that is inserted into `otherItems` at `index`. */
export function getInsertPosition(
  otherItems: BoardItem[],
  index: number,
): Omit<CardMove, 'column'> {
  const next = otherItems[index];
  if (!next) {
    // A timestamp sorts after every stored position and after earlier appends.
    return { beforeId: null, order: Date.now() };
  }
  const previousOrder = otherItems[index - 1]?.order ?? next.order - 2;
  return { beforeId: next.id, order: (previousOrder + next.order) / 2 };
}
