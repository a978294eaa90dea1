import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '../../context/theme';
import { ChartColumn, PLOT_HEIGHT } from './ChartColumn';
import { arrangeValues, createScale, formatCompactNumber } from './chartGeometry';
import { AXIS_WIDTH, ChartGrid } from './ChartGrid';
import { ChartSelection } from './ChartSelection';
import type { ChartBar, ChartSeries } from './chartTypes';

const MAX_BAR_WIDTH = 44;
const MIN_COLUMN_WIDTH = 40;
const BAR_SHARE_OF_COLUMN = 0.6;

interface StackedBarChartProps {
  /** What a screen reader calls the chart. */
  label: string;
  series: ChartSeries[];
  bars: ChartBar[];
  /** Draws the series side by side, without a total. */
  isGrouped?: boolean;
  /** The bar that is selected until the user taps another. Defaults to the first. */
  initialKey?: string;
  /** Formats an exact value. */
  formatValue(value: number): string;
  /** Formats the total above a bar. Defaults to `62k`. */
  formatTotal?(total: number): string;
  onSelect?(bar: ChartBar): void;
  /** Opens the rows behind the selected bar. */
  openAction?: { label: string; onPress(bar: ChartBar): unknown };
}

/** Fills the bottom of a `Card`. Values may be negative. */
export function StackedBarChart(props: StackedBarChartProps): ReactElement {
  const { label, series, bars, initialKey, formatValue, formatTotal = formatCompactNumber } = props;
  const { isGrouped = false } = props;
  const { tw } = useTheme();
  const [tappedKey, setTappedKey] = useState<string>();
  const scrollViewRef = useRef<ScrollView>(null);
  const [plotWidth, setPlotWidth] = useState(0);

  const findBar = (key?: string): ChartBar | undefined => bars.find(bar => bar.key === key);
  const selectedBar = findBar(tappedKey) ?? findBar(initialKey) ?? bars[0];
  const stackEnds = bars.flatMap(bar =>
    arrangeValues(bar.values, isGrouped).map(segment => segment.end),
  );
  const scale = createScale(stackEnds, PLOT_HEIGHT);
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, plotWidth / bars.length);
  const maxBarWidth = MAX_BAR_WIDTH * (isGrouped ? series.length : 1);
  const barWidth = Math.min(maxBarWidth, columnWidth * BAR_SHARE_OF_COLUMN);

  function revealSelectedBar(): void {
    const selectedIndex = bars.findIndex(bar => bar === selectedBar);
    const x = Math.max(0, (selectedIndex + 1) * columnWidth - plotWidth);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  function selectBar(bar: ChartBar): void {
    setTappedKey(bar.key);
    props.onSelect?.(bar);
  }

  function renderColumn(bar: ChartBar): ReactElement {
    const total = bar.values.reduce((sum, value) => sum + value, 0);
    const announcedValues = isGrouped ? bar.values : [total];
    return (
      <ChartColumn
        key={bar.key}
        bar={bar}
        series={series}
        scale={scale}
        barWidth={barWidth}
        isGrouped={isGrouped}
        totalText={isGrouped || total === 0 ? '' : formatTotal(total)}
        description={[bar.title, ...announcedValues.map(formatValue)].join(', ')}
        isSelected={bar === selectedBar}
        onPress={() => selectBar(bar)}
      />
    );
  }

  return (
    <>
      <View style={tw`mb-3 ml-2 mr-4`}>
        <ChartGrid scale={scale} />
        <ScrollView
          ref={scrollViewRef}
          horizontal
          onContentSizeChange={revealSelectedBar}
          onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
          style={{ marginLeft: AXIS_WIDTH }}
        >
          <View
            role="radiogroup"
            aria-label={label}
            style={[tw`flex-row`, { width: columnWidth * bars.length }]}
          >
            {bars.map(renderColumn)}
          </View>
        </ScrollView>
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
