import { defineRoute } from '../../http/route.ts';
import { timeEntrySchema, timerSchema, timerStartSchema, timerStopSchema } from './schemas.ts';
import { getTimer, startTimer, stopTimer } from './timerService.ts';

export const timerRoutes = [
  defineRoute({
    operationId: 'getTimer',
    summary: "Get the caller's running entry and last finished entry",
    method: 'get',
    path: '/timer',
    permission: 'workspace:use',
    response: timerSchema,
    handler: ({ transaction }) => getTimer(transaction),
  }),
  defineRoute({
    operationId: 'startTimer',
    summary: 'Start a timer and stop the running one',
    method: 'post',
    path: '/timer/start',
    permission: 'workspace:use',
    body: timerStartSchema,
    response: timeEntrySchema,
    handler: ({ transaction, body }) => startTimer(transaction, body),
  }),
  defineRoute({
    operationId: 'stopTimer',
    summary: 'Stop a timer; the earliest stop wins',
    method: 'post',
    path: '/timer/stop',
    permission: 'workspace:use',
    body: timerStopSchema,
    response: timeEntrySchema,
    handler: ({ transaction, body }) => stopTimer(transaction, body),
  }),
];
