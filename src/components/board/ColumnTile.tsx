import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../context/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { ColumnProps } from './ColumnList';
import type { BoardItem } from './types';
import { useColumnCards } from './useColumnCards';

/** On a phone, a column's tab and its drop target. */
export function ColumnTile<Item extends BoardItem>(
  props: ColumnProps<Item> & { isSelected: boolean; onPress(): void },
): ReactElement {
  const { board, column, drag, isSelected, onPress } = props;
  const { tw } = useTheme();
  const { query, count } = useColumnCards(board, column);
  const viewRef = useRef<View>(null);
  const { layout } = drag;
  const columnId = column.id;

  useEffect(
    () => (viewRef.current ? drag.registerZone({ columnId, view: viewRef.current }) : undefined),
    [drag, columnId],
  );

  const targetStyle = useAnimatedStyle(() => {
    const dragLayout = layout.get();
    return { opacity: dragLayout?.targetColumnId === columnId && !dragLayout.targetSlot ? 1 : 0 };
  }, [layout, columnId]);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      style={tw.style(
        'min-w-20 max-w-44 grow rounded-control border',
        isSelected ? 'border-accent bg-accent-tint' : 'border-border bg-surface',
      )}
    >
      <Animated.View
        style={[
          tw`absolute -inset-px rounded-control border-2 border-dashed border-accent bg-accent-tint`,
          targetStyle,
        ]}
      />
      <Touchable
        role="tab"
        label={column.title}
        aria-selected={isSelected}
        onPress={onPress}
        style={tw`items-center px-2 py-1.5`}
      >
        <Text variant="heading">
          {count ?? (query.data?.length ? `${query.data.length}+` : '–')}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {column.title}
        </Text>
      </Touchable>
    </View>
  );
}
