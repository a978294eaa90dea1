import { once } from 'node:events';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { createAccount } from '../factories/accounts.ts';
import { createWorkspace } from '../support/clients.ts';
import { serverUrl } from '../support/testServer.ts';

async function openSocket(token) {
  const socket = new WebSocket(`${serverUrl}/socket`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  return socket;
}

test('a commit notifies the sockets of its workspace', async () => {
  const manager = await createWorkspace();
  const socket = await openSocket(manager.token);
  await once(socket, 'message');

  const [[message]] = await Promise.all([once(socket, 'message'), createAccount(manager)]);

  expect(JSON.parse(message)).toEqual({ type: 'changed' });
});

test('an unknown token closes the socket', async () => {
  const socket = await openSocket('unknown');

  const [closeCode] = await once(socket, 'close');

  expect(closeCode).toBe(4401);
});

test("signing out closes the session's socket", async () => {
  const manager = await createWorkspace();
  const socket = await openSocket(manager.token);
  await once(socket, 'message');

  const [[closeCode]] = await Promise.all([once(socket, 'close'), manager.post('/auth/logout')]);

  expect(closeCode).toBe(4401);
});
