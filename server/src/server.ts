import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { Dependencies } from './dependencies.ts';
import { jobs } from './features.ts';
import { drainHttpServer } from './http/drain.ts';
import { attachSocketServer } from './http/socket.ts';
import { startWorker } from './jobs/supervisor.ts';

/**
 * Starts HTTP, the socket and the job worker.
 * Returns a function that lets running requests and jobs finish and then closes the pool.
 */
export async function startServer(
  dependencies: Dependencies,
  requestListener: RequestListener,
): Promise<() => Promise<void>> {
  const { configuration, logger, pool } = dependencies;
  const stopWorker = await startWorker(dependencies, jobs);
  const httpServer = createServer(requestListener);
  const closeSocketServer = await attachSocketServer(httpServer, dependencies);
  await once(httpServer.listen(configuration.PORT, configuration.HOST), 'listening');

  logger.info({ host: configuration.HOST, port: configuration.PORT }, 'Server is listening.');
  if (!dependencies.pdfRenderer) {
    logger.warn('Chromium is not on PATH and CHROMIUM_PATH is not set: mail carries no PDF.');
  }

  return async () => {
    await closeSocketServer();
    await Promise.all([drainHttpServer(httpServer), stopWorker()]);
    await pool.end();
  };
}
