import type { SharedValue } from 'react-native-reanimated';
import type { Timeline, Viewport } from './geometry';

/** What every row of one chart shares. */
export interface Chart {
  timeline: Timeline;
  today: string;
  /** The horizontal scroll offset. */
  scrollX: SharedValue<number>;
  /** The visible days' left and right edges, in window coordinates. */
  viewport: Viewport;
  scrollBy(distance: number): void;
}
