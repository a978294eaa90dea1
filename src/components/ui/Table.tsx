import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Column<Item> {
  title: string;
  /** A fixed width in points; without it the column takes `flex` shares (1) of the rest. */
  width?: number;
  flex?: number;
  isRightAligned?: boolean;
  /** A string is shown as one line of body text. */
  renderCell(item: Item): ReactNode;
}

function getCellStyle<Item>({ width, flex = 1, isRightAligned }: Column<Item>): ViewStyle {
  const justifyContent = isRightAligned ? 'flex-end' : 'flex-start';
  return {
    ...(width ? { width } : { flex }),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    justifyContent,
  };
}

export function TableHeader<Item>({ columns }: { columns: Column<Item>[] }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row gap-4 bg-surface-muted px-4 py-2.5`}>
      {columns.map(column => (
        <View key={column.title} style={getCellStyle(column)}>
          <Text variant="overline" numberOfLines={1}>
            {column.title}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface TableRowProps<Item> {
  columns: Column<Item>[];
  item: Item;
  /** What a screen reader announces for a pressable row. */
  label: string;
  onPress?: () => unknown;
}

export function TableRow<Item>({
  columns,
  item,
  label,
  onPress,
}: TableRowProps<Item>): ReactElement {
  const { tw } = useTheme();
  const style = tw`min-h-14 flex-row items-center gap-4 border-t border-border px-4 py-2`;
  const cells = columns.map(column => {
    const content = column.renderCell(item);
    return (
      <View key={column.title} style={getCellStyle(column)}>
        {typeof content === 'string' ? (
          <Text numberOfLines={1} style={tw`shrink`}>
            {content}
          </Text>
        ) : (
          content
        )}
      </View>
    );
  });

  if (!onPress) {
    return <View style={style}>{cells}</View>;
  }
  return (
    <Touchable label={label} onPress={onPress} style={style}>
      {cells}
    </Touchable>
  );
}

/** A cell with a title over a caption. */
export function TitleCell({
  title,
  subtitle,
}: {
  title: string;
  subtitle?: string | null;
}): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`shrink`}>
      <Text variant="strong" numberOfLines={1}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
