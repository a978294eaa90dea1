import type { View } from 'react-native';
import { findSlot, getDistance, type Point, type Rectangle, type Slot } from './geometry';
import type { BoardItem } from './types';

// Covers a column's header and the gaps between columns.
const MAX_DROP_DISTANCE = 72;

export interface CardList {
  getItems(): BoardItem[];
  getCardHeight(index: number): number;
  getScrollOffset(): number;
  scrollBy(distance: number): void;
}

/** A column's list or, without `list`, its stage tile. */
export interface DropZone {
  columnId: string;
  view: View;
  list?: CardList;
}

export type MeasuredZone = DropZone & { bounds: Rectangle };

export function measureView(view: View): Promise<Rectangle> {
  return new Promise(resolve =>
    view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })),
  );
}

/** Measures on every call, because the zones move while the board scrolls. */
export async function findNearestZone(
  zones: DropZone[],
  pointer: Point,
): Promise<MeasuredZone | undefined> {
  const measuredZones = await Promise.all(
    zones.map(async zone => ({ ...zone, bounds: await measureView(zone.view) })),
  );
  return measuredZones
    .filter(zone => getDistance(pointer, zone.bounds) <= MAX_DROP_DISTANCE)
    .sort(
      (first, second) => getDistance(pointer, first.bounds) - getDistance(pointer, second.bounds),
    )
    .at(0);
}

/** `cardTop` is the dragged card's distance from the top of the list's viewport. */
export function findListSlot(list: CardList, draggedId: string, cardTop: number): Slot {
  const heights = list
    .getItems()
    .flatMap((item, index) => (item.id === draggedId ? [] : list.getCardHeight(index)));
  return findSlot(heights, cardTop + list.getScrollOffset());
}
