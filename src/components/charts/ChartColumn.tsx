import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { arrangeValues, buildSegmentPath, type Scale } from './chartGeometry';
import type { ChartBar, ChartSeries } from './chartTypes';

export const PLOT_HEIGHT = 150;
/** Room above the plot for the total of the tallest bar. */
export const HEADROOM = 24;

interface ChartColumnProps {
  bar: ChartBar;
  series: ChartSeries[];
  scale: Scale;
  barWidth: number;
  isGrouped: boolean;
  totalText: string;
  /** What a screen reader announces. */
  description: string;
  isSelected: boolean;
  onPress(): void;
}

export function ChartColumn(props: ChartColumnProps): ReactElement {
  const { bar, series, scale, barWidth, isGrouped, totalText, isSelected } = props;
  const { tw, colors } = useTheme();
  const segments = arrangeValues(bar.values, isGrouped);
  const segmentWidth = isGrouped ? barWidth / segments.length : barWidth;
  const highestEnd = Math.max(0, ...segments.map(segment => segment.end));
  const lowestEnd = Math.min(0, ...segments.map(segment => segment.end));

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={props.description}
      onPress={props.onPress}
      style={[tw`flex-1 items-center`, { paddingTop: HEADROOM }]}
    >
      <Svg width={barWidth} height={PLOT_HEIGHT}>
        {segments.map(({ start, end }, index) => (
          <Path
            key={series[index]?.label}
            fill={colors[series[index]?.color ?? 'chart-1']}
            transform={`translate(${isGrouped ? index * segmentWidth : 0} 0)`}
            d={buildSegmentPath(
              { start: scale.getOffset(start), end: scale.getOffset(end) },
              segmentWidth,
              isGrouped || end === highestEnd || end === lowestEnd,
            )}
          />
        ))}
      </Svg>
      <View
        style={[
          tw`absolute inset-x-0 items-center justify-end pb-0.5`,
          { top: scale.getOffset(highestEnd), height: HEADROOM },
        ]}
      >
        <Text
          variant="label"
          color="primary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={tw`bg-surface`}
        >
          {totalText}
        </Text>
      </View>
      <View style={tw.style('mt-1.5 rounded-full px-1.5 py-0.5', isSelected && 'bg-accent-tint')}>
        <Text
          variant={isSelected ? 'label' : 'caption'}
          color={isSelected ? 'accent' : 'secondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {bar.label}
        </Text>
      </View>
    </Touchable>
  );
}
