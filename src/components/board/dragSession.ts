import type { SharedValue } from 'react-native-reanimated';
import { findListSlot, findNearestZone, type DropZone, type MeasuredZone } from './dropZones';
import {
  getEdgeScrollSpeed,
  getInsertPosition,
  type DragLayout,
  type Point,
  type Rectangle,
} from './geometry';
import type { BoardItem, CardMove } from './types';

// A card that is lifted near an edge must not scroll the board until it moves.
const MIN_SCROLL_TRANSLATION = 16;
// Limits the scroll distance after a slow frame.
const MAX_FRAME_MS = 64;

/** Captured when the drag starts, because the list may recycle the card's cell during it. */
export interface LiftedCard<Item> {
  item: Item;
  columnId: string;
  index: number;
  /** In window coordinates. */
  bounds: Rectangle;
  boardBounds: Rectangle;
  /** The pointer's offset within the card. */
  grabPoint: Point;
}

export interface DragSurface {
  zones: Set<DropZone>;
  translation: SharedValue<Point>;
  layout: SharedValue<DragLayout | null>;
  scrollBoardBy(distance: number): void;
}

export type Drop = Omit<CardMove, 'column'> & { columnId: string };

export interface DragSession {
  /** Ends the session. Resolves with the destination, or null when the card would not move. */
  stopDrag(): Promise<Drop | null>;
}

/** Follows a lifted card on every frame: moves the placeholder and scrolls at the edges. */
export function startDragSession(card: LiftedCard<BoardItem>, surface: DragSurface): DragSession {
  const { item, bounds, boardBounds, grabPoint } = card;
  let isActive = true;
  let shownLayoutJson = '';

  function getPointer(): Point {
    const translation = surface.translation.get();
    const x = bounds.x + grabPoint.x + translation.x;
    return {
      // Clamped, so that a column which is scrolled out of the board is no target.
      x: Math.min(Math.max(x, boardBounds.x), boardBounds.x + boardBounds.width),
      y: bounds.y + grabPoint.y + translation.y,
    };
  }

  function getLayout(zone: MeasuredZone | undefined, pointer: Point): DragLayout {
    const cardTop = pointer.y - grabPoint.y;
    return {
      itemId: item.id,
      cardHeight: bounds.height,
      sourceColumnId: card.columnId,
      sourceIndex: card.index,
      targetColumnId: zone?.columnId ?? '',
      targetSlot: zone?.list ? findListSlot(zone.list, item.id, cardTop - zone.bounds.y) : null,
    };
  }

  function scrollAtEdges(zone: MeasuredZone, pointer: Point, elapsedMs: number): void {
    const { list, bounds: zoneBounds } = zone;
    const { x, y } = surface.translation.get();
    if (Math.hypot(x, y) < MIN_SCROLL_TRANSLATION) {
      return;
    }
    const horizontalSpeed = getEdgeScrollSpeed(pointer.x, boardBounds.x, boardBounds.width);
    const verticalSpeed = getEdgeScrollSpeed(pointer.y, zoneBounds.y, zoneBounds.height);
    if (horizontalSpeed !== 0) {
      surface.scrollBoardBy(horizontalSpeed * elapsedMs);
    }
    if (verticalSpeed !== 0) {
      list?.scrollBy(verticalSpeed * elapsedMs);
    }
  }

  async function runFrame(previousFrameTime: number): Promise<void> {
    const frameTime = Date.now();
    const pointer = getPointer();
    const zone = await findNearestZone([...surface.zones], pointer);
    if (!isActive) {
      return;
    }
    const layout = getLayout(zone, pointer);
    if (JSON.stringify(layout) !== shownLayoutJson) {
      shownLayoutJson = JSON.stringify(layout);
      surface.layout.set(layout);
    }
    if (zone) {
      scrollAtEdges(zone, pointer, Math.min(frameTime - previousFrameTime, MAX_FRAME_MS));
    }
    requestAnimationFrame(() => void runFrame(frameTime));
  }

  async function stopDrag(): Promise<Drop | null> {
    isActive = false;
    const pointer = getPointer();
    const zone = await findNearestZone([...surface.zones], pointer);
    const index = getLayout(zone, pointer).targetSlot?.index;
    const isUnmoved = zone?.columnId === card.columnId && (index ?? card.index) === card.index;
    if (!zone || isUnmoved) {
      return null;
    }
    const otherItems = zone.list?.getItems().filter(({ id }) => id !== item.id) ?? [];
    return { columnId: zone.columnId, ...getInsertPosition(otherItems, index ?? 0) };
  }

  void runFrame(Date.now());
  return { stopDrag };
}
