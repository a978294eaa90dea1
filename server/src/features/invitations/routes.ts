import { z } from 'zod';
import { hashCode } from '../../codes.ts';
import { serveLinkPage } from '../../documents/linkPage.ts';
import { sendPage } from '../../documents/page.ts';
import { createPageSchema, idParamsSchema } from '../../http/fields.ts';
import { definePublicRoute, defineRoute } from '../../http/route.ts';
import { renderInvalidInvitationPage, renderInvitationPage } from './page.ts';
import { deleteInvitation, findInvitationByCode, listInvitations } from './queries.ts';
import { invitationListQuerySchema, invitationSchema, newInvitationSchema } from './schemas.ts';
import { inviteMember, resendInvitation } from './service.ts';

export const invitationRoutes = [
  defineRoute({
    operationId: 'listInvitations',
    summary: 'List pending invitations by address',
    method: 'get',
    path: '/invitations',
    permission: 'settings:edit',
    query: invitationListQuerySchema,
    response: createPageSchema(invitationSchema),
    handler: ({ transaction, query }) => listInvitations(transaction, query),
  }),
  defineRoute({
    operationId: 'createInvitation',
    summary: 'Mail an invitation, replacing a pending one of the same address',
    method: 'post',
    path: '/invitations',
    permission: 'settings:edit',
    body: newInvitationSchema,
    response: invitationSchema,
    status: 201,
    handler: ({ transaction, body }) => inviteMember(transaction, body),
  }),
  defineRoute({
    operationId: 'resendInvitation',
    summary: 'Mail an invitation again, with a new code',
    method: 'post',
    path: '/invitations/{id}/resend',
    permission: 'settings:edit',
    params: idParamsSchema,
    response: invitationSchema,
    handler: ({ transaction, params }) => resendInvitation(transaction, params.id),
  }),
  defineRoute({
    operationId: 'revokeInvitation',
    summary: 'Revoke an invitation',
    method: 'delete',
    path: '/invitations/{id}',
    permission: 'settings:edit',
    params: idParamsSchema,
    handler: ({ transaction, params }) => deleteInvitation(transaction, params.id),
  }),
  definePublicRoute({
    operationId: 'getInvitationPage',
    summary: 'The page that shows an invitation code and opens the app',
    method: 'get',
    path: '/invitations/{code}',
    params: z.object({ code: z.string() }),
    contentType: 'text/html',
    handler: ({ dependencies, params: { code }, request, response }) =>
      serveLinkPage({ dependencies, request, response }, async () => {
        const { configuration, clock, pool } = dependencies;
        const invitation = await findInvitationByCode(pool, hashCode(code), clock.now());
        if (invitation) {
          sendPage(response, renderInvitationPage(invitation, code, configuration.PUBLIC_URL));
        } else {
          sendPage(response.status(404), renderInvalidInvitationPage());
        }
      }),
  }),
];
