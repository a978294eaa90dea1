import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFailed, onTestFinished, vi } from 'vitest';
import { allocatePort } from './ports.ts';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const START_TIMEOUT_MS = 90_000;
const REPORTED_LOG_LENGTH = 4000;

/**
 * Runs the built server in its own process group, until the end of the test. Without PATH in
 * `environment` it finds no Chromium, so its mail has no PDF.
 */
export async function startServerProcess(
  environment,
  command = [process.execPath, 'dist/main.js'],
) {
  const [program, ...programArguments] = command;
  const port = await allocatePort();
  const url = `http://127.0.0.1:${port}`;
  let child;
  let log = '';

  const isRunning = () => child.exitCode === null && child.signalCode === null;

  async function isHealthy() {
    if (!isRunning()) {
      throw new Error(`Server exited with code ${child.exitCode}.`);
    }
    return fetch(`${url}/health`).then(
      response => response.ok,
      () => false,
    );
  }

  async function startProcess() {
    child = spawn(program, programArguments, {
      cwd: SERVER_DIRECTORY,
      env: { ...environment, PORT: String(port) },
      detached: true,
    });
    [child.stdout, child.stderr].forEach(stream => stream.on('data', chunk => (log += chunk)));
    await vi.waitUntil(isHealthy, { timeout: START_TIMEOUT_MS, interval: 100 });
  }

  /** Returns the exit code. */
  async function stopProcess(signal) {
    if (isRunning()) {
      process.kill(-child.pid, signal);
      await once(child, 'exit');
    }
    return child.exitCode;
  }

  onTestFailed(() => console.error(log.slice(-REPORTED_LOG_LENGTH)));
  onTestFinished(() => stopProcess('SIGKILL'));
  await startProcess();
  return { url, start: startProcess, stop: stopProcess, isRunning, getPid: () => child.pid };
}
