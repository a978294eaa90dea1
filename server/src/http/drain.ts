import { once } from 'node:events';
import type { Server } from 'node:http';

const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops listening and resolves when the running requests have finished or timed out. */
export async function drainHttpServer(httpServer: Server): Promise<void> {
  // close() ends only the connections that are idle at that instant. A busy keep-alive connection
  // would go on carrying requests.
  httpServer.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);

  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeout);
}
