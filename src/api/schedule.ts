import type { Schemas } from '../types/api';
import {
  definePagedQuery,
  defineQuery,
  type PagedQueryDefinition,
  type QueryDefinition,
} from './queries';
import { createRequest, type ApiRequest, type RequestBody } from './request';

export type Allocation = Schemas['Allocation'];
export type Booking = Schemas['Booking'];
export type MemberSchedule = Schemas['MemberSchedule'];
export type ProjectSchedule = Schemas['ProjectSchedule'];

export interface ScheduleWindow {
  /** A Monday. */
  from: string;
  weekCount: number;
}

const PAGE_SIZE = 25;
const BOOKING_TABLES = ['allocations', 'tasks'] as const;
const MEMBER_TABLES = ['members', 'projects', 'timeOff', ...BOOKING_TABLES] as const;

export function getMemberScheduleQuery(
  window: ScheduleWindow,
): PagedQueryDefinition<MemberSchedule> {
  const query = { ...window, limit: PAGE_SIZE };
  return definePagedQuery(createRequest('get', '/schedule/members', { query }), MEMBER_TABLES, {
    prefetchPageCount: 1,
  });
}

export function getProjectScheduleQuery(
  window: ScheduleWindow,
): PagedQueryDefinition<ProjectSchedule> {
  const query = { ...window, limit: PAGE_SIZE };
  return definePagedQuery(createRequest('get', '/schedule/projects', { query }), [
    'projects',
    'accounts',
    'members',
    ...BOOKING_TABLES,
  ]);
}

export function getScheduleSummaryQuery(
  window: ScheduleWindow,
): QueryDefinition<Schemas['ScheduleSummary']> {
  return defineQuery(createRequest('get', '/schedule/summary', { query: window }), MEMBER_TABLES);
}

export function createAllocation(body: RequestBody<'post', '/allocations'>): ApiRequest {
  return createRequest('post', '/allocations', { body });
}

export function updateAllocation(
  id: string,
  body: RequestBody<'patch', '/allocations/{id}'>,
): ApiRequest {
  return createRequest('patch', '/allocations/{id}', { path: { id }, body });
}

export function deleteAllocation(id: string): ApiRequest {
  return createRequest('delete', '/allocations/{id}', { path: { id } });
}

/** Stores the booking's dates on its allocation or task. */
export function updateBookingDates({ id, kind, start, end }: Booking): ApiRequest {
  return kind === 'task'
    ? createRequest('patch', '/tasks/{id}', { path: { id }, body: { start, end } })
    : updateAllocation(id, { start, end });
}
