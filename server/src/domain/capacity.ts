import {
  containsDate,
  countWorkingDays,
  isWorkingDay,
  listWorkingDates,
  type Period,
} from './workingDays.ts';

export const TIME_OFF_TYPES = ['vacation', 'sick', 'other'] as const;
export type TimeOffType = (typeof TIME_OFF_TYPES)[number];

export const BOOKING_KINDS = ['allocation', 'task'] as const;

export interface Availability {
  hoursPerDay: string;
  /** The member's own time off and the holidays (`memberId` null). Periods may overlap. */
  timeOff: (Period & { memberId?: string | null })[];
}

/** Planned work: an allocation, or an open task with a date. */
export interface PlannedWork extends Period {
  kind: (typeof BOOKING_KINDS)[number];
  projectId: string;
  memberId: string | null;
  /** Per working day for an allocation; in total for a task. */
  hours: string;
}

export interface DayLoad {
  date: string;
  loadHours: number;
  capacityHours: number;
  isOverAllocated: boolean;
}

function roundHours(hours: number): number {
  return Math.round(hours * 100) / 100;
}

/** Working days of `period` that `timeOff` covers; overlapping time off counts once. */
export function countDaysOff(timeOff: Period[], period: Period): number {
  return listWorkingDates(period).filter(date => timeOff.some(off => containsDate(off, date)))
    .length;
}

function calculateDayCapacity({ hoursPerDay, timeOff }: Availability, date: string): number {
  const isAvailable = isWorkingDay(date) && !timeOff.some(off => containsDate(off, date));
  return isAvailable ? Number(hoursPerDay) : 0;
}

/** Hours on the working days of `period`, less time off. */
export function calculateCapacity({ hoursPerDay, timeOff }: Availability, period: Period): number {
  const dayCount = countWorkingDays(period) - countDaysOff(timeOff, period);
  return roundHours(dayCount * Number(hoursPerDay));
}

function calculateDailyHours(work: PlannedWork): number {
  return Number(work.hours) / (work.kind === 'task' ? countWorkingDays(work) : 1);
}

/** The allocations on `date`, and each task whose assignee has no allocation on its project. */
export function listCountedWork<Work extends PlannedWork>(
  plannedWork: Work[],
  date: string,
): Work[] {
  const currentWork = isWorkingDay(date)
    ? plannedWork.filter(work => containsDate(work, date))
    : [];
  const allocations = currentWork.filter(work => work.kind === 'allocation');
  return currentWork.filter(
    ({ kind, projectId, memberId }) =>
      kind === 'allocation' ||
      !allocations.some(other => other.projectId === projectId && other.memberId === memberId),
  );
}

export function calculateLoad(plannedWork: PlannedWork[], date: string): number {
  return roundHours(
    listCountedWork(plannedWork, date).reduce((sum, work) => sum + calculateDailyHours(work), 0),
  );
}

/** A holiday has no load, like a weekend. Work during a member's own time off is a conflict. */
export function calculateDayLoad(
  availability: Availability,
  plannedWork: PlannedWork[],
  date: string,
): DayLoad {
  const isHoliday = availability.timeOff.some(
    off => off.memberId === null && containsDate(off, date),
  );
  const loadHours = isHoliday ? 0 : calculateLoad(plannedWork, date);
  const capacityHours = calculateDayCapacity(availability, date);
  return { date, loadHours, capacityHours, isOverAllocated: loadHours > capacityHours };
}
