import { runWriteTransaction } from '../../database/transaction.ts';
import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { defineManualRoute, defineRoute } from '../../http/route.ts';
import { getProjectRecord } from '../projects/queries.ts';
import { deleteBoardLink, listBoardLinks } from './linkQueries.ts';
import { createBoardLink, getBoardUrl, issueLinkToken } from './linkService.ts';
import { enqueueLinkMail } from './mailJob.ts';
import { boardLinkSchema, boardUrlSchema, newBoardLinkSchema } from './schemas.ts';

export const linkRoutes = [
  defineRoute({
    operationId: 'listBoardLinks',
    summary: "List the contacts' links to a project's board",
    method: 'get',
    path: '/projects/{id}/board-links',
    permission: 'workspace:use',
    params: idParamsSchema,
    response: createPageSchema(boardLinkSchema),
    async handler({ transaction, params }) {
      await getProjectRecord(transaction, params.id);
      return { items: await listBoardLinks(transaction, params.id), nextCursor: null };
    },
  }),
  defineRoute({
    operationId: 'createBoardLink',
    summary: "Give a contact of the project's account a link, or return the existing one",
    method: 'post',
    path: '/board-links',
    permission: 'workspace:use',
    body: newBoardLinkSchema,
    response: boardLinkSchema,
    status: 201,
    handler: ({ transaction, body }) => createBoardLink(transaction, body),
  }),
  defineRoute({
    operationId: 'mailBoardLink',
    summary: 'Mail a board link to its contact',
    method: 'post',
    path: '/board-links/{id}/mail',
    permission: 'workspace:use',
    params: idParamsSchema,
    response: boardLinkSchema,
    handler: ({ transaction, params }) => enqueueLinkMail(transaction, params.id),
  }),
  // Manual, because `defineRoute` would store the token in the idempotent response.
  defineManualRoute({
    operationId: 'createBoardUrl',
    summary: 'Create a URL of a board link, to pass on to its contact',
    method: 'post',
    path: '/board-links/{id}/url',
    permission: 'workspace:use',
    params: idParamsSchema,
    response: boardUrlSchema,
    status: 201,
    async handler({ dependencies, actor, params }) {
      const token = await runWriteTransaction(dependencies, actor, transaction =>
        issueLinkToken(transaction, params.id),
      );
      return { url: getBoardUrl(dependencies, token) };
    },
  }),
  defineRoute({
    operationId: 'deleteBoardLink',
    summary: 'Revoke a board link with all of its URLs',
    method: 'delete',
    path: '/board-links/{id}',
    permission: 'workspace:use',
    params: idParamsSchema,
    handler: ({ transaction, params }) => deleteBoardLink(transaction, params.id),
  }),
];
