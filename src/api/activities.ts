import { parseISO } from 'date-fns/parseISO';
import { getActivityTitle } from '../../server/src/domain/activities.ts';
import { MAX_PAGE_SIZE } from '../../server/src/domain/limits';
import { addDaysToDate, type DateRange } from '../../server/src/domain/periods.ts';
import type { Schemas } from '../types/api';
import { createDeleteEffect, createInsertEffect, createUpdateEffect, type Change } from './changes';
import {
  definePagedQuery,
  defineRecordQuery,
  type PagedQueryDefinition,
  type RecordQueryDefinition,
} from './queries';
import { createRequest, type ListFilter, type RequestBody } from './request';

export type Activity = Schemas['Activity'];
export type ActivityChanges = RequestBody<'patch', '/activities/{id}'>;
export type ActivityFilter = ListFilter<'/activities'>;

const ACTIVITY_TABLES = ['activities', 'deals', 'accounts', 'members'] as const;

/** The instant at which `date` begins on this device. */
function getDayStart(date: string): string {
  return parseISO(date).toISOString();
}

function compareByDueTime(first: Activity, second: Activity): number {
  return Date.parse(first.dueAt) - Date.parse(second.dueAt);
}

function compareOpenFirst(first: Activity, second: Activity): number {
  const direction = first.done ? -1 : 1;
  return Number(first.done) - Number(second.done) || direction * compareByDueTime(first, second);
}

function matchesFilter(activity: Activity, filter: ActivityFilter): boolean {
  const { ownerId, dealId, accountId, type, done, dueFrom, dueBefore } = filter;
  const dueTime = Date.parse(activity.dueAt);
  return (
    (!ownerId || activity.ownerId === ownerId) &&
    (!dealId || activity.dealId === dealId) &&
    (!accountId || activity.accountId === accountId) &&
    (!type || activity.type === type) &&
    (!done || String(activity.done) === done) &&
    (!dueFrom || dueTime >= Date.parse(dueFrom)) &&
    (!dueBefore || dueTime < Date.parse(dueBefore))
  );
}

export function getActivityListQuery(filter: ActivityFilter): PagedQueryDefinition<Activity> {
  const query = { limit: MAX_PAGE_SIZE, ...filter };
  return definePagedQuery(createRequest('get', '/activities', { query }), ACTIVITY_TABLES, {
    matchesRow: activity => matchesFilter(activity, filter),
    compareRows: filter.sort === 'openFirst' ? compareOpenFirst : compareByDueTime,
  });
}

/** Every open activity, overdue ones first. Without `ownerId`, everyone's. */
export function getOpenActivityQuery(ownerId: string | undefined): PagedQueryDefinition<Activity> {
  return getActivityListQuery({ ownerId, done: 'false' });
}

/** The open activities that are overdue or due on `today`. */
export function getDueActivityQuery(
  ownerId: string,
  today: string,
): PagedQueryDefinition<Activity> {
  const dueBefore = getDayStart(addDaysToDate(today, 1));
  return getActivityListQuery({ ownerId, done: 'false', dueBefore });
}

/** The open and done activities of the device's days `from` to `to`. */
export function getAgendaQuery(
  ownerId: string | undefined,
  { from, to }: DateRange,
): PagedQueryDefinition<Activity> {
  const dueBefore = getDayStart(addDaysToDate(to, 1));
  return getActivityListQuery({ ownerId, dueFrom: getDayStart(from), dueBefore });
}

export function getActivityQuery(id: string): RecordQueryDefinition<Activity> {
  const request = createRequest('get', '/activities/{id}', { path: { id } });
  return defineRecordQuery(request, ACTIVITY_TABLES);
}

export function createActivity(activity: Activity): Change {
  const { id, type, title, note, dueAt, done, ownerId, dealId, accountId } = activity;
  const body = { id, type, title, note, dueAt, done, ownerId, dealId, accountId };
  return {
    label: `New activity ${getActivityTitle(activity)}`,
    request: createRequest('post', '/activities', { body }),
    effects: [createInsertEffect('activities', activity)],
  };
}

/** `displayFields` are the names that go with changed ids, shown until the server confirms. */
export function updateActivity(
  activity: Activity,
  changes: ActivityChanges,
  displayFields: Partial<Pick<Activity, 'ownerName' | 'dealTitle' | 'accountName'>> = {},
): Change {
  const path = { id: activity.id };
  return {
    label: `Edit of activity ${getActivityTitle(activity)}`,
    request: createRequest('patch', '/activities/{id}', { path, body: changes }),
    effects: [createUpdateEffect('activities', activity, { ...changes, ...displayFields })],
  };
}

export function deleteActivity(activity: Activity): Change {
  return {
    label: `Deletion of activity ${getActivityTitle(activity)}`,
    request: createRequest('delete', '/activities/{id}', { path: { id: activity.id } }),
    effects: [createDeleteEffect('activities', activity)],
  };
}
