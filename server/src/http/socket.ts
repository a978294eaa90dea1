import type { Server } from 'node:http';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import { z } from 'zod';
import { listenForChanges } from '../database/changeNotifications.ts';
import type { MemberActor } from '../database/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { findActorByToken, listValidSessionIds } from './authentication.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const PING_INTERVAL_MS = 30_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;
const MAX_MESSAGE_BYTES = 1024;

const firstMessageSchema = z.object({ token: z.string() });

/**
 * Serves `/socket`. A client sends `{ token }`, receives `{ type: 'ready' }`, and from then on
 * `{ type: 'changed' }` after commits in its workspace. Returns a function that closes the server.
 */
export async function attachSocketServer(
  httpServer: Server,
  dependencies: Dependencies,
): Promise<() => Promise<void>> {
  const { logger } = dependencies;
  const sessionIdsByWorkspace = new Map<string, Map<WebSocket, string>>();
  const socketServer = new WebSocketServer({
    server: httpServer,
    path: '/socket',
    maxPayload: MAX_MESSAGE_BYTES,
  });

  function subscribeSocket(socket: WebSocket, { workspaceId, sessionId }: MemberActor): void {
    const sessionIds = sessionIdsByWorkspace.get(workspaceId) ?? new Map<WebSocket, string>();
    sessionIdsByWorkspace.set(workspaceId, sessionIds.set(socket, sessionId));
    socket.once('close', () => {
      sessionIds.delete(socket);
      if (sessionIds.size === 0) {
        sessionIdsByWorkspace.delete(workspaceId);
      }
    });
    socket.send(JSON.stringify({ type: 'ready' }));
  }

  async function authenticateSocket(socket: WebSocket, message: RawData): Promise<void> {
    const { token } = firstMessageSchema.parse(JSON.parse(message.toString()));
    const actor = await findActorByToken(dependencies, token);
    if (actor && socket.readyState === socket.OPEN) {
      subscribeSocket(socket, actor);
    } else {
      socket.close(UNAUTHENTICATED_CLOSE_CODE);
    }
  }

  // Revoking a session is itself a commit, so its sockets close on that notification.
  async function notifySockets(workspaceId: string): Promise<void> {
    const subscriptions = [...(sessionIdsByWorkspace.get(workspaceId) ?? [])];
    if (subscriptions.length === 0) {
      return;
    }
    const validSessionIds = await listValidSessionIds(dependencies, workspaceId);
    for (const [socket, sessionId] of subscriptions) {
      if (validSessionIds.has(sessionId)) {
        socket.send(JSON.stringify({ type: 'changed' }));
      } else {
        socket.close(UNAUTHENTICATED_CLOSE_CODE);
      }
    }
  }

  function handleChange(workspaceId: string): void {
    notifySockets(workspaceId).catch((error: unknown) => {
      logger.warn({ err: error, workspaceId }, 'Socket notification failed.');
    });
  }

  socketServer.on('connection', socket => {
    const timeout = setTimeout(() => socket.terminate(), AUTHENTICATION_TIMEOUT_MS).unref();
    socket.on('error', error => logger.debug({ reason: error.message }, 'Socket failed.'));
    socket.once('message', message => {
      clearTimeout(timeout);
      authenticateSocket(socket, message).catch(() => socket.close());
    });
  });

  // Pings keep proxies from closing idle sockets and make TCP detect a vanished client.
  const pingTimer = setInterval(
    () => socketServer.clients.forEach(socket => socket.ping()),
    PING_INTERVAL_MS,
  );
  const stopListening = await listenForChanges(dependencies, handleChange, () =>
    [...sessionIdsByWorkspace.keys()].forEach(handleChange),
  );

  return async () => {
    clearInterval(pingTimer);
    socketServer.clients.forEach(socket => socket.terminate());
    socketServer.close();
    await stopListening();
  };
}
