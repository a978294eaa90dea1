import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { createDependencies } from '../../../src/dependencies.ts';
import { attachSocketServer } from '../../../src/http/socket.ts';
import { createTeamWithChannel, postMessage } from '../../factories/chat.ts';
import { dependencies } from '../../support/testServer.ts';

/** Starts a server that shares only the database with the test server, as another process does. */
async function startSecondServer() {
  const secondDependencies = createDependencies(dependencies.configuration, dependencies.clock);
  const httpServer = createServer();
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const closeSocketServer = await attachSocketServer(httpServer, secondDependencies);
  onTestFinished(async () => {
    await closeSocketServer();
    httpServer.close();
    await secondDependencies.pool.end();
  });
  return `http://127.0.0.1:${httpServer.address().port}`;
}

test('a message posted through one server notifies a socket of another', async () => {
  const { manager, colleague, channel } = await createTeamWithChannel();
  const socket = new WebSocket(`${await startSecondServer()}/socket`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: colleague.token }));
  await once(socket, 'message');

  const [[event]] = await Promise.all([once(socket, 'message'), postMessage(manager, channel)]);

  expect(JSON.parse(event)).toEqual({ type: 'changed' });
});
