import type { SharedValue } from 'react-native-reanimated';
import type { Timeline } from './geometry';

/** What every row of one chart shares. */
export interface Chart {
  timeline: Timeline;
  today: string;
  /** The horizontal scroll offset. */
  scrollX: SharedValue<number>;
}
