import { calculateMinutes, formatMinutes } from '../../server/src/domain/duration.ts';
import { MAX_PAGE_SIZE } from '../../server/src/domain/limits';
import type { Schemas } from '../types/api';
import {
  createDeleteEffect,
  createInsertEffect,
  createUpdateEffect,
  type Change,
  type RowEffect,
} from './changes';
import {
  definePagedQuery,
  defineQuery,
  type PagedQueryDefinition,
  type QueryDefinition,
} from './queries';
import { createRequest, type ListFilter, type RequestBody } from './request';

export type TimeEntry = Schemas['TimeEntry'];
export type TimeSummary = Schemas['TimeSummary'];
export type TimeEntryChanges = RequestBody<'patch', '/time-entries/{id}'>;
export type TimeEntryFilter = Omit<ListFilter<'/time-entries'>, 'limit' | 'running' | 'search'>;
export type TimesheetFilter = Pick<TimeEntryFilter, 'memberId' | 'projectId' | 'billable'>;
export type TimeGrouping = NonNullable<ListFilter<'/time-entries/summary'>['groupBy']>;

const TIME_ENTRY_TABLES = ['timeEntries', 'projects', 'tasks', 'members', 'accounts'] as const;

export function compareByLatestStart(first: TimeEntry, second: TimeEntry): number {
  return Date.parse(second.start) - Date.parse(first.start);
}

function matchesFilter(entry: TimeEntry, filter: TimeEntryFilter): boolean {
  const { from, to, billable, uninvoiced } = filter;
  const idFields = ['memberId', 'projectId', 'accountId', 'taskId', 'invoiceId'] as const;
  const isUninvoiced = entry.invoiceId === null && !entry.isInvoicedExternally;
  return (
    entry.end !== null &&
    idFields.every(field => !filter[field] || filter[field] === entry[field]) &&
    (!from || entry.workDate >= from) &&
    (!to || entry.workDate <= to) &&
    (!billable || billable === String(entry.billable)) &&
    (!uninvoiced || uninvoiced === String(isUninvoiced))
  );
}

/** Finished entries, newest first. */
export function getTimeEntryListQuery(filter: TimeEntryFilter): PagedQueryDefinition<TimeEntry> {
  const query = { limit: MAX_PAGE_SIZE, running: 'false', ...filter };
  return definePagedQuery(createRequest('get', '/time-entries', { query }), TIME_ENTRY_TABLES, {
    matchesRow: entry => matchesFilter(entry, filter),
    compareRows: compareByLatestStart,
    prefetchPageCount: 1,
  });
}

export function getTimeSummaryQuery(
  filter: TimeEntryFilter,
  groupBy: TimeGrouping,
): QueryDefinition<TimeSummary> {
  const query = { ...filter, groupBy };
  return defineQuery(createRequest('get', '/time-entries/summary', { query }), TIME_ENTRY_TABLES);
}

export function getTimesheetQuery(
  week: string,
  filter: TimesheetFilter,
): PagedQueryDefinition<Schemas['Timesheet']> {
  const query = { ...filter, week };
  return definePagedQuery(createRequest('get', '/timesheets', { query }), [
    'members',
    'timeEntries',
    'timeOff',
  ]);
}

export function getTimerQuery(): QueryDefinition<Schemas['Timer']> {
  return defineQuery(createRequest('get', '/timer', {}), TIME_ENTRY_TABLES);
}

function createStopEffect(entry: TimeEntry, end: string): RowEffect {
  const minutes = calculateMinutes(entry.start, end);
  return createUpdateEffect('timeEntries', entry, { end, minutes });
}

interface TimerStartOptions {
  /** The entry that this start stops. */
  runningEntry: TimeEntry | undefined;
  /** Undefined leaves it to the project's billing type. */
  billable: boolean | undefined;
  confirmLongEntry: boolean;
}

export function startTimer(
  entry: TimeEntry,
  { runningEntry, billable, confirmLongEntry }: TimerStartOptions,
): Change {
  const { id, projectId, taskId, start, note } = entry;
  const body = { id, projectId, taskId, start, note, billable, confirmLongEntry };
  return {
    label: `Timer started on ${entry.projectName}`,
    request: createRequest('post', '/timer/start', { body }),
    effects: [
      createInsertEffect('timeEntries', entry),
      ...(runningEntry ? [createStopEffect(runningEntry, start)] : []),
    ],
  };
}

export function stopTimer(entry: TimeEntry, end: string, confirmLongEntry: boolean): Change {
  return {
    label: `Timer stopped on ${entry.projectName}`,
    request: createRequest('post', '/timer/stop', {
      body: { id: entry.id, end, confirmLongEntry },
    }),
    effects: [createStopEffect(entry, end)],
  };
}

export function createTimeEntry(
  entry: TimeEntry & { end: string },
  confirmLongEntry: boolean,
): Change {
  const { id, memberId, projectId, taskId, start, end, billable, note } = entry;
  const body = { id, memberId, projectId, taskId, start, end, billable, note, confirmLongEntry };
  return {
    label: `${formatMinutes(entry.minutes)} on ${entry.projectName}`,
    request: createRequest('post', '/time-entries', { body }),
    effects: [createInsertEffect('timeEntries', entry)],
  };
}

/** `fields` is how the row reads after `changes`, with display names and derived values. */
export function updateTimeEntry(
  entry: TimeEntry,
  changes: TimeEntryChanges,
  fields: Partial<TimeEntry>,
): Change {
  return {
    label: `Edit of time on ${entry.projectName}`,
    request: createRequest('patch', '/time-entries/{id}', {
      path: { id: entry.id },
      body: changes,
    }),
    effects: [createUpdateEffect('timeEntries', entry, fields)],
  };
}

export function deleteTimeEntry(entry: TimeEntry): Change {
  return {
    label: `Deletion of time on ${entry.projectName}`,
    request: createRequest('delete', '/time-entries/{id}', { path: { id: entry.id } }),
    effects: [createDeleteEffect('timeEntries', entry)],
  };
}
