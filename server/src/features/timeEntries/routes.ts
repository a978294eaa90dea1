import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { getTimeEntry, listTimeEntries } from './queries.ts';
import {
  newTimeEntrySchema,
  repriceRequestSchema,
  repriceResultSchema,
  timeEntryChangesSchema,
  timeEntryListQuerySchema,
  timeEntrySchema,
  timeSummaryQuerySchema,
  timeSummarySchema,
  timesheetQuerySchema,
  timesheetSchema,
} from './schemas.ts';
import { changeTimeEntry, createTimeEntry, removeTimeEntry, repriceTime } from './service.ts';
import { getTimeSummary } from './summaryQueries.ts';
import { listTimesheets } from './timesheetQueries.ts';

export const timeEntryRoutes = [
  defineRoute({
    operationId: 'listTimeEntries',
    summary: 'List time entries, newest first',
    method: 'get',
    path: '/time-entries',
    permission: 'workspace:use',
    query: timeEntryListQuerySchema,
    response: createPageSchema(timeEntrySchema),
    handler: ({ transaction, query }) => listTimeEntries(transaction, query),
  }),
  defineRoute({
    operationId: 'getTimeSummary',
    summary: 'Sum time entries by day, project, member or task',
    method: 'get',
    path: '/time-entries/summary',
    permission: 'workspace:use',
    query: timeSummaryQuerySchema,
    response: timeSummarySchema,
    handler: ({ transaction, query }) => getTimeSummary(transaction, query),
  }),
  defineRoute({
    operationId: 'repriceTimeEntries',
    summary: 'Apply the current rates to uninvoiced time from a date',
    method: 'post',
    path: '/time-entries/reprice',
    permission: 'projects:edit',
    body: repriceRequestSchema,
    response: repriceResultSchema,
    async handler({ transaction, body }) {
      return { updatedCount: await repriceTime(transaction, body) };
    },
  }),
  defineRoute({
    operationId: 'getTimeEntry',
    summary: 'Get a time entry',
    method: 'get',
    path: '/time-entries/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    response: timeEntrySchema,
    handler: ({ transaction, params }) => getTimeEntry(transaction, params.id),
  }),
  defineRoute({
    operationId: 'createTimeEntry',
    summary: 'Create a time entry',
    method: 'post',
    path: '/time-entries',
    permission: 'workspace:use',
    body: newTimeEntrySchema,
    response: timeEntrySchema,
    status: 201,
    handler: ({ transaction, body }) => createTimeEntry(transaction, body),
  }),
  defineRoute({
    operationId: 'updateTimeEntry',
    summary: 'Change a time entry that is not on an invoice',
    method: 'patch',
    path: '/time-entries/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    body: timeEntryChangesSchema,
    response: timeEntrySchema,
    handler: ({ transaction, params, body }) => changeTimeEntry(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteTimeEntry',
    summary: 'Delete a time entry that is not on an invoice',
    method: 'delete',
    path: '/time-entries/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    handler: ({ transaction, params }) => removeTimeEntry(transaction, params.id),
  }),
  defineRoute({
    operationId: 'listTimesheets',
    summary: "List members with a week's minutes per day and their time off",
    method: 'get',
    path: '/timesheets',
    permission: 'workspace:use',
    query: timesheetQuerySchema,
    response: createPageSchema(timesheetSchema),
    handler: ({ transaction, query }) => listTimesheets(transaction, query),
  }),
];
