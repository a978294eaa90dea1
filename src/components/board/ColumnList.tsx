import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import type { PagedState } from '../../hooks/usePagedQuery';
import { MissingDataView } from '../states/QueryView';
import { Skeleton } from '../states/Skeleton';
import { Text } from '../ui/Text';
import { BoardCard } from './BoardCard';
import { DraggableCard } from './DraggableCard';
import { DropPlaceholder } from './DropPlaceholder';
import { MoveCardSheet } from './MoveCardSheet';
import type { BoardColumn, BoardItem, BoardProps } from './types';
import type { BoardDrag } from './useBoardDrag';

export interface ColumnProps<Item extends BoardItem> {
  board: BoardProps<Item>;
  column: BoardColumn;
  drag: BoardDrag<Item>;
}

/** One column's virtualized cards, which are also its drop zone. */
export function ColumnList<Item extends BoardItem>(
  props: ColumnProps<Item> & { query: PagedState<Item> },
): ReactElement {
  const { board, column, drag, query } = props;
  const { tw } = useTheme();
  const viewRef = useRef<View>(null);
  const listRef = useRef<FlashListRef<Item>>(null);
  const [movingItem, setMovingItem] = useState<Item | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = query.data;
  const subject = `${board.cardNoun}s`;

  useEffect(() => {
    if (!viewRef.current) {
      return undefined;
    }
    const getScrollOffset = (): number => listRef.current?.getAbsoluteLastScrollOffset() ?? 0;
    return drag.registerZone({
      columnId: column.id,
      view: viewRef.current,
      list: {
        getItems: () => items ?? [],
        getCardHeight: index => listRef.current?.getLayout(index)?.height ?? 0,
        getScrollOffset,
        scrollBy: distance =>
          listRef.current?.scrollToOffset({
            offset: getScrollOffset() + distance,
            animated: false,
          }),
      },
    });
  }, [drag, column.id, items]);

  function refreshCards(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  function renderCard(item: Item, index: number): ReactElement {
    const card = <BoardCard board={board} item={item} onRequestMove={() => setMovingItem(item)} />;
    return board.onMoveCard ? (
      <DraggableCard item={item} columnId={column.id} index={index} drag={drag}>
        {card}
      </DraggableCard>
    ) : (
      card
    );
  }

  function renderFooter(): ReactElement {
    if (query.hasMore && !query.isPartial) {
      return <Skeleton rowCount={1} />;
    }
    const emptyMessage = items?.length === 0 && `No ${subject} here`;
    // The height leaves room for the placeholder below the last card.
    return (
      <Text variant="caption" style={tw`h-28 px-2 pt-6 text-center`}>
        {query.isPartial ? `Only the ${subject} saved on this device are shown.` : emptyMessage}
      </Text>
    );
  }

  return (
    <View ref={viewRef} collapsable={false} style={tw`flex-1`}>
      {items ? (
        <FlashList
          ref={listRef}
          data={items}
          keyExtractor={item => item.id}
          renderItem={({ item, index }) => renderCard(item, index)}
          ListHeaderComponent={<DropPlaceholder columnId={column.id} layout={drag.layout} />}
          ListFooterComponent={renderFooter()}
          scrollEventThrottle={16}
          onEndReached={query.loadMore}
          onEndReachedThreshold={1}
          refreshing={isRefreshing && !query.isPaused}
          onRefresh={refreshCards}
          showsVerticalScrollIndicator={false}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      ) : (
        <MissingDataView query={query} subject={subject} skeletonRowCount={3} />
      )}
      {movingItem && (
        <MoveCardSheet
          board={board}
          column={column}
          items={items ?? []}
          item={movingItem}
          onClose={() => setMovingItem(null)}
        />
      )}
    </View>
  );
}
