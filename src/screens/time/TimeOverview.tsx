import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { TimeEntryList, type TimeEntryListProps } from './TimeEntryList';

interface TimeOverviewProps extends Omit<TimeEntryListProps, 'header'> {
  /** Beside the entries when the layout is wide; otherwise above them. */
  summary: ReactNode;
  /** Below the summary, only when the layout is wide. */
  breakdowns: ReactNode;
}

export function TimeOverview(props: TimeOverviewProps): ReactElement {
  const { summary, breakdowns, ...listProps } = props;
  const { tw } = useTheme();
  const { isWide, gap } = useLayout();
  const header = isWide ? undefined : <View style={{ marginBottom: gap }}>{summary}</View>;
  return (
    <View style={[tw`flex-1 flex-row`, { gap }]}>
      <View style={tw`flex-1`}>
        <TimeEntryList {...listProps} header={header} />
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
