import type { PropsWithChildren, ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../context/theme';
import type { ColorName } from '../../theme/palette';
import type { Chart } from './chart';

interface PinnedCellProps extends PropsWithChildren {
  chart: Chart;
  background: ColorName;
}

/** A cell of the name column. It follows the scroll offset, so it stays at the left edge. */
export function PinnedCell({ chart, background, children }: PinnedCellProps): ReactElement {
  const { tw } = useTheme();
  const { scrollX, timeline } = chart;
  const pinStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: scrollX.get() }] }),
    [scrollX],
  );
  return (
    <Animated.View
      style={[
        tw`z-10 justify-center border-r border-border bg-${background}`,
        { width: timeline.nameWidth },
        pinStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}
