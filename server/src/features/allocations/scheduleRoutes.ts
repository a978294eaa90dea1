import { createPageSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import {
  getScheduleSummary,
  listMemberSchedules,
  listProjectSchedules,
} from './scheduleService.ts';
import {
  memberScheduleSchema,
  projectScheduleSchema,
  scheduleQuerySchema,
  scheduleSummarySchema,
  scheduleWindowSchema,
} from './schemas.ts';

export const scheduleRoutes = [
  defineRoute({
    operationId: 'listMemberSchedules',
    summary: 'List active members with their bookings and time off in a window of weeks',
    method: 'get',
    path: '/schedule/members',
    permission: 'workspace:use',
    query: scheduleQuerySchema,
    response: createPageSchema(memberScheduleSchema),
    handler: ({ transaction, query }) => listMemberSchedules(transaction, query),
  }),
  defineRoute({
    operationId: 'listProjectSchedules',
    summary: 'List active projects with their bookings in a window of weeks',
    method: 'get',
    path: '/schedule/projects',
    permission: 'workspace:use',
    query: scheduleQuerySchema,
    response: createPageSchema(projectScheduleSchema),
    handler: ({ transaction, query }) => listProjectSchedules(transaction, query),
  }),
  defineRoute({
    operationId: 'getScheduleSummary',
    summary: 'Count the members who are over-allocated in a window of weeks',
    method: 'get',
    path: '/schedule/summary',
    permission: 'workspace:use',
    query: scheduleWindowSchema,
    response: scheduleSummarySchema,
    handler: ({ transaction, query }) => getScheduleSummary(transaction, query),
  }),
];
