import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  calculateDayLoad,
  calculateLoad,
  listCountedWork,
} from '../../../server/src/domain/capacity.ts';
import { countWorkingDays, WORKING_DAYS_PER_WEEK } from '../../../server/src/domain/workingDays.ts';
import type { Booking, MemberSchedule, ProjectSchedule } from '../../api/schedule';
import { getTimeOffTitle } from '../../components/time/timeOffText';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { formatNumber } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { Bar } from './Bar';
import { BookingBar } from './BookingBar';
import type { Chart } from './chart';
import { DayColumn } from './DayColumn';
import { assignLanes, getBarFrame, LANE_HEIGHT, LOAD_ROW_HEIGHT } from './geometry';
import { PinnedCell } from './PinnedCell';
import { RowName } from './RowName';
import { useBookingDrag } from './useBookingDrag';

const BOTTOM_PADDING = 4;

export type ScheduleRow = MemberSchedule | ProjectSchedule;

export interface RowOptions {
  /** When false, only the tasks that add to the load have a bar. */
  showsAllTasks: boolean;
  onOpenBooking(booking: Booking): unknown;
  onAllocate(row: ScheduleRow): void;
}

export function isMemberRow(row: ScheduleRow): row is MemberSchedule {
  return 'hoursPerDay' in row;
}

function describeRow(row: ScheduleRow, isCompact: boolean): string {
  return isMemberRow(row)
    ? joinParts([!isCompact && row.jobTitle, `${formatNumber(row.hoursPerDay)}\u00A0h`])
    : (row.accountName ?? 'Internal');
}

function describeBooking(booking: Booking, row: ScheduleRow): string {
  const counterpart = isMemberRow(row) ? booking.projectName : (booking.memberName ?? 'Unassigned');
  return booking.kind === 'task'
    ? joinParts([booking.taskTitle, counterpart])
    : joinParts([counterpart, `${formatNumber(booking.hours)} h`]);
}

export function ChartRow(props: RowOptions & { row: ScheduleRow; chart: Chart }): ReactElement {
  const { row, chart, showsAllTasks, onOpenBooking, onAllocate } = props;
  const { timeline, today } = chart;
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const drag = useBookingDrag(chart);
  const applyDraft = (booking: Booking): Booking =>
    drag.draft?.id === booking.id ? drag.draft : booking;

  const plannedWork = row.bookings.map(applyDraft);
  const days = timeline.dates.map(date =>
    isMemberRow(row)
      ? calculateDayLoad(row, plannedWork, date)
      : { date, loadHours: calculateLoad(plannedWork, date) },
  );
  const timeOff = isMemberRow(row) ? row.timeOff.filter(off => countWorkingDays(off) > 0) : [];
  const countedWork = new Set(timeline.dates.flatMap(date => listCountedWork(row.bookings, date)));
  const bookings = [
    ...row.bookings.filter(booking => booking.kind === 'allocation'),
    ...row.bookings.filter(
      booking => booking.kind === 'task' && (showsAllTasks || countedWork.has(booking)),
    ),
  ];
  // From the stored dates, so that no bar changes its lane during a drag.
  const lanes = assignLanes([...bookings, ...timeOff]);
  const getLaneTop = (index: number): number => LOAD_ROW_HEIGHT + (lanes[index] ?? 0) * LANE_HEIGHT;
  const minHeight = LOAD_ROW_HEIGHT + (Math.max(0, ...lanes) + 1) * LANE_HEIGHT + BOTTOM_PADDING;

  return (
    <View style={tw`flex-row border-b border-border`}>
      <PinnedCell chart={chart} background="surface">
        <RowName
          name={row.name}
          description={describeRow(row, isCompact)}
          hasAvatar={isMemberRow(row)}
          onAllocate={() => onAllocate(row)}
        />
      </PinnedCell>
      <View style={[tw`flex-row overflow-hidden`, { minHeight }]}>
        {days.map((day, index) => (
          <DayColumn
            key={day.date}
            day={day}
            width={timeline.dayWidth}
            isToday={day.date === today}
            endsWeek={(index + 1) % WORKING_DAYS_PER_WEEK === 0 && index + 1 < days.length}
          />
        ))}
        {timeOff.map((off, index) => {
          const frame = getBarFrame(off, timeline);
          const { left, width } = frame;
          const top = getLaneTop(bookings.length + index);
          return (
            <View key={off.id} style={[tw`absolute`, { top, left, width, height: LANE_HEIGHT }]}>
              <Bar
                label={getTimeOffTitle(off)}
                tone="neutral"
                frame={frame}
                scrollX={chart.scrollX}
                icon={TreePalm}
              />
            </View>
          );
        })}
        {bookings.map((booking, index) => (
          <BookingBar
            key={booking.id}
            booking={applyDraft(booking)}
            label={describeBooking(booking, row)}
            top={getLaneTop(index)}
            chart={chart}
            drag={drag}
            onPress={() => onOpenBooking(booking)}
          />
        ))}
      </View>
    </View>
  );
}
