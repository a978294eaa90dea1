import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PagedQueryDefinition } from '../../api/queries';
import { useTheme } from '../../context/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRecentIds } from '../../hooks/useRecentIds';
import { useSearch } from '../../hooks/useSearch';
import type { Row } from '../../types/api';
import { PagedList } from '../states/PagedList';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { SearchInput } from '../ui/Input';
import { OptionRow } from './OptionRow';

/** What a picker offers. */
export interface RecordSource<Item extends Row> {
  /** Plural and lower case, such as `accounts`. */
  subject: string;
  getQuery(search: string): PagedQueryDefinition<Item>;
  getLabel(item: Item): string;
  getDescription?(item: Item): string | null;
  /** Lets the user create a record inline, starting from the search text. */
  creation?: {
    label: string;
    renderDialog(props: {
      name: string;
      onCreated(item: Item): void;
      onClose(): void;
    }): ReactElement;
  };
}

interface RecordPickerProps<Item extends Row> {
  title: string;
  source: RecordSource<Item>;
  selectedId?: string | null;
  /** Offers null under this label. */
  noneLabel?: string;
  onSelect(item: Item | null): void;
  onClose(): void;
}

/** A searchable list of records, with the member's recent choices first. */
export function RecordPicker<Item extends Row>(props: RecordPickerProps<Item>): ReactElement {
  const { title, source, selectedId, noneLabel, onSelect, onClose } = props;
  const { subject, creation } = source;
  const { tw } = useTheme();
  const { inputProps, search } = useSearch();
  const [recentIds, rememberId] = useRecentIds(subject);
  const [isCreating, setIsCreating] = useState(false);
  const query = usePagedQuery(source.getQuery(search), { keepsPreviousData: true });
  const rows = query.data && [
    ...recentIds.flatMap(id => query.data?.find(row => row.id === id) ?? []),
    ...query.data.filter(row => !recentIds.includes(row.id)),
  ];

  function selectItem(item: Item | null): void {
    if (item) {
      rememberId(item.id);
    }
    onClose();
    onSelect(item);
  }

  return (
    <Dialog
      title={title}
      width={460}
      onClose={onClose}
      isBare
      footer={
        creation && (
          <Button label={creation.label} icon={Plus} onPress={() => setIsCreating(true)} />
        )
      }
    >
      <View style={tw`px-5 py-2`}>
        <SearchInput placeholder={`Search ${subject}`} {...inputProps} />
      </View>
      <View style={tw`h-96 shrink`}>
        <PagedList
          query={{ ...query, data: rows }}
          subject={subject}
          search={search}
          empty={{
            icon: Inbox,
            title: `No ${subject} yet`,
            message: 'There is nothing to choose from.',
          }}
          header={
            noneLabel ? (
              <OptionRow
                label={noneLabel}
                isSelected={!selectedId}
                onPress={() => selectItem(null)}
              />
            ) : undefined
          }
          renderItem={item => (
            <OptionRow
              label={source.getLabel(item)}
              description={source.getDescription?.(item)}
              isSelected={item.id === selectedId}
              onPress={() => selectItem(item)}
            />
          )}
        />
      </View>
      {isCreating &&
        creation?.renderDialog({
          name: search,
          onCreated: selectItem,
          onClose: () => setIsCreating(false),
        })}
    </Dialog>
  );
}
