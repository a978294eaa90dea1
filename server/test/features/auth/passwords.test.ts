import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { PASSWORD_RESET_LIMIT } from '../../../src/features/auth/rateLimits.ts';
import { createSecondSession, requestResetCode, signIn } from '../../factories/auth.ts';
import {
  addMember,
  anonymous,
  createWorkspace,
  generateEmail,
  getBody,
  getErrorFields,
} from '../../support/clients.ts';
import { runJobs, setClock, smtp } from '../../support/testServer.ts';

const newPassword = randomUUID();

function resetPassword(code) {
  return anonymous.post('/auth/password-resets/confirm', { code, password: newPassword });
}

function changePassword(client, currentPassword = client.password) {
  return client.post('/auth/password', { currentPassword, newPassword });
}

test.each([
  ['reset', async client => resetPassword(await requestResetCode(client))],
  ['change', client => changePassword(client)],
])('after a %s only the new password signs in', async (_name, replacePassword) => {
  const manager = await createWorkspace();

  await replacePassword(manager);

  expect((await signIn(manager)).status).toBe(401);
  expect((await signIn(manager, { password: newPassword })).status).toBe(200);
});

test('a reset ends the existing sessions', async () => {
  const manager = await createWorkspace();

  await resetPassword(await requestResetCode(manager));

  expect((await manager.get('/auth/session')).status).toBe(401);
});

test('a reset code sent twice at once works once', async () => {
  const code = await requestResetCode(await createWorkspace());

  const responses = await Promise.all([resetPassword(code), resetPassword(code)]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 400]);
});

test('a reset code is refused after an hour', async () => {
  const code = await requestResetCode(await createWorkspace());
  setClock('2027-01-11T11:00:00Z');

  const response = await resetPassword(code);

  expect(response.body.code).toBe('invalid_code');
});

test('the reset code of a deactivated member is refused', async () => {
  const manager = await createWorkspace();
  const colleague = await addMember(manager, 'member');
  const code = await requestResetCode(colleague);
  await getBody(manager.patch(`/members/${colleague.member.id}`, { active: false }));

  const response = await resetPassword(code);

  expect(response.body.code).toBe('invalid_code');
});

test('a reset request for an unknown address succeeds and mails nothing', async () => {
  const email = generateEmail();

  const response = await anonymous.post('/auth/password-resets', { email });
  await runJobs();

  expect(response.status).toBe(204);
  expect(smtp.getMailsTo(email)).toEqual([]);
});

test('reset requests for one address are rate-limited', async () => {
  const email = generateEmail();
  for (let attempt = 0; attempt < PASSWORD_RESET_LIMIT.maxCount; attempt++) {
    await getBody(anonymous.post('/auth/password-resets', { email }));
  }

  const response = await anonymous.post('/auth/password-resets', { email });

  expect(response.status).toBe(429);
});

test('a password change ends the other sessions and keeps the current one', async () => {
  const manager = await createWorkspace();
  const secondSession = await createSecondSession(manager);

  await changePassword(manager);

  expect((await manager.get('/auth/session')).status).toBe(200);
  expect((await secondSession.get('/auth/session')).status).toBe(401);
});

test('a password change revokes an outstanding reset code', async () => {
  const manager = await createWorkspace();
  const code = await requestResetCode(manager);

  await changePassword(manager);

  expect((await resetPassword(code)).body.code).toBe('invalid_code');
});

test('an incorrect current password is refused by field name', async () => {
  const manager = await createWorkspace();

  const response = await changePassword(manager, 'incorrect');

  expect(getErrorFields(response)).toEqual(['currentPassword']);
});
