import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { formatDate } from '../../utils/dates';
import type { Chart } from './chart';
import { PinnedCell } from './PinnedCell';

export function ChartHeader({ chart }: { chart: Chart }): ReactElement {
  const { tw } = useTheme();
  const { timeline, today } = chart;
  const months = new Set(timeline.dates.map(date => formatDate(date, 'MMM')));
  return (
    <View style={tw`flex-row border-b border-border bg-surface-muted`}>
      <PinnedCell chart={chart} background="surface-muted">
        <Text variant="overline" style={tw`pl-3`}>
          Hours a day
        </Text>
        <Text variant="caption" numberOfLines={1} style={tw`pl-3`}>
          {[...months].join(' – ')}
        </Text>
      </PinnedCell>
      {timeline.dates.map(date => {
        const variant = date === today ? 'label' : 'caption';
        const color = date === today ? 'accent' : 'secondary';
        return (
          <View key={date} style={[tw`items-center py-2`, { width: timeline.dayWidth }]}>
            <Text variant={variant} color={color}>
              {formatDate(date, 'EEEEE')}
            </Text>
            <Text variant={variant} color={color}>
              {formatDate(date, 'd')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
