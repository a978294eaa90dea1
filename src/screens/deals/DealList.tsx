import CircleX from 'lucide-react-native/icons/circle-x';
import Sprout from 'lucide-react-native/icons/sprout';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DealFilter } from '../../api/deals';
import { ImportButton } from '../../components/imports/ImportButton';
import { PagedList } from '../../components/states/PagedList';
import { Card } from '../../components/ui/Card';
import { SearchInput } from '../../components/ui/Input';
import { useTheme } from '../../context/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { SearchState } from '../../hooks/useSearch';
import type { Action } from '../../types/action';
import { DealListRow } from './DealListRow';
import { getViewListQuery } from './pipelineViews';

const EMPTY_STATES = {
  leads: {
    icon: Sprout,
    title: 'No leads',
    message: 'A lead waits here, outside the pipeline value, until you qualify it.',
  },
  won: { icon: Trophy, title: 'No won deals', message: 'Deals that you mark as won show here.' },
  lost: {
    icon: CircleX,
    title: 'No lost deals',
    message: 'Deals that you mark as lost show here, with the reason.',
  },
};

interface DealListProps {
  view: keyof typeof EMPTY_STATES;
  filter: DealFilter;
  search: string;
  searchInputProps: SearchState['inputProps'];
  createAction: Action | false;
}

export function DealList(props: DealListProps): ReactElement {
  const { view, filter, search, searchInputProps, createAction } = props;
  const { tw } = useTheme();
  const deals = usePagedQuery(getViewListQuery(filter, search), { keepsPreviousData: true });
  const subject = view === 'leads' ? view : `${view} deals`;
  const action = view === 'leads' && createAction && { ...createAction, label: 'Add a lead' };
  return (
    <Card style={tw`flex-1`}>
      <View style={tw`p-3`}>
        <SearchInput placeholder={`Search ${subject}`} {...searchInputProps} />
      </View>
      <PagedList
        query={deals}
        subject={subject}
        search={search}
        empty={{
          ...EMPTY_STATES[view],
          action,
          children: view !== 'leads' && <ImportButton kind="deals" />,
        }}
        renderItem={deal => <DealListRow deal={deal} />}
      />
    </Card>
  );
}
