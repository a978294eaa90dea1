import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import type { ScheduleWindow } from '../../api/schedule';
import { PagedList } from '../../components/states/PagedList';
import type { StateMessageProps } from '../../components/states/StateMessage';
import { Card } from '../../components/ui/Card';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import type { PagedState } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';
import type { Chart } from './chart';
import { ChartHeader } from './ChartHeader';
import { ChartRow, type RowOptions, type ScheduleRow } from './ChartRow';
import { createTimeline } from './geometry';

const CARD_BORDER_WIDTH = 1;
const COMPACT_WIDTHS = { name: 108, minDay: 44 };
const REGULAR_WIDTHS = { name: 190, minDay: 34 };

interface GanttChartProps extends RowOptions {
  window: ScheduleWindow;
  query: PagedState<ScheduleRow>;
  empty: StateMessageProps;
}

/** A virtualized list of rows inside one horizontal scroll view. */
export function GanttChart({ window, query, empty, ...rowOptions }: GanttChartProps): ReactElement {
  const { tw } = useTheme();
  const { isCompact, contentWidth, pagePadding } = useLayout();
  const today = useToday();
  const { width: windowWidth } = useWindowDimensions();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollX = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler(event => scrollX.set(event.contentOffset.x));

  const visibleWidth = contentWidth - 2 * (pagePadding + CARD_BORDER_WIDTH);
  const widths = { chart: visibleWidth, ...(isCompact ? COMPACT_WIDTHS : REGULAR_WIDTHS) };
  const timeline = createTimeline(window, widths);
  const hasRows = Boolean(query.data?.length);
  const fullWidth = timeline.nameWidth + timeline.dates.length * timeline.dayWidth;
  const right = windowWidth - pagePadding - CARD_BORDER_WIDTH;
  const chart: Chart = {
    timeline,
    today,
    scrollX,
    viewport: { left: right - visibleWidth + timeline.nameWidth, right },
    scrollBy(distance) {
      const x = Math.max(0, Math.min(scrollX.get() + distance, fullWidth - visibleWidth));
      scrollRef.current?.scrollTo({ x, animated: false });
    },
  };

  return (
    <Card style={tw`flex-1`}>
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        bounces={false}
        scrollEventThrottle={16}
        onScroll={trackScroll}
      >
        <View style={{ width: hasRows ? fullWidth : visibleWidth }}>
          {hasRows && <ChartHeader chart={chart} />}
          <PagedList
            query={query}
            subject="schedules"
            empty={empty}
            renderItem={row => <ChartRow row={row} chart={chart} {...rowOptions} />}
          />
        </View>
      </Animated.ScrollView>
    </Card>
  );
}
