import { addDaysToDate } from '../../../server/src/domain/periods.ts';
import {
  getLastWorkingDayIndex,
  getWorkingDate,
  getWorkingDayIndex,
  listWorkingDates,
  type Period,
} from '../../../server/src/domain/workingDays.ts';
import type { ScheduleWindow } from '../../api/schedule';

export const LOAD_ROW_HEIGHT = 36;
export const LANE_HEIGHT = 44;

const MAX_HANDLE_WIDTH = 44;
const EDGE_WIDTH = 32;
const EDGE_SCROLL_STEP = 8;

export type DragMode = 'move' | 'resizeStart' | 'resizeEnd';

/** The chart has one column per working day. Widths are in points. */
export interface Timeline {
  dates: string[];
  firstIndex: number;
  dayWidth: number;
  nameWidth: number;
}

export interface Viewport {
  left: number;
  right: number;
}

/** Inclusive working day indexes. */
interface Span {
  first: number;
  last: number;
}

export interface BarFrame {
  left: number;
  width: number;
  /** The period continues beyond that edge of the timeline. */
  isStartClipped: boolean;
  isEndClipped: boolean;
}

export function getWindowPeriod({ from, weekCount }: ScheduleWindow): Period {
  return { start: from, end: addDaysToDate(from, weekCount * 7 - 3) };
}

export function createTimeline(
  window: ScheduleWindow,
  widths: { chart: number; name: number; minDay: number },
): Timeline {
  const dates = listWorkingDates(getWindowPeriod(window));
  return {
    dates,
    firstIndex: getWorkingDayIndex(window.from),
    dayWidth: Math.max(widths.minDay, (widths.chart - widths.name) / dates.length),
    nameWidth: widths.name,
  };
}

/** A period within one weekend takes the column of the Friday before. */
function getSpan({ start, end }: Period): Span {
  const last = getLastWorkingDayIndex(end);
  return { first: Math.min(getWorkingDayIndex(start), last), last };
}

export function getBarFrame(period: Period, { dates, firstIndex, dayWidth }: Timeline): BarFrame {
  const { first, last } = getSpan(period);
  const startColumn = Math.max(0, first - firstIndex);
  const endColumn = Math.min(dates.length, last - firstIndex + 1);
  return {
    left: startColumn * dayWidth,
    width: Math.max(0, endColumn - startColumn) * dayWidth,
    isStartClipped: first < firstIndex,
    isEndClipped: last >= firstIndex + dates.length,
  };
}

/** Puts each period, in the given order, in the first lane where it overlaps no other. */
export function assignLanes(periods: Period[]): number[] {
  const lanes: Span[][] = [];
  return periods.map(getSpan).map(span => {
    const freeIndex = lanes.findIndex(lane =>
      lane.every(other => other.last < span.first || other.first > span.last),
    );
    const laneIndex = freeIndex === -1 ? lanes.length : freeIndex;
    lanes[laneIndex] = [...(lanes[laneIndex] ?? []), span];
    return laneIndex;
  });
}

/** `grabX` is measured from the bar's left edge. A clipped edge has no handle. */
export function getDragMode(frame: BarFrame, grabX: number): DragMode {
  const handleWidth = Math.min(MAX_HANDLE_WIDTH, frame.width / 3);
  if (grabX < handleWidth && !frame.isStartClipped) {
    return 'resizeStart';
  }
  return grabX > frame.width - handleWidth && !frame.isEndClipped ? 'resizeEnd' : 'move';
}

/** Points to scroll while a drag that began at `startX` is held at `pointerX`; 0 away from the edges. */
export function getEdgeScrollStep(
  { left, right }: Viewport,
  startX: number,
  pointerX: number,
): number {
  if (pointerX > startX && pointerX > right - EDGE_WIDTH) {
    return EDGE_SCROLL_STEP;
  }
  return pointerX < startX && pointerX < left + EDGE_WIDTH ? -EDGE_SCROLL_STEP : 0;
}

/** The period after a drag by `dayOffset` working days. A resize leaves at least one day. */
export function shiftPeriod(period: Period, mode: DragMode, dayOffset: number): Period {
  const { start, end } = period;
  const { first, last } = getSpan(period);
  if (dayOffset === 0) {
    return { start, end };
  }
  if (mode === 'resizeStart') {
    return { start: getWorkingDate(Math.min(first + dayOffset, last)), end };
  }
  if (mode === 'resizeEnd') {
    const newEnd = getWorkingDate(Math.max(last + dayOffset, first));
    return { start, end: newEnd < start ? start : newEnd };
  }
  return { start: getWorkingDate(first + dayOffset), end: getWorkingDate(last + dayOffset) };
}
