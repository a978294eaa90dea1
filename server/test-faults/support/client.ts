import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

export async function getBody(pendingResponse) {
  const response = await pendingResponse;
  if (!response.ok) {
    throw new Error(`${response.url} answered ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

/** An HTTP client with keep-alive connections to `server`. Its methods return a fetch Response. */
export function createClient(server, session = {}) {
  function sendRequest(path, { headers, ...options } = {}) {
    return fetch(`${server.url}${path}`, {
      ...options,
      headers: { ...headers, Authorization: `Bearer ${session.token}` },
    });
  }

  function postJson(path, body, idempotencyKey = randomUUID()) {
    return sendRequest(path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Idempotency-Key': idempotencyKey },
      body: JSON.stringify(body),
    });
  }

  function uploadFile(content) {
    const body = new FormData();
    body.set('file', new Blob([content]), 'receipt.txt');
    return sendRequest('/files', { method: 'POST', body });
  }

  /** An authenticated socket that counts its notifications in `changeCount`. */
  async function openSocket() {
    const socket = new WebSocket(`${server.url}/socket`);
    onTestFinished(() => socket.terminate());
    await once(socket, 'open');
    socket.send(JSON.stringify({ token: session.token }));
    await once(socket, 'message');
    const subscription = { changeCount: 0 };
    socket.on('message', () => (subscription.changeCount += 1));
    return subscription;
  }

  return {
    session,
    get: path => sendRequest(path),
    post: postJson,
    upload: uploadFile,
    openSocket,
  };
}

/** Signs up a new workspace and returns its manager's client. */
export async function signUp(server) {
  const session = await getBody(
    createClient(server).post('/auth/workspaces', {
      workspaceName: 'Test Studio',
      baseCurrency: 'EUR',
      timeZone: 'UTC',
      name: 'Maria Manager',
      email: `${randomUUID()}@firm.example`,
      password: randomUUID(),
    }),
  );
  return createClient(server, session);
}
