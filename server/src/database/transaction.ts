import sql, { type Sql } from 'sql-template-tag';
import { getDateInTimeZone } from '../clock.ts';
import type { Dependencies } from '../dependencies.ts';
import { hasPermission, type Permission, type Role } from '../domain/permissions.ts';
import { ApiError, requireRow } from '../errors.ts';
import { beginReadTransaction, beginWriteTransaction } from './beginTransaction.ts';
import { publishChange } from './changeNotifications.ts';
import { MAX_CONNECTION_COUNT } from './pool.ts';
import { createQueryRunner, type QueryRunner } from './queryRunner.ts';
import { createWorkspaceQueue } from './workspaceQueue.ts';

export interface WorkspaceContext {
  workspaceId: string;
  timeZone: string;
  baseCurrency: string;
}

/** On whose behalf a transaction runs. */
export interface Actor extends WorkspaceContext {
  role: Role;
  /** Null for jobs and customers' link pages. */
  memberId: string | null;
}

export interface MemberActor extends Actor {
  memberId: string;
  /** The credential that authenticated the request. */
  sessionId: string;
}

/** Row-level security limits every statement to the actor's workspace. */
export type Transaction<TransactionActor extends Actor = Actor> = TransactionActor &
  QueryRunner & {
    /** ISO 8601 instant from the clock. */
    now: string;
    /** `YYYY-MM-DD` in the workspace's time zone. */
    today: string;
    /** Sends `statement` together with the commit. Its failure rolls the transaction back. */
    executeOnCommit(statement: Sql): void;
  };

export type MemberTransaction = Transaction<MemberActor>;

type TransactionCallback<TransactionActor extends Actor, Result> = (
  transaction: Transaction<TransactionActor>,
) => Promise<Result>;

// Writers wait here rather than on the database lock, where each would hold a connection.
const enqueueWrite = createWorkspaceQueue(1);
// One workspace's slow reads leave connections for the others.
const enqueueRead = createWorkspaceQueue(MAX_CONNECTION_COUNT / 2);

async function runTransaction<TransactionActor extends Actor, Result>(
  { pool, clock }: Dependencies,
  mode: 'read' | 'write',
  actor: TransactionActor,
  callback: TransactionCallback<TransactionActor, Result>,
): Promise<Result> {
  const client = await pool.connect();
  const finalStatements: Sql[] = [];
  let isOpen = true;
  const queryRunner = createQueryRunner({
    // When one branch of a Promise.all fails, the others must not reach the released connection.
    query: statement =>
      isOpen ? client.query(statement) : Promise.reject(new Error('The transaction has ended.')),
  });
  try {
    await (mode === 'read' ? beginReadTransaction : beginWriteTransaction)(client, actor);
    const now = clock.now();
    const result = await callback({
      ...actor,
      ...queryRunner,
      now: now.toISOString(),
      today: getDateInTimeZone(now, actor.timeZone),
      executeOnCommit: statement => finalStatements.push(statement),
    }).finally(() => {
      isOpen = false;
    });
    await Promise.all([
      ...finalStatements.map(createQueryRunner(client).execute),
      client.query('COMMIT'),
    ]);
    client.release();
    return result;
  } catch (error) {
    // A client that cannot roll back is destroyed instead of returned to the pool.
    await client.query('ROLLBACK').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}

/** Runs `callback` on one consistent, read-only snapshot. Never nest two. */
export function runReadTransaction<TransactionActor extends Actor, Result>(
  dependencies: Dependencies,
  actor: TransactionActor,
  callback: TransactionCallback<TransactionActor, Result>,
): Promise<Result> {
  return enqueueRead(actor.workspaceId, () =>
    runTransaction(dependencies, 'read', actor, callback),
  );
}

/**
 * Runs `callback` as the workspace's only writer, so read-then-write code needs no other locking.
 * Keep slow work (SMTP, hashing, file transfer) outside it, and never nest two.
 */
export async function runWriteTransaction<TransactionActor extends Actor, Result>(
  dependencies: Dependencies,
  actor: TransactionActor,
  callback: TransactionCallback<TransactionActor, Result>,
): Promise<Result> {
  const result = await enqueueWrite(actor.workspaceId, () =>
    runTransaction(dependencies, 'write', actor, callback),
  );
  publishChange(dependencies, actor.workspaceId);
  return result;
}

/** The actor of jobs and link pages. It reads everything that a manager reads. */
export async function getSystemActor({ pool }: Dependencies, workspaceId: string): Promise<Actor> {
  const workspace = await createQueryRunner(pool).queryOptionalRow<WorkspaceContext>(sql`
    SELECT id AS workspace_id, time_zone, base_currency
    FROM workspaces
    WHERE id = ${workspaceId}`);
  return { ...requireRow(workspace, 'Workspace', workspaceId), role: 'manager', memberId: null };
}

export function requirePermission({ role }: Actor, permission: Permission): void {
  if (!hasPermission(role, permission)) {
    throw new ApiError('forbidden', `Role "${role}" lacks permission "${permission}".`);
  }
}
