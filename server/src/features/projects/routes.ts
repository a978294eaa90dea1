import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { listBoardColumns } from './boardColumnQueries.ts';
import {
  deleteProject,
  getProject,
  getProjectRecord,
  getProjectUsage,
  listProjects,
} from './queries.ts';
import {
  boardColumnSchema,
  newProjectSchema,
  projectChangesSchema,
  projectListQuerySchema,
  projectMoveSchema,
  projectSchema,
  projectUsageSchema,
} from './schemas.ts';
import { changeProject, createProject, moveProject } from './service.ts';

export const projectRoutes = [
  defineRoute({
    operationId: 'listProjects',
    summary: 'List projects by name, or in card order when stageId is given',
    method: 'get',
    path: '/projects',
    permission: 'workspace:use',
    query: projectListQuerySchema,
    response: createPageSchema(projectSchema),
    handler: ({ transaction, query }) => listProjects(transaction, query),
  }),
  defineRoute({
    operationId: 'getProject',
    summary: 'Get a project',
    method: 'get',
    path: '/projects/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    response: projectSchema,
    handler: ({ transaction, params }) => getProject(transaction, params.id),
  }),
  defineRoute({
    operationId: 'getProjectUsage',
    summary: 'What deleting a project would remove',
    method: 'get',
    path: '/projects/{id}/usage',
    permission: 'projects:edit',
    params: idParamsSchema,
    response: projectUsageSchema,
    handler: ({ transaction, params }) => getProjectUsage(transaction, params.id),
  }),
  defineRoute({
    operationId: 'listBoardColumns',
    summary: "List the columns of a project's board",
    method: 'get',
    path: '/projects/{id}/board-columns',
    permission: 'workspace:use',
    params: idParamsSchema,
    response: createPageSchema(boardColumnSchema),
    async handler({ transaction, params }) {
      await getProjectRecord(transaction, params.id);
      return { items: await listBoardColumns(transaction, params.id), nextCursor: null };
    },
  }),
  defineRoute({
    operationId: 'createProject',
    summary: 'Create a project with the default board columns',
    method: 'post',
    path: '/projects',
    permission: 'projects:edit',
    body: newProjectSchema,
    response: projectSchema,
    status: 201,
    handler: ({ transaction, body }) => createProject(transaction, body),
  }),
  defineRoute({
    operationId: 'updateProject',
    summary: 'Change a project, mark it done or archive it',
    method: 'patch',
    path: '/projects/{id}',
    permission: 'projects:edit',
    params: idParamsSchema,
    body: projectChangesSchema,
    response: projectSchema,
    handler: ({ transaction, params, body }) => changeProject(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'moveProject',
    summary: 'Move a project between or within stages',
    method: 'post',
    path: '/projects/{id}/move',
    permission: 'projects:edit',
    params: idParamsSchema,
    body: projectMoveSchema,
    response: projectSchema,
    handler: ({ transaction, params, body }) => moveProject(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteProject',
    summary: 'Delete a project that has no time entries, splits or invoices',
    method: 'delete',
    path: '/projects/{id}',
    permission: 'projects:edit',
    params: idParamsSchema,
    handler: ({ transaction, params }) => deleteProject(transaction, params.id),
  }),
];
