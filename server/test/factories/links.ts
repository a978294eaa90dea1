import { getBody } from '../support/clients.ts';
import { createInvitation } from './auth.ts';
import { createBoardLink } from './boards.ts';
import { createSentInvoice } from './invoices.ts';
import { createProject, createTask } from './projects.ts';
import { createQuotePagePath, createSentQuote } from './quotes.ts';

async function createLinkPath(manager, actionPath) {
  const { url } = await getBody(manager.post(actionPath));
  return new URL(url).pathname;
}

/** A working path for each page that opens without a session, by its route's path. */
export async function createLinkPaths(manager) {
  const invitation = await createInvitation(manager);
  const invoice = await createSentInvoice(manager);
  const project = await createProject(manager);
  const task = await createTask(manager, { projectId: project.id, shared: true });
  const boardLink = await createBoardLink(manager, project);
  const boardPath = await createLinkPath(manager, `/board-links/${boardLink.id}/url`);
  return {
    '/invitations/{code}': `/invitations/${invitation.code}`,
    '/invoice-links/{token}': await createLinkPath(manager, `/invoices/${invoice.id}/link`),
    '/quote-links/{token}': await createQuotePagePath(manager, await createSentQuote(manager)),
    '/boards/{token}': boardPath,
    '/boards/{token}/new-card': `${boardPath}/new-card`,
    '/boards/{token}/cards/{taskId}': `${boardPath}/cards/${task.id}`,
  };
}
