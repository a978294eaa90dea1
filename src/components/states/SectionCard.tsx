import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState, type ReactElement } from 'react';
import { useTheme } from '../../context/theme';
import type { PagedState } from '../../hooks/usePagedQuery';
import type { LocalRow, Row } from '../../types/api';
import { Button } from '../ui/Button';
import { Card, CardHeader } from '../ui/Card';
import { Text } from '../ui/Text';
import { QueryView } from './QueryView';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 20;

interface SectionCardProps<Item> {
  title: string;
  query: PagedState<Item>;
  emptyMessage: string;
  addAction?: { label: string; onPress(): unknown } | false;
  renderItem(item: LocalRow<Item>): ReactElement;
}

/** A card of related records within a detail page, such as an account's contacts. */
export function SectionCard<Item extends Row>(props: SectionCardProps<Item>): ReactElement {
  const { title, query, emptyMessage, addAction, renderItem } = props;
  const { tw } = useTheme();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  function showMoreRows(): void {
    setRowCount(rowCount + ROW_COUNT_STEP);
    if (rowCount + ROW_COUNT_STEP > (query.data?.length ?? 0)) {
      query.loadMore();
    }
  }

  return (
    <Card>
      <CardHeader
        title={title}
        trailing={addAction && <Button variant="link" icon={Plus} {...addAction} />}
      />
      <QueryView query={query} subject={title.toLowerCase()} skeletonRowCount={1}>
        {rows => (
          <>
            {rows.slice(0, rowCount).map(row => (
              <Fragment key={row.id}>{renderItem(row)}</Fragment>
            ))}
            {rows.length === 0 && (
              <Text color="secondary" style={tw`px-4 pb-4`}>
                {query.isPartial ? 'None saved on this device.' : emptyMessage}
              </Text>
            )}
            {rows.length > 0 && query.isPartial && (
              <Text variant="caption" style={tw`px-4 pb-3 pt-1`}>
                Only those saved on this device are shown.
              </Text>
            )}
            {(rows.length > rowCount || query.hasMore) && (
              <Button
                label="Show more"
                variant="link"
                onPress={showMoreRows}
                style={tw`rounded-none border-t border-border`}
              />
            )}
          </>
        )}
      </QueryView>
    </Card>
  );
}
