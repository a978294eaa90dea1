import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import { levels } from 'pino';
import { afterAll, beforeEach, inject, vi } from 'vitest';
import { createApp } from '../../src/app.ts';
import { parseConfiguration } from '../../src/configuration.ts';
import { createDependencies } from '../../src/dependencies.ts';
import { jobs } from '../../src/features.ts';
import { attachSocketServer } from '../../src/http/socket.ts';
import { createWorkerOptions } from '../../src/jobs/worker.ts';
import { createDatabase, dropDatabase, getDatabaseUrl } from './databases.ts';
import { startSmtpServer } from './smtpServer.ts';

// Importing this module starts a server with its own database for the importing test file.

/** The clock's time at the start of each test: a Monday. */
export const START_TIME = '2027-01-11T10:00:00.000Z';

let currentTime = START_TIME;

export function setClock(instant) {
  currentTime = instant;
}

/** Everything that the server has logged during the current test. */
export const logLines = [];

function recordLogLine(line) {
  logLines.push(line);
  if (JSON.parse(line).level >= levels.values.error) {
    process.stdout.write(line);
  }
}

export const smtp = await startSmtpServer();
export const storageDirectory = await mkdtemp(path.join(tmpdir(), 'millrace-test-'));
const databaseName = await createDatabase(inject('templateDatabaseName'));
const httpServer = createServer();
await once(httpServer.listen(0, '127.0.0.1'), 'listening');
export const serverUrl = `http://127.0.0.1:${httpServer.address().port}`;

export const dependencies = createDependencies(
  parseConfiguration({
    DATABASE_URL: getDatabaseUrl(databaseName),
    PUBLIC_URL: serverUrl,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'mail@millrace.example',
    FILE_STORAGE_DIRECTORY: storageDirectory,
    CHROMIUM_PATH: process.env.CHROMIUM_PATH,
    LOG_LEVEL: 'debug',
  }),
  { now: () => new Date(currentTime) },
  { write: recordLogLine },
);
httpServer.on('request', createApp(dependencies));
const closeSocketServer = await attachSocketServer(httpServer, dependencies);

async function countLockedJobs() {
  const { rowCount } = await dependencies.pool.query(
    'SELECT FROM graphile_worker._private_jobs WHERE locked_at IS NOT NULL',
  );
  return rowCount;
}

/** Runs every queued job once, including those that wait for a retry. */
export async function runJobs() {
  await dependencies.pool.query('UPDATE graphile_worker._private_jobs SET run_at = now()');
  await runOnce({ ...createWorkerOptions(dependencies, jobs), concurrency: 1 });
  // The worker records a job's outcome after runOnce has resolved.
  await vi.waitUntil(async () => (await countLockedJobs()) === 0, { timeout: 10_000, interval: 5 });
}

beforeEach(async () => {
  setClock(START_TIME);
  smtp.isAvailable = true;
  logLines.length = 0;
  await dependencies.pool.query(
    'DELETE FROM rate_limits; DELETE FROM graphile_worker._private_jobs',
  );
});

afterAll(async () => {
  await closeSocketServer();
  httpServer.close().closeAllConnections();
  await Promise.all([dependencies.pool.end(), smtp.close()]);
  await Promise.all([dropDatabase(databaseName), rm(storageDirectory, { recursive: true })]);
});
