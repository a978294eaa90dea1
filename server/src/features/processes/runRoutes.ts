import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { getProcessRun, listProcessRuns } from './runQueries.ts';
import {
  cancelProcessRun,
  finishProcessStep,
  removeProcessRun,
  startProcessRun,
  undoProcessStep,
} from './runService.ts';
import {
  newProcessRunSchema,
  processRunListQuerySchema,
  processRunSchema,
  stepSelectionSchema,
} from './schemas.ts';

export const processRunRoutes = [
  defineRoute({
    operationId: 'listProcessRuns',
    summary: 'List process runs, newest first',
    method: 'get',
    path: '/process-runs',
    permission: 'workspace:use',
    query: processRunListQuerySchema,
    response: createPageSchema(processRunSchema),
    handler: ({ transaction, query }) => listProcessRuns(transaction, query),
  }),
  defineRoute({
    operationId: 'getProcessRun',
    summary: 'Get a process run',
    method: 'get',
    path: '/process-runs/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    response: processRunSchema,
    handler: ({ transaction, params }) => getProcessRun(transaction, params.id),
  }),
  defineRoute({
    operationId: 'startProcessRun',
    summary: 'Start a run of a template on a project',
    method: 'post',
    path: '/process-runs',
    permission: 'workspace:use',
    body: newProcessRunSchema,
    response: processRunSchema,
    status: 201,
    handler: ({ transaction, body }) => startProcessRun(transaction, body),
  }),
  defineRoute({
    operationId: 'finishProcessStep',
    summary: "Finish a run's current step",
    method: 'post',
    path: '/process-runs/{id}/finish-step',
    permission: 'workspace:use',
    params: idParamsSchema,
    body: stepSelectionSchema,
    response: processRunSchema,
    handler: ({ transaction, params, body }) =>
      finishProcessStep(transaction, params.id, body.stepIndex),
  }),
  defineRoute({
    operationId: 'undoProcessStep',
    summary: "Reopen a run's last finished step",
    method: 'post',
    path: '/process-runs/{id}/undo-step',
    permission: 'workspace:use',
    params: idParamsSchema,
    body: stepSelectionSchema,
    response: processRunSchema,
    handler: ({ transaction, params, body }) =>
      undoProcessStep(transaction, params.id, body.stepIndex),
  }),
  defineRoute({
    operationId: 'cancelProcessRun',
    summary: 'Cancel a running process run',
    method: 'post',
    path: '/process-runs/{id}/cancel',
    permission: 'workspace:use',
    params: idParamsSchema,
    response: processRunSchema,
    handler: ({ transaction, params }) => cancelProcessRun(transaction, params.id),
  }),
  defineRoute({
    operationId: 'deleteProcessRun',
    summary: 'Delete a cancelled process run',
    method: 'delete',
    path: '/process-runs/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    handler: ({ transaction, params }) => removeProcessRun(transaction, params.id),
  }),
];
