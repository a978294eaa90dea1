import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createApp } from '../../../src/app.ts';
import { SIGN_IN_LIMIT } from '../../../src/features/auth/rateLimits.ts';
import { createSecondSession, signIn } from '../../factories/auth.ts';
import {
  addMember,
  anonymous,
  createWorkspace,
  generateEmail,
  getErrorFields,
} from '../../support/clients.ts';
import { dependencies, setClock } from '../../support/testServer.ts';

function buildSignUp(fields = {}) {
  return {
    workspaceName: 'Test Studio',
    baseCurrency: 'EUR',
    name: 'Maria',
    email: generateEmail(),
    password: randomUUID(),
    ...fields,
  };
}

async function exhaustSignInAttempts(client) {
  for (let attempt = 0; attempt < SIGN_IN_LIMIT.maxCount; attempt++) {
    await signIn(client, { password: 'incorrect' });
  }
}

test('sign-up with a short password is refused by field name', async () => {
  const response = await anonymous.post('/auth/workspaces', buildSignUp({ password: 'short' }));

  expect(getErrorFields(response)).toEqual(['password']);
});

test('sign-up is refused when ALLOW_SIGN_UP is false', async () => {
  const configuration = { ...dependencies.configuration, ALLOW_SIGN_UP: false };
  const app = createApp({ ...dependencies, configuration });

  const response = await supertest(app).post('/auth/workspaces').send(buildSignUp());

  expect(response.body).toMatchObject({ status: 403, code: 'sign_up_closed' });
});

test('sign-in ignores the case of the address', async () => {
  const manager = await createWorkspace();

  const response = await signIn(manager, { email: manager.member.email.toUpperCase() });

  expect(response.body.member.id).toBe(manager.member.id);
});

test('an unknown address and an incorrect password get the same answer', async () => {
  const manager = await createWorkspace();

  const unknownAddress = await signIn(manager, { email: generateEmail() });
  const incorrectPassword = await signIn(manager, { password: 'incorrect' });

  expect(unknownAddress.body).toEqual(incorrectPassword.body);
});

test('repeated incorrect passwords block the next sign-in', async () => {
  const manager = await createWorkspace();

  await exhaustSignInAttempts(manager);

  expect((await signIn(manager)).status).toBe(429);
});

test('a blocked member does not block a colleague at the same client address', async () => {
  const manager = await createWorkspace();
  const colleague = await addMember(manager, 'member');

  await exhaustSignInAttempts(manager);

  expect((await signIn(colleague)).status).toBe(200);
});

test('a session expires after 90 days', async () => {
  const manager = await createWorkspace();

  setClock('2027-04-12T10:00:00Z');

  expect((await manager.get('/auth/session')).status).toBe(401);
});

test('signing out ends only the current session', async () => {
  const manager = await createWorkspace();
  const secondSession = await createSecondSession(manager);

  await manager.post('/auth/logout');

  expect((await manager.get('/auth/session')).status).toBe(401);
  expect((await secondSession.get('/auth/session')).status).toBe(200);
});

test("the session list names the caller's devices, the current one first", async () => {
  const manager = await createWorkspace({ deviceName: 'iPad' });
  await createSecondSession(manager, { deviceName: 'Pixel 9' });
  await addMember(manager, 'member');

  const response = await manager.get('/auth/sessions');

  expect(response.body.items).toMatchObject([
    { deviceName: 'iPad', isCurrent: true },
    { deviceName: 'Pixel 9', isCurrent: false },
  ]);
});

test('a revoked session is refused', async () => {
  const manager = await createWorkspace();
  const secondSession = await createSecondSession(manager);
  const [{ id }] = (await secondSession.get('/auth/sessions')).body.items;

  await manager.delete(`/auth/sessions/${id}`);

  expect((await secondSession.get('/auth/session')).status).toBe(401);
});

test("revoking another member's session answers 404", async () => {
  const manager = await createWorkspace();
  const colleague = await addMember(manager, 'member');
  const [{ id }] = (await manager.get('/auth/sessions')).body.items;

  const response = await colleague.delete(`/auth/sessions/${id}`);

  expect(response.status).toBe(404);
});
