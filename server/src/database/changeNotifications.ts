import pg from 'pg';
import type { Dependencies } from '../dependencies.ts';

const CHANNEL = 'workspace_changed';
// Commits of one workspace within this interval share a notification.
const COALESCING_INTERVAL_MS = 25;
const RECONNECT_DELAY_MS = 1000;

const scheduledWorkspaceIds = new Set<string>();

/** Tells every server process of a commit. NOTIFY inside the transaction would serialize commits. */
export function publishChange({ pool, logger }: Dependencies, workspaceId: string): void {
  if (scheduledWorkspaceIds.has(workspaceId)) {
    return;
  }
  scheduledWorkspaceIds.add(workspaceId);
  setTimeout(() => {
    scheduledWorkspaceIds.delete(workspaceId);
    if (pool.ending) {
      return;
    }
    pool.query('SELECT pg_notify($1, $2)', [CHANNEL, workspaceId]).catch((error: unknown) => {
      logger.warn({ err: error, workspaceId }, 'Change notification failed.');
    });
  }, COALESCING_INTERVAL_MS).unref();
}

/**
 * Calls `onChange` after commits in any process, and `onReconnect` after an interval in which
 * notifications were lost. Returns a function that stops listening.
 */
export async function listenForChanges(
  { configuration, logger }: Dependencies,
  onChange: (workspaceId: string) => void,
  onReconnect: () => void,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  const logFailure = (error: Error): void =>
    logger.warn({ reason: error.message }, 'Change listener lost its connection.');

  function scheduleReconnect(): void {
    reconnectTimer = setTimeout(
      () => void openConnection().then(onReconnect, logFailure),
      RECONNECT_DELAY_MS,
    );
  }

  async function openConnection(): Promise<void> {
    client = new pg.Client({ connectionString: configuration.DATABASE_URL, keepAlive: true });
    client.on('notification', ({ payload }) => payload && onChange(payload));
    client.on('error', logFailure);
    client.once('end', scheduleReconnect);
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
  }

  await openConnection();
  return async () => {
    clearTimeout(reconnectTimer);
    client.off('end', scheduleReconnect);
    await client.end();
  };
}
