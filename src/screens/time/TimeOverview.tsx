import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { TimeEntryList, type TimeEntryListProps } from './TimeEntryList';
import { useTimeTotals } from './useTimeTotals';

interface TimeOverviewProps extends Omit<TimeEntryListProps, 'header'> {
  /** Beside the entries when the layout is wide; otherwise above them. */
  summary: ReactNode;
  /** Below the summary, and collapsed at first unless the layout is wide. */
  breakdowns: ReactNode;
}

export function TimeOverview(props: TimeOverviewProps): ReactElement {
  const { summary, breakdowns, ...listProps } = props;
  const { tw } = useTheme();
  const { isWide, gap } = useLayout();
  const [showsBreakdowns, setShowsBreakdowns] = useState(false);
  const { filter, lastWeekEnd = '' } = listProps;
  const days = useTimeTotals(filter, 'day').data?.groups ?? [];
  // The breakdowns leave out the previous week, which the list can include.
  const hasTime = days.some(({ key }) => key !== null && key > lastWeekEnd);

  const header = (
    <View style={!hasTime && { marginBottom: gap }}>
      {summary}
      {hasTime && (
        <Button
          label={showsBreakdowns ? 'Hide breakdown' : 'Show breakdown'}
          icon={showsBreakdowns ? ChevronUp : ChevronDown}
          variant="link"
          onPress={() => setShowsBreakdowns(!showsBreakdowns)}
          style={tw`self-end`}
        />
      )}
      {showsBreakdowns && <View style={{ gap, marginBottom: gap }}>{breakdowns}</View>}
    </View>
  );
  return (
    <View style={[tw`flex-1 flex-row`, { gap }]}>
      <View style={tw`flex-1`}>
        <TimeEntryList {...listProps} header={isWide ? undefined : header} />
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
