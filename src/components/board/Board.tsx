import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { describeError } from '../../api/errorMessages';
import { useFeedback } from '../../context/feedback';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { Column, SingleColumn } from './Column';
import { ColumnTile } from './ColumnTile';
import { DragOverlay } from './DragOverlay';
import type { BoardItem, BoardProps } from './types';
import { useBoardDrag } from './useBoardDrag';

const COLUMN_GAP = 12;
const MIN_COLUMN_WIDTH = 212;
const MAX_COLUMN_WIDTH = 360;
// Columns that do not fit leave a part of the next one visible, which shows that they scroll.
const PARTIAL_COLUMN_SHARE = 0.3;

function getColumnWidth(boardWidth: number, columnCount: number): number {
  const fittingCount = (boardWidth + COLUMN_GAP) / (MIN_COLUMN_WIDTH + COLUMN_GAP);
  const visibleCount =
    columnCount <= fittingCount
      ? columnCount
      : Math.floor(fittingCount - PARTIAL_COLUMN_SHARE) + PARTIAL_COLUMN_SHARE;
  return Math.min(MAX_COLUMN_WIDTH, (boardWidth + COLUMN_GAP) / visibleCount - COLUMN_GAP);
}

/** Paged columns of draggable cards. It fills the padded width of a page and needs a height. */
export function Board<Item extends BoardItem>(board: BoardProps<Item>): ReactElement {
  const { columns, initialColumnId, onMoveCard } = board;
  const { tw } = useTheme();
  const { isCompact, contentWidth, pagePadding } = useLayout();
  const { showToast } = useFeedback();
  const [selectedId, setSelectedId] = useState(initialColumnId);
  const selectedColumn = columns.find(({ id }) => id === selectedId) ?? columns[0];
  const columnWidth = getColumnWidth(contentWidth - 2 * pagePadding, columns.length);

  const drag = useBoardDrag<Item>((item, { columnId, ...position }) => {
    const column = columns.find(({ id }) => id === columnId);
    if (column) {
      onMoveCard?.(item, { column, ...position }).catch(error =>
        showToast(describeError(error), 'error'),
      );
    }
  });

  return (
    <View ref={drag.boardRef} collapsable={false} style={tw`flex-1`}>
      <ScrollView
        ref={drag.scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={event => {
          drag.scrollOffsetRef.current = event.nativeEvent.contentOffset.x;
        }}
        style={tw.style(isCompact ? 'shrink-0 grow-0' : 'flex-1')}
        contentContainerStyle={isCompact ? tw`grow gap-2` : { gap: COLUMN_GAP }}
      >
        {columns.map(column =>
          isCompact ? (
            <ColumnTile
              key={column.id}
              board={board}
              column={column}
              drag={drag}
              isSelected={column === selectedColumn}
              onPress={() => setSelectedId(column.id)}
            />
          ) : (
            <Column key={column.id} board={board} column={column} drag={drag} width={columnWidth} />
          ),
        )}
      </ScrollView>
      {isCompact && selectedColumn && (
        <SingleColumn key={selectedColumn.id} board={board} column={selectedColumn} drag={drag} />
      )}
      <DragOverlay board={board} drag={drag} />
    </View>
  );
}
