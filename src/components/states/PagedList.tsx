import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTheme } from '../../context/theme';
import type { PagedState } from '../../hooks/usePagedQuery';
import type { LocalRow, Row } from '../../types/api';
import { Text } from '../ui/Text';
import { MissingDataView } from './QueryView';
import { Skeleton } from './Skeleton';
import { StateMessage, type StateMessageProps } from './StateMessage';

// FlashList's default measures two rows a pass, and each pass is a layout of the whole screen.
const FIRST_DRAW_OPTIONS = { initialDrawBatchSize: 16 };

interface PagedListProps<Item> {
  query: PagedState<Item>;
  /** Plural and lower case, such as `accounts`. */
  subject: string;
  renderItem(item: LocalRow<Item>, index: number): ReactElement;
  empty: StateMessageProps;
  /** When set, an empty list reads as "no results" instead of `empty`. */
  search?: string;
  /** Scrolls with the rows. */
  header?: ReactElement;
}

/** A virtualized list with paging, pull to refresh and every state. Its parent must have a height. */
export function PagedList<Item extends Row>(props: PagedListProps<Item>): ReactElement {
  const { query, subject, renderItem, empty, search, header } = props;
  const { tw } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshRows(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  // That the device has no matching row says nothing about the server's list.
  const isUnknown = !query.data || (query.isPartial && !search);

  function renderEmptyState(): ReactElement {
    if (isUnknown) {
      return <MissingDataView query={query} subject={subject} />;
    }
    if (search) {
      const message = `No ${subject} match “${search}”.`;
      return <StateMessage icon={SearchX} tone="neutral" title="No results" message={message} />;
    }
    return <StateMessage {...empty} />;
  }

  const footer = query.isPartial ? (
    <Text variant="caption" style={tw`p-4 text-center`}>
      Only the {subject} saved on this device are shown.
    </Text>
  ) : (
    query.hasMore && <Skeleton rowCount={1} />
  );

  if (!query.data?.length) {
    return (
      <>
        {header}
        {renderEmptyState()}
        {!isUnknown && footer}
      </>
    );
  }
  return (
    <FlashList
      data={query.data}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header}
      ListFooterComponent={footer || null}
      overrideProps={FIRST_DRAW_OPTIONS}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      refreshing={isRefreshing && !query.isPaused}
      onRefresh={refreshRows}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
