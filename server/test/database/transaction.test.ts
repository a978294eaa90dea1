import sql from 'sql-template-tag';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  getSystemActor,
  runReadTransaction,
  runWriteTransaction,
} from '../../src/database/transaction.ts';
import { addMember, createWorkspace, getBody } from '../support/clients.ts';
import { dependencies } from '../support/testServer.ts';

async function hasLockWaiter() {
  const { rowCount } = await dependencies.pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'",
  );
  return rowCount > 0;
}

/** Commits `assignment` to the client's member while its POST /accounts waits for the lock. */
async function createAccountDuringUpdate(client, assignment) {
  const connection = await dependencies.pool.connect();
  onTestFinished(() => connection.release(true));
  await connection.query('BEGIN');
  await connection.query(
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${client.workspace.id}, 0))`,
  );
  const pendingResponse = Promise.resolve(client.post('/accounts', { name: 'Halden Foods' }));
  await vi.waitUntil(hasLockWaiter, { timeout: 10_000 });
  await connection.query(sql`UPDATE members SET ${assignment} WHERE id = ${client.member.id}`);
  await connection.query('COMMIT');
  return pendingResponse;
}

test.each([
  { change: 'deactivated', assignment: sql`active = false`, status: 401 },
  { change: 'demoted', assignment: sql`role = 'member'`, status: 403 },
])(
  'a member who is $change while a write waits for the lock gets $status',
  async ({ assignment, status }) => {
    const manager = await createWorkspace();
    const salesperson = await addMember(manager, 'sales');

    const response = await createAccountDuringUpdate(salesperson, assignment);

    expect(response.status).toBe(status);
    expect((await getBody(manager.get('/accounts'))).items).toEqual([]);
  },
);

test('a member who is promoted while a write waits for the lock completes it', async () => {
  const salesperson = await addMember(await createWorkspace(), 'sales');

  const response = await createAccountDuringUpdate(salesperson, sql`role = 'manager'`);

  expect(response.status).toBe(201);
});

test('40 unfinished reads of one workspace do not stall another workspace', async () => {
  const [manager, otherManager] = [await createWorkspace(), await createWorkspace()];
  const actor = await getSystemActor(dependencies, manager.workspace.id);
  let finishReads;
  const barrier = new Promise(resolve => (finishReads = resolve));
  const reads = Array.from({ length: 40 }, () =>
    runReadTransaction(dependencies, actor, () => barrier),
  );

  const response = await otherManager.get('/accounts');
  finishReads();
  await Promise.all(reads);

  expect(response.status).toBe(200);
});

test('a statement after the end of its transaction is refused', async () => {
  const manager = await createWorkspace();
  const actor = await getSystemActor(dependencies, manager.workspace.id);
  const transaction = await runReadTransaction(dependencies, actor, async current => current);

  const lateRead = transaction.queryRows(sql`SELECT id FROM workspaces`);

  await expect(lateRead).rejects.toThrow('The transaction has ended.');
});

test('a failing statement that is sent with the commit rolls the transaction back', async () => {
  const manager = await createWorkspace();
  const actor = await getSystemActor(dependencies, manager.workspace.id);

  const write = runWriteTransaction(dependencies, actor, async transaction => {
    await transaction.execute(sql`UPDATE workspaces SET name = 'Renamed'`);
    transaction.executeOnCommit(sql`UPDATE workspaces SET name = NULL`);
  });

  await expect(write).rejects.toThrow('not-null');
  expect((await getBody(manager.get('/workspace'))).name).toBe(manager.workspace.name);
});
