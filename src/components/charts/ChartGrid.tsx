import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { Text } from '../ui/Text';
import { HEADROOM } from './ChartColumn';
import { formatCompactNumber, type Scale } from './chartGeometry';

export const AXIS_WIDTH = 50;
const TICK_HEIGHT = 20;

/** The value axis and its grid lines, positioned behind the columns. */
export function ChartGrid({ scale }: { scale: Scale }): ReactElement {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`absolute inset-0`}>
      {scale.ticks.map(tick => (
        <View
          key={tick}
          style={[
            tw`absolute inset-x-0 flex-row items-center`,
            { top: HEADROOM + scale.getOffset(tick) - TICK_HEIGHT / 2, height: TICK_HEIGHT },
          ]}
        >
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={[tw`pr-1.5 text-right`, { width: AXIS_WIDTH }]}
          >
            {formatCompactNumber(tick)}
          </Text>
          <View style={tw.style('h-px flex-1', tick === 0 ? 'bg-border-strong' : 'bg-border')} />
        </View>
      ))}
    </View>
  );
}
