import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FixedPage } from '../../components/layout/Page';
import { SplitView } from '../../components/layout/Panes';
import { PagedList } from '../../components/states/PagedList';
import type { StateMessageProps } from '../../components/states/StateMessage';
import { Card } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/Chip';
import { SearchInput } from '../../components/ui/Input';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import type { PagedState } from '../../hooks/usePagedQuery';
import type { Row } from '../../types/api';
import type { ListState } from './useListState';

interface ListDetailPageProps<Item, FilterKey> {
  viewControl: ReactNode;
  /** Plural and lower case, such as `orders`. */
  subject: string;
  state: ListState<FilterKey>;
  query: PagedState<Item>;
  filterOptions: readonly { value: FilterKey; label: string }[];
  searchPlaceholder: string;
  empty: StateMessageProps;
  renderRow(item: Item, rowProps: { isSelected: boolean; onPress(): void }): ReactElement;
  renderDetail(id: string): ReactElement;
}

export function ListDetailPage<Item extends Row, FilterKey extends string>(
  props: ListDetailPageProps<Item, FilterKey>,
): ReactElement {
  const { viewControl, subject, state, query, filterOptions, empty, renderRow, renderDetail } =
    props;
  const { tw } = useTheme();
  const { isCompact, isWide } = useLayout();
  const selectedId = isWide ? (state.chosenId ?? query.data?.[0]?.id) : undefined;

  const list = (
    <Card style={tw`flex-1`}>
      <View style={tw`p-3`}>
        <SearchInput placeholder={props.searchPlaceholder} {...state.inputProps} />
      </View>
      <PagedList
        query={query}
        subject={subject}
        search={state.search}
        empty={empty}
        renderItem={item =>
          renderRow(item, {
            isSelected: item.id === selectedId,
            onPress: () => state.openRow(item.id),
          })
        }
      />
    </Card>
  );

  return (
    <FixedPage>
      <View style={isCompact ? tw`gap-2` : tw`flex-row items-center gap-4`}>
        <View style={tw.style(!isCompact && 'w-56')}>{viewControl}</View>
        <View style={tw.style(!isCompact && 'flex-1')}>
          <ChipGroup
            label={`Filter ${subject}`}
            options={filterOptions}
            value={state.filterKey}
            onChange={state.changeFilter}
          />
        </View>
      </View>
      <SplitView list={list} detail={selectedId && renderDetail(selectedId)} />
    </FixedPage>
  );
}
