import { useEffect, useMemo, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getCardShift, type Point } from './geometry';
import type { BoardItem } from './types';
import type { BoardDrag } from './useBoardDrag';

const LONG_PRESS_MS = 300;
const SHIFT_DURATION_MS = 140;

interface DraggableCardProps<Item> extends PropsWithChildren {
  item: Item;
  columnId: string;
  index: number;
  drag: BoardDrag<Item>;
}

export function DraggableCard<Item extends BoardItem>(
  props: DraggableCardProps<Item>,
): ReactElement {
  const { item, columnId, index, drag, children } = props;
  const { translation, layout } = drag;
  const itemId = item.id;
  const viewRef = useRef<View>(null);
  const isDraggingRef = useRef(false);
  const cardRef = useRef({ item, columnId, index });
  useEffect(() => {
    cardRef.current = { item, columnId, index };
  });

  const gesture = useMemo(() => {
    function startDrag(grabPoint: Point): void {
      if (viewRef.current) {
        isDraggingRef.current = true;
        drag.startDrag(viewRef.current, { ...cardRef.current, grabPoint });
      }
    }

    function finishDrag(isDropped: boolean): void {
      isDraggingRef.current = false;
      void drag.finishDrag(isDropped);
    }

    return Gesture.Pan()
      .activateAfterLongPress(LONG_PRESS_MS)
      .onStart(({ x, y }) => {
        translation.set({ x: 0, y: 0 });
        scheduleOnRN(startDrag, { x, y });
      })
      .onUpdate(event => translation.set({ x: event.translationX, y: event.translationY }))
      .onEnd((_event, isSuccess) => scheduleOnRN(finishDrag, isSuccess));
  }, [drag, translation]);

  // An unmounted detector reports no end, which would leave the overlay on the screen.
  useEffect(
    () => () => {
      if (isDraggingRef.current) {
        void drag.finishDrag(false);
      }
    },
    [drag],
  );

  const shiftStyle = useAnimatedStyle(() => {
    const dragLayout = layout.get();
    const translateY = dragLayout
      ? withTiming(getCardShift(dragLayout, columnId, index), { duration: SHIFT_DURATION_MS })
      : 0;
    return { opacity: dragLayout?.itemId === itemId ? 0 : 1, transform: [{ translateY }] };
  }, [layout, columnId, index, itemId]);

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View ref={viewRef} collapsable={false}>
        <Animated.View style={shiftStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
