import { useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useTheme } from '../../context/theme';
import { Text } from '../ui/Text';
import { HEADROOM, PLOT_HEIGHT } from './ChartColumn';
import { createScale } from './chartGeometry';
import { AXIS_WIDTH, ChartGrid } from './ChartGrid';

const MARKER_RADIUS = 5;
const LABEL_HEIGHT = 19;

export interface ChartPoint {
  /** From 0 at the left edge to 1 at the right edge. */
  position: number;
  value: number;
}

interface LineChartProps {
  /** What a screen reader calls the chart. */
  label: string;
  /** At least one, in ascending order of position. */
  points: ChartPoint[];
  /** A dotted line continues from the last point to this one. */
  projection?: ChartPoint;
  limit?: { value: number; label: string };
  /** Spread evenly from the left edge to the right edge. */
  axisLabels: string[];
  selectedIndex: number;
  /** What a screen reader announces for the selected point. */
  selectionText: string;
  onSelect(index: number): void;
}

function findNearestIndex(points: ChartPoint[], position: number): number {
  const distances = points.map(point => Math.abs(point.position - position));
  return distances.indexOf(Math.min(...distances));
}

export function LineChart(props: LineChartProps): ReactElement {
  const { points, projection, limit, selectedIndex, onSelect } = props;
  const { tw, colors } = useTheme();
  const [width, setWidth] = useState(0);
  const values = [...points, projection, limit].map(point => point?.value ?? 0);
  const scale = createScale(values, PLOT_HEIGHT);
  const selectedPoint = points[selectedIndex];
  const lastPoint = points[points.length - 1];

  const getX = (position: number): number => MARKER_RADIUS + position * (width - 2 * MARKER_RADIUS);
  const getY = (value: number): number => HEADROOM + scale.getOffset(value);
  const buildPath = (pathPoints: ChartPoint[]): string =>
    `M${pathPoints.map(point => `${getX(point.position)} ${getY(point.value)}`).join('L')}`;

  function selectAtTouch({ nativeEvent }: GestureResponderEvent): void {
    onSelect(findNearestIndex(points, nativeEvent.locationX / width));
  }

  function stepSelection(actionName: string): void {
    const index = selectedIndex + (actionName === 'increment' ? 1 : -1);
    if (points[index]) {
      onSelect(index);
    }
  }

  return (
    <View>
      <ChartGrid scale={scale} />
      <View
        accessible
        role="slider"
        aria-label={props.label}
        aria-valuetext={props.selectionText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => stepSelection(nativeEvent.actionName)}
        onStartShouldSetResponder={() => true}
        onResponderMove={selectAtTouch}
        onResponderRelease={selectAtTouch}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{
          marginLeft: AXIS_WIDTH,
          height: HEADROOM + PLOT_HEIGHT + MARKER_RADIUS,
          pointerEvents: 'box-only',
        }}
      >
        {width > 0 && lastPoint && (
          <Svg width={width} height="100%" fill="none">
            <Path
              d={`${buildPath(points)}V${getY(0)}H${getX(points[0]?.position ?? 0)}Z`}
              fill={colors['chart-1']}
              fillOpacity={0.13}
            />
            {limit && (
              <Line
                x2={width}
                y1={getY(limit.value)}
                y2={getY(limit.value)}
                stroke={colors.danger}
                strokeDasharray="5 4"
              />
            )}
            <Path
              d={buildPath(points)}
              stroke={colors['chart-1']}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {projection && (
              <Path
                d={buildPath([lastPoint, projection])}
                stroke={colors['chart-1']}
                strokeWidth={2}
                strokeLinecap="round"
                strokeDasharray="2 6"
              />
            )}
            {selectedPoint && (
              <Circle
                cx={getX(selectedPoint.position)}
                cy={getY(selectedPoint.value)}
                r={MARKER_RADIUS}
                fill={colors['chart-1']}
                stroke={colors.surface}
                strokeWidth={1.5}
              />
            )}
          </Svg>
        )}
        {limit && (
          <Text
            variant="caption"
            color="danger"
            maxFontSizeMultiplier={1.1}
            style={[tw`absolute left-1.5`, { top: getY(limit.value) - LABEL_HEIGHT }]}
          >
            {limit.label}
          </Text>
        )}
      </View>
      <View aria-hidden style={[tw`flex-row justify-between pt-1`, { marginLeft: AXIS_WIDTH }]}>
        {props.axisLabels.map((axisLabel, index) => (
          <Text key={index} variant="caption" maxFontSizeMultiplier={1.1}>
            {axisLabel}
          </Text>
        ))}
      </View>
    </View>
  );
}
