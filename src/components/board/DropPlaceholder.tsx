import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useTheme } from '../../context/theme';
import { CARD_GAP } from './BoardCard';
import type { DragLayout } from './geometry';

interface DropPlaceholderProps {
  columnId: string;
  layout: SharedValue<DragLayout | null>;
}

/** Marks the target slot. It is positioned from the top of the column's content. */
export function DropPlaceholder({ columnId, layout }: DropPlaceholderProps): ReactElement {
  const { tw } = useTheme();
  const slotStyle = useAnimatedStyle(() => {
    const dragLayout = layout.get();
    if (dragLayout?.targetColumnId !== columnId || !dragLayout.targetSlot) {
      return { opacity: 0, top: 0, height: 0 };
    }
    return { opacity: 1, top: dragLayout.targetSlot.top, height: dragLayout.cardHeight - CARD_GAP };
  }, [layout, columnId]);
  return (
    <Animated.View
      style={[
        tw`absolute inset-x-0 rounded-card border-2 border-dashed border-accent bg-accent-tint`,
        slotStyle,
      ]}
    />
  );
}
