import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { ChartColumn, PLOT_HEIGHT } from './ChartColumn';
import { createScale, formatCompactNumber, stackValues } from './chartGeometry';
import { AXIS_WIDTH, ChartGrid } from './ChartGrid';
import { ChartSelection } from './ChartSelection';
import type { ChartBar, ChartSeries } from './chartTypes';

const MAX_BAR_WIDTH = 44;
const BAR_SHARE_OF_COLUMN = 0.6;

interface StackedBarChartProps {
  /** What a screen reader calls the chart. */
  label: string;
  series: ChartSeries[];
  bars: ChartBar[];
  /** The bar that is selected until the user taps another. Defaults to the first. */
  initialKey?: string;
  /** Formats an exact value. */
  formatValue(value: number): string;
  /** Formats the total above a bar. Defaults to `62k`. */
  formatTotal?(total: number): string;
  /** Opens the rows behind the selected bar. */
  openAction?: { label: string; onPress(bar: ChartBar): unknown };
}

/** Fills the bottom of a `Card`. Values may be negative. */
export function StackedBarChart(props: StackedBarChartProps): ReactElement {
  const { label, series, bars, initialKey, formatValue, formatTotal = formatCompactNumber } = props;
  const { tw } = useTheme();
  const [tappedKey, setTappedKey] = useState<string>();
  const [plotWidth, setPlotWidth] = useState(0);

  const findBar = (key?: string): ChartBar | undefined => bars.find(bar => bar.key === key);
  const selectedBar = findBar(tappedKey) ?? findBar(initialKey) ?? bars[0];
  const stackEnds = bars.flatMap(bar => stackValues(bar.values).map(segment => segment.end));
  const scale = createScale(stackEnds, PLOT_HEIGHT);
  const barWidth = Math.min(MAX_BAR_WIDTH, (plotWidth / bars.length) * BAR_SHARE_OF_COLUMN);

  function renderColumn(bar: ChartBar): ReactElement {
    const total = bar.values.reduce((sum, value) => sum + value, 0);
    return (
      <ChartColumn
        key={bar.key}
        bar={bar}
        series={series}
        scale={scale}
        barWidth={barWidth}
        totalText={total === 0 ? '' : formatTotal(total)}
        description={`${bar.title}, ${formatValue(total)}`}
        isSelected={bar === selectedBar}
        onPress={() => setTappedKey(bar.key)}
      />
    );
  }

  return (
    <>
      <View style={tw`mb-3 ml-2 mr-4`}>
        <ChartGrid scale={scale} />
        <View
          role="radiogroup"
          aria-label={label}
          onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
          style={[tw`flex-row`, { marginLeft: AXIS_WIDTH }]}
        >
          {bars.map(renderColumn)}
        </View>
      </View>
      {selectedBar && (
        <ChartSelection
          bar={selectedBar}
          series={series}
          formatValue={formatValue}
          openAction={props.openAction}
        />
      )}
    </>
  );
}
