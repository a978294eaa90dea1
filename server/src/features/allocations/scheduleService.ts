import type { Page } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { calculateDayLoad } from '../../domain/capacity.ts';
import { addDaysToDate, type DateRange } from '../../domain/periods.ts';
import { listWorkingDates } from '../../domain/workingDays.ts';
import { listMembers } from '../members/queries.ts';
import { attachTimeOff } from '../timeOff/queries.ts';
import {
  listActiveMembers,
  listActiveProjects,
  listBookings,
  type BookingOwnerField,
  type ScheduledMember,
} from './scheduleQueries.ts';
import type {
  Booking,
  MemberSchedule,
  ProjectSchedule,
  ScheduleQuery,
  ScheduleSummary,
  ScheduleWindow,
} from './schemas.ts';

function getWindowRange({ from, weekCount }: ScheduleWindow): DateRange {
  return { from, to: addDaysToDate(from, weekCount * 7 - 1) };
}

async function attachBookings<Owner extends { id: string }>(
  transaction: Transaction,
  ownerField: BookingOwnerField,
  owners: Owner[],
  range: DateRange,
): Promise<(Owner & { bookings: Booking[] })[]> {
  const ownerIds = owners.map(owner => owner.id);
  const bookingsByOwnerId = new Map<string | null, Booking[]>(ownerIds.map(id => [id, []]));
  for (const booking of await listBookings(transaction, ownerField, ownerIds, range)) {
    bookingsByOwnerId.get(booking[ownerField])?.push(booking);
  }
  return owners.map(owner => ({ ...owner, bookings: bookingsByOwnerId.get(owner.id) ?? [] }));
}

async function buildMemberSchedules(
  transaction: Transaction,
  members: ScheduledMember[],
  range: DateRange,
): Promise<MemberSchedule[]> {
  const bookedMembers = await attachBookings(transaction, 'memberId', members, range);
  return attachTimeOff(transaction, bookedMembers, range);
}

/** Pages by name; within a page, members without bookings come last. */
export async function listMemberSchedules(
  transaction: Transaction,
  query: ScheduleQuery,
): Promise<Page<MemberSchedule>> {
  const page = await listMembers(transaction, { ...query, active: true });
  const schedules = await buildMemberSchedules(transaction, page.items, getWindowRange(query));
  const items = [
    ...schedules.filter(({ bookings }) => bookings.length > 0),
    ...schedules.filter(({ bookings }) => bookings.length === 0),
  ];
  return { ...page, items };
}

export async function listProjectSchedules(
  transaction: Transaction,
  query: ScheduleQuery,
): Promise<Page<ProjectSchedule>> {
  const page = await listActiveProjects(transaction, query);
  const items = await attachBookings(transaction, 'projectId', page.items, getWindowRange(query));
  return { ...page, items };
}

export async function getScheduleSummary(
  transaction: Transaction,
  window: ScheduleWindow,
): Promise<ScheduleSummary> {
  const range = getWindowRange(window);
  const dates = listWorkingDates({ start: range.from, end: range.to });
  const members = await listActiveMembers(transaction);
  const schedules = await buildMemberSchedules(transaction, members, range);
  const overAllocatedMembers = schedules.filter(schedule =>
    dates.some(date => calculateDayLoad(schedule, schedule.bookings, date).isOverAllocated),
  );
  return { overAllocatedMemberCount: overAllocatedMembers.length };
}
