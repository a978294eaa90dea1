import { useEffect, useMemo, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import {
  startDragSession,
  type DragSession,
  type DragSurface,
  type Drop,
  type LiftedCard,
} from './dragSession';
import { measureView, type DropZone } from './dropZones';
import type { DragLayout } from './geometry';
import type { BoardItem } from './types';

type DragStart<Item> = Omit<LiftedCard<Item>, 'bounds' | 'boardBounds'>;

export interface OverlayHandle<Item> {
  setCard(card: LiftedCard<Item> | null): void;
}

/** A drag's state is in refs and shared values, so only the overlay re-renders during it. */
export interface BoardDrag<Item> extends Pick<DragSurface, 'translation' | 'layout'> {
  boardRef: RefObject<View | null>;
  scrollViewRef: RefObject<ScrollView | null>;
  overlayRef: RefObject<OverlayHandle<Item> | null>;
  scrollOffsetRef: RefObject<number>;
  /** Returns the function that unregisters the zone. */
  registerZone(zone: DropZone): () => void;
  startDrag(cardView: View, start: DragStart<Item>): void;
  finishDrag(isDropped: boolean): Promise<void>;
}

export function useBoardDrag<Item extends BoardItem>(
  onDrop: (item: Item, drop: Drop) => void,
): BoardDrag<Item> {
  const translation = useSharedValue({ x: 0, y: 0 });
  const layout = useSharedValue<DragLayout | null>(null);
  const boardRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const overlayRef = useRef<OverlayHandle<Item>>(null);
  const scrollOffsetRef = useRef(0);
  const onDropRef = useRef(onDrop);
  useEffect(() => {
    onDropRef.current = onDrop;
  });

  return useMemo(() => {
    const zones = new Set<DropZone>();
    let activeDrag: { item: Item; session: Promise<DragSession> } | null = null;

    function scrollBoardBy(distance: number): void {
      scrollViewRef.current?.scrollTo({ x: scrollOffsetRef.current + distance, animated: false });
    }

    async function liftCard(
      cardView: View,
      boardView: View,
      start: DragStart<Item>,
    ): Promise<DragSession> {
      const [bounds, boardBounds] = await Promise.all([
        measureView(cardView),
        measureView(boardView),
      ]);
      const card = { ...start, bounds, boardBounds };
      overlayRef.current?.setCard(card);
      return startDragSession(card, { zones, translation, layout, scrollBoardBy });
    }

    return {
      translation,
      layout,
      boardRef,
      scrollViewRef,
      overlayRef,
      scrollOffsetRef,
      registerZone(zone) {
        zones.add(zone);
        return () => void zones.delete(zone);
      },
      startDrag(cardView, start) {
        if (boardRef.current && !activeDrag) {
          activeDrag = { item: start.item, session: liftCard(cardView, boardRef.current, start) };
        }
      },
      async finishDrag(isDropped) {
        if (!activeDrag) {
          return;
        }
        const { item, session } = activeDrag;
        activeDrag = null;
        const drop = await (await session).stopDrag();
        if (drop && isDropped) {
          onDropRef.current(item, drop);
        }
        layout.set(null);
        overlayRef.current?.setCard(null);
      },
    };
  }, [translation, layout]);
}
