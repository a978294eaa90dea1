import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { formatCount } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { Text } from '../ui/Text';
import { ColumnList, type ColumnProps } from './ColumnList';
import type { BoardItem } from './types';
import { useColumnCards } from './useColumnCards';

/** A column among its siblings on a tablet. */
export function Column<Item extends BoardItem>(
  props: ColumnProps<Item> & { width: number },
): ReactElement {
  const { board, column, width } = props;
  const { tw, isDark } = useTheme();
  const { query, count, total } = useColumnCards(board, column);
  const summary = joinParts([total, count !== undefined && formatCount(count, board.cardNoun)]);
  return (
    <View
      role="group"
      aria-label={column.title}
      style={[
        tw`overflow-hidden rounded-card px-2.5`,
        tw.style(isDark ? 'bg-surface-muted' : 'bg-neutral-tint'),
        { width },
      ]}
    >
      <View style={tw`min-h-15.5 flex-row items-center pl-1.5`}>
        <View style={tw`flex-1 py-2 pr-1.5`}>
          <View style={tw`flex-row items-center gap-2`}>
            <Text variant="heading" role="heading" numberOfLines={1} style={tw`flex-1`}>
              {column.title}
            </Text>
            <Text variant="caption">{column.caption}</Text>
          </View>
          <Text variant="caption" numberOfLines={1}>
            {summary}
          </Text>
        </View>
        {board.renderColumnAction?.(column)}
      </View>
      <ColumnList {...props} query={query} />
    </View>
  );
}

/** The selected column on a phone, below the stage tiles. */
export function SingleColumn<Item extends BoardItem>(props: ColumnProps<Item>): ReactElement {
  const { board, column } = props;
  const { tw } = useTheme();
  const { query, total } = useColumnCards(board, column);
  return (
    <View role="group" aria-label={column.title} style={tw`flex-1`}>
      <View style={tw`min-h-11 flex-row items-center gap-2`}>
        <Text variant="heading" role="heading" numberOfLines={1} style={tw`flex-1`}>
          {joinParts([column.title, column.caption])}
        </Text>
        <Text variant="caption">{total}</Text>
        {board.renderColumnAction?.(column)}
      </View>
      <ColumnList {...props} query={query} />
    </View>
  );
}
