import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createInvitation, receiveCode } from '../factories/auth.ts';
import {
  anonymous,
  createWorkspace,
  generateEmail,
  getBody,
  getErrorFields,
} from '../support/clients.ts';
import { dependencies, runJobs, serverUrl, setClock, smtp } from '../support/testServer.ts';

function acceptInvitation(code) {
  return anonymous.post('/auth/invitations/accept', { code, name: 'Noor', password: randomUUID() });
}

test('accepting an invitation starts a session with the invited role', async () => {
  const manager = await createWorkspace();
  const { code, email } = await createInvitation(manager, { role: 'finance' });

  const response = await acceptInvitation(code);

  expect(response.body.member).toMatchObject({
    email,
    role: 'finance',
    workspaceId: manager.workspace.id,
  });
});

test('a code typed in lower case with spaces is accepted', async () => {
  const { code } = await createInvitation(await createWorkspace());

  const response = await acceptInvitation(code.toLowerCase().replaceAll('-', ' '));

  expect(response.status).toBe(201);
});

test('a code sent twice at once is accepted once', async () => {
  const { code } = await createInvitation(await createWorkspace());

  const responses = await Promise.all([acceptInvitation(code), acceptInvitation(code)]);

  expect(responses.map(response => response.status).sort()).toEqual([201, 400]);
});

test('a code is refused after 7 days', async () => {
  const { code } = await createInvitation(await createWorkspace());
  setClock('2027-01-18T10:00:00Z');

  const response = await acceptInvitation(code);

  expect(response.body.code).toBe('invalid_code');
});

test('a revoked invitation is refused', async () => {
  const manager = await createWorkspace();
  const { id, code } = await createInvitation(manager);

  await manager.delete(`/invitations/${id}`);

  expect((await acceptInvitation(code)).body.code).toBe('invalid_code');
});

test('resending replaces the code', async () => {
  const manager = await createWorkspace();
  const { id, code, email } = await createInvitation(manager);

  await manager.post(`/invitations/${id}/resend`);

  expect((await acceptInvitation(code)).status).toBe(400);
  expect((await acceptInvitation(await receiveCode(email))).status).toBe(201);
});

test('the list holds only pending invitations', async () => {
  const manager = await createWorkspace();
  const pending = await createInvitation(manager);
  await getBody(acceptInvitation((await createInvitation(manager)).code));

  const response = await manager.get('/invitations');

  expect(response.body.items.map(invitation => invitation.id)).toEqual([pending.id]);
});

test('the database does not hold the code', async () => {
  const { id, code } = await createInvitation(await createWorkspace());

  const { rows } = await dependencies.pool.query('SELECT * FROM invitations WHERE id = $1', [id]);

  expect(JSON.stringify(rows).replaceAll('-', '')).not.toContain(code.replaceAll('-', ''));
});

test('an invitation is mailed once the mail server is back', async () => {
  const manager = await createWorkspace();
  const email = generateEmail();
  smtp.isAvailable = false;
  await getBody(manager.post('/invitations', { email, role: 'member' }));
  await runJobs();

  smtp.isAvailable = true;

  expect((await acceptInvitation(await receiveCode(email))).status).toBe(201);
});

test("inviting a member's address in another case is refused by field name", async () => {
  const manager = await createWorkspace();

  const response = await manager.post('/invitations', {
    email: manager.member.email.toUpperCase(),
    role: 'member',
  });

  expect(getErrorFields(response)).toEqual(['email']);
});

test('only the recipient is told that the address belongs to another workspace', async () => {
  const otherManager = await createWorkspace();
  const { code } = await createInvitation(await createWorkspace(), {
    email: otherManager.member.email,
  });

  const response = await acceptInvitation(code);

  expect(response.body.code).toBe('email_taken');
});

test('looking up a code names the workspace, the address and the role', async () => {
  const { code, email } = await createInvitation(await createWorkspace());

  const response = await anonymous.post('/auth/invitations/lookup', { code });

  expect(response.body).toEqual({ workspaceName: 'Test Studio', email, role: 'member' });
});

test('the mailed link opens a page that links to the app', async () => {
  const { code, email } = await createInvitation(await createWorkspace());
  const [link] = smtp.getMailsTo(email)[0].text.match(/\/invitations\/\S+/);

  const response = await anonymous.get(link);

  expect(response.text).toContain(
    `millrace://invitations?server=${encodeURIComponent(serverUrl)}&amp;code=${code}`,
  );
});

test('the page escapes the workspace name', async () => {
  const { code } = await createInvitation(await createWorkspace({ workspaceName: '<b>R&D</b>' }));

  const response = await anonymous.get(`/invitations/${code}`);

  expect(response.text).not.toContain('<b>');
});

test('the page of an unknown code answers 404', async () => {
  const response = await anonymous.get('/invitations/0000-0000-0000');

  expect(response.status).toBe(404);
});

test.each([
  ['post', '/resend'],
  ['delete', ''],
])("%s /invitations/{id}%s answers 404 for another workspace's id", async (method, suffix) => {
  const { id } = await createInvitation(await createWorkspace());
  const otherManager = await createWorkspace();

  const response = await otherManager[method](`/invitations/${id}${suffix}`);

  expect(response.status).toBe(404);
});
