import { useImperativeHandle, useState, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../context/theme';
import { SHADOWS } from '../../theme/theme';
import { Card } from '../ui/Card';
import { CardContent } from './BoardCard';
import type { LiftedCard } from './dragSession';
import type { BoardItem, BoardProps } from './types';
import type { BoardDrag } from './useBoardDrag';

// Without a slot the card shrinks and trails the pointer, so that a stage tile stays visible.
const SCALE_WITHOUT_SLOT = 0.55;
const OFFSET_WITHOUT_SLOT = 76;

interface DragOverlayProps<Item extends BoardItem> {
  board: BoardProps<Item>;
  drag: BoardDrag<Item>;
}

/** The copy of the dragged card that follows the pointer, outside every scroll view. */
export function DragOverlay<Item extends BoardItem>({
  board,
  drag,
}: DragOverlayProps<Item>): ReactElement | null {
  const { tw } = useTheme();
  const { translation, layout } = drag;
  const [card, setCard] = useState<LiftedCard<Item> | null>(null);
  useImperativeHandle(drag.overlayRef, () => ({ setCard }), []);

  const followStyle = useAnimatedStyle(() => {
    const { x, y } = translation.get();
    return { transform: [{ translateX: x }, { translateY: y }] };
  }, [translation]);
  const liftStyle = useAnimatedStyle(() => {
    const hasSlot = layout.get()?.targetSlot !== null;
    const translateY = withTiming(hasSlot ? 0 : OFFSET_WITHOUT_SLOT);
    const scale = withTiming(hasSlot ? 1 : SCALE_WITHOUT_SLOT);
    return { transform: [{ translateY }, { scale }, { rotate: '-2deg' }] };
  }, [layout]);

  if (!card) {
    return null;
  }
  const { bounds, boardBounds, grabPoint } = card;
  const frame = {
    left: bounds.x - boardBounds.x,
    top: bounds.y - boardBounds.y,
    width: bounds.width,
    pointerEvents: 'none',
  } as const;
  const transformOrigin = `${Math.round(grabPoint.x)}px ${Math.round(grabPoint.y)}px`;
  return (
    <Animated.View testID="dragged-card" aria-hidden style={[tw`absolute`, frame, followStyle]}>
      <Animated.View style={[{ transformOrigin }, liftStyle]}>
        <Card style={SHADOWS.floating}>
          <CardContent board={board} item={card.item} />
        </Card>
      </Animated.View>
    </Animated.View>
  );
}
