import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FixedPage } from '../../components/layout/Page';
import { SplitView } from '../../components/layout/Panes';
import { StateMessage, type StateMessageProps } from '../../components/states/StateMessage';
import { Card } from '../../components/ui/Card';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';

interface ListDetailPageProps {
  viewControl: ReactNode;
  filterControl: ReactNode;
  searchInput: ReactNode;
  list: ReactNode;
  detail: ReactElement | null;
  /** Shown while `detail` is null. */
  noSelection: StateMessageProps;
}

export function ListDetailPage(props: ListDetailPageProps): ReactElement {
  const { viewControl, filterControl, searchInput, list, detail, noSelection } = props;
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  return (
    <FixedPage>
      <View style={isCompact ? tw`gap-2` : tw`flex-row items-center gap-4`}>
        <View style={tw.style(!isCompact && 'w-56')}>{viewControl}</View>
        <View style={tw.style(!isCompact && 'flex-1')}>{filterControl}</View>
      </View>
      <SplitView
        list={
          <Card style={tw`flex-1`}>
            <View style={tw`p-3`}>{searchInput}</View>
            {list}
          </Card>
        }
        detail={
          detail ?? (
            <Card style={tw`flex-1`}>
              <StateMessage tone="neutral" {...noSelection} />
            </Card>
          )
        }
      />
    </FixedPage>
  );
}
