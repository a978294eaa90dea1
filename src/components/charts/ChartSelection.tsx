import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { joinParts } from '../../utils/text';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import type { ChartBar, ChartSeries } from './chartTypes';

interface ChartSelectionProps {
  bar: ChartBar;
  series: ChartSeries[];
  formatValue(value: number): string;
  openAction?: { label: string; onPress(bar: ChartBar): unknown };
}

/** The exact values of the selected bar. It is also the chart's legend. */
export function ChartSelection(props: ChartSelectionProps): ReactElement {
  const { bar, series, formatValue, openAction } = props;
  const { tw } = useTheme();
  return (
    <View
      style={tw`flex-row items-center gap-2 border-t border-border bg-surface-muted py-2 pl-4 pr-2`}
    >
      <View aria-live="polite" style={tw`flex-1`}>
        <Text variant="strong">{joinParts([bar.title, bar.note])}</Text>
        <View style={tw`flex-row flex-wrap gap-x-4`}>
          {series.map(({ label, color }, index) => (
            <View key={label} style={tw`flex-row items-center gap-1.5`}>
              <View style={tw`h-2.5 w-2.5 rounded-[3px] bg-${color}`} />
              <Text variant="caption">{label}</Text>
              <Text variant="label" color="primary">
                {formatValue(bar.values[index] ?? 0)}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {openAction && (
        <Button label={openAction.label} variant="link" onPress={() => openAction.onPress(bar)} />
      )}
    </View>
  );
}
