import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { requestResetCode, signIn } from '../factories/auth.ts';
import { createLinkPaths } from '../factories/links.ts';
import { anonymous, createWorkspace, getBody } from '../support/clients.ts';
import { dependencies, logLines } from '../support/testServer.ts';

function listLoggedSecrets(secrets) {
  return secrets.filter(secret => logLines.some(line => line.includes(secret)));
}

test('signing in logs no password or session token', async () => {
  const manager = await createWorkspace();

  const { token } = await getBody(signIn(manager));
  await manager.get('/accounts');

  expect(logLines.join()).toContain('/auth/login');
  expect(listLoggedSecrets([manager.password, manager.token, token])).toEqual([]);
});

test('a password reset logs no code or password', async () => {
  const code = await requestResetCode(await createWorkspace());
  const password = randomUUID();

  await getBody(anonymous.post('/auth/password-resets/confirm', { code, password }));

  expect(listLoggedSecrets([code, password])).toEqual([]);
});

test('opening link pages logs no token or invitation code', async () => {
  const paths = Object.values(await createLinkPaths(await createWorkspace()));

  await Promise.all(paths.map(path => anonymous.get(path)));

  expect(logLines.join()).toContain('/boards/{token}');
  expect(listLoggedSecrets(paths.map(path => path.split('/')[2]))).toEqual([]);
});

test('a request that fails with 500 logs no token', async () => {
  const token = randomUUID();
  const consume = vi
    .spyOn(dependencies.rateLimiter, 'consume')
    .mockRejectedValue(new Error('Injected failure.'));
  onTestFinished(() => consume.mockRestore());

  await anonymous.get(`/invoice-links/${token}`);

  expect(logLines.join()).toContain('Injected failure.');
  expect(listLoggedSecrets([token])).toEqual([]);
});
