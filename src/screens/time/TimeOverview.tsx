import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { TimeEntryFilter } from '../../api/timeEntries';
import type { StateMessageProps } from '../../components/states/StateMessage';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { TimeEntryList } from './TimeEntryList';

interface TimeOverviewProps {
  filter: TimeEntryFilter;
  empty: StateMessageProps;
  /** Beside the entries when the layout is wide; otherwise above them. */
  summary: ReactNode;
  /** Below the summary, only when the layout is wide. */
  breakdowns: ReactNode;
}

export function TimeOverview(props: TimeOverviewProps): ReactElement {
  const { filter, empty, summary, breakdowns } = props;
  const { tw } = useTheme();
  const { isWide, gap } = useLayout();
  const header = isWide ? undefined : <View style={{ marginBottom: gap }}>{summary}</View>;
  return (
    <View style={[tw`flex-1 flex-row`, { gap }]}>
      <View style={tw`flex-1`}>
        <TimeEntryList filter={filter} empty={empty} header={header} />
      </View>
      {isWide && (
        <View style={tw`w-92`}>
          <ScrollView contentContainerStyle={{ gap }}>
            {summary}
            {breakdowns}
          </ScrollView>
        </View>
      )}
    </View>
  );
}
