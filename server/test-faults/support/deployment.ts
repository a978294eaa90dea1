import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { startSmtpServer } from '../../test/support/smtpServer.ts';
import { signUp } from './client.ts';
import { createCluster } from './cluster.ts';
import { startServerProcess } from './serverProcess.ts';

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'millrace-faults-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

export async function startTemporarySmtpServer(port) {
  const smtp = await startSmtpServer(port);
  onTestFinished(() => smtp.close());
  return smtp;
}

/** A cluster, an SMTP server, and the server's environment variables that name them. */
export async function createInfrastructure() {
  const cluster = await createCluster();
  const smtp = await startTemporarySmtpServer();
  const environment = {
    DATABASE_URL: cluster.databaseUrl,
    PUBLIC_URL: 'https://millrace.example',
    SMTP_URL: smtp.url,
    MAIL_FROM: 'mail@millrace.example',
    FILE_STORAGE_DIRECTORY: path.join(await createTemporaryDirectory(), 'files'),
    LOG_LEVEL: 'warn',
  };
  return { cluster, smtp, environment };
}

/** New infrastructure with one server process and one workspace. */
export async function createDeployment() {
  const infrastructure = await createInfrastructure();
  const server = await startServerProcess(infrastructure.environment);
  return { ...infrastructure, server, manager: await signUp(server) };
}
