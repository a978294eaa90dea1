import { expect, test } from 'vitest';
import { createAccount, createContact } from '../../factories/accounts.ts';
import { createBoard, createBoardLink, createLinkedBoard } from '../../factories/boards.ts';
import { anonymous, getBody, getErrorFields } from '../../support/clients.ts';
import { dependencies, runJobs, smtp } from '../../support/testServer.ts';

test('a contact of another account gets no link', async () => {
  const { manager, project } = await createBoard();
  const contact = await createContact(manager);

  const response = await manager.post('/board-links', {
    projectId: project.id,
    contactId: contact.id,
  });

  expect(getErrorFields(response)).toEqual(['contactId']);
});

test('a second link for the same contact is the first one', async () => {
  const { manager, project, link } = await createLinkedBoard();

  const response = await manager.post('/board-links', {
    projectId: project.id,
    contactId: link.contactId,
  });

  expect(response.body.id).toBe(link.id);
});

test('the mailed URL opens the board', async () => {
  const { manager, link } = await createLinkedBoard();

  await manager.post(`/board-links/${link.id}/mail`);
  await runJobs();

  const [mail] = smtp.getMailsTo(link.contactEmail);
  const response = await anonymous.get(mail.text.match(/\/boards\/[\w-]+/)[0]);
  expect(response.text).toContain('Wireframes');
});

test('a mail that met an SMTP outage is delivered on retry', async () => {
  const { manager, project, link } = await createLinkedBoard();
  await getBody(manager.post(`/board-links/${link.id}/mail`));
  smtp.isAvailable = false;
  await runJobs();
  smtp.isAvailable = true;

  await runJobs();

  const response = await manager.get(`/projects/${project.id}/board-links`);
  expect(response.body.items).toMatchObject([{ mailStatus: 'delivered' }]);
});

test('a link revoked before delivery is not mailed', async () => {
  const { manager, link } = await createLinkedBoard();
  await getBody(manager.post(`/board-links/${link.id}/mail`));

  await manager.delete(`/board-links/${link.id}`);
  await runJobs();

  expect(smtp.getMailsTo(link.contactEmail)).toEqual([]);
});

test('a contact without an email cannot be mailed', async () => {
  const { manager, project } = await createBoard();
  const link = await createBoardLink(manager, project, { email: null });

  const response = await manager.post(`/board-links/${link.id}/mail`);

  expect(response.body.code).toBe('details_incomplete');
});

test('the database does not hold the token', async () => {
  const { boardPath } = await createLinkedBoard();

  const { rows } = await dependencies.pool.query('SELECT * FROM board_link_tokens');

  expect(JSON.stringify(rows)).not.toContain(boardPath.split('/').at(-1));
});

test.each([
  ['the link is revoked', ({ manager, link }) => manager.delete(`/board-links/${link.id}`)],
  ['the contact is deleted', ({ manager, link }) => manager.delete(`/contacts/${link.contactId}`)],
  [
    'the project is archived',
    ({ manager, project }) => manager.patch(`/projects/${project.id}`, { status: 'archived' }),
  ],
  [
    'the project moves to another account',
    async ({ manager, project }) =>
      manager.patch(`/projects/${project.id}`, { accountId: (await createAccount(manager)).id }),
  ],
])('the page answers 404 after %s', async (_condition, endAccess) => {
  const board = await createLinkedBoard();

  await getBody(endAccess(board));

  const response = await anonymous.get(board.boardPath);
  expect(response.status).toBe(404);
  expect(response.text).toContain('This link does not work');
});
