import pg from 'pg';
import sql from 'sql-template-tag';
import { includesRole, type Role } from '../domain/permissions.ts';
import { ApiError } from '../errors.ts';
import { createQueryRunner } from './queryRunner.ts';

// One multi-statement query saves round trips but cannot take parameters, hence the literals.

interface Principal {
  workspaceId: string;
  memberId: string | null;
  role: Role;
}

interface Membership {
  role: Role;
  active: boolean;
}

// Releases the workspace lock of a process that has frozen or lost its network.
const LOCK_HOLDER_IDLE_TIMEOUT = '60s';

function buildIsolationStatements(workspaceId: string): string {
  return `SET LOCAL ROLE pg_database_owner;
    SET LOCAL app.workspace_id = ${pg.escapeLiteral(workspaceId)}`;
}

/** An API key's member counts as active while the key exists and its creator is an active manager. */
function findMembership(
  client: pg.PoolClient,
  memberId: string | null,
): Promise<Membership | undefined> {
  return createQueryRunner(client).queryOptionalRow(sql`
    SELECT role, active OR EXISTS (
      SELECT FROM api_keys
      JOIN members AS creators ON creators.id = api_keys.member_id
      WHERE api_keys.id = members.id AND creators.active AND creators.role = 'manager') AS active
    FROM members
    WHERE id = ${memberId}`);
}

function requireUnchangedAccess({ memberId, role }: Principal, membership: Membership): void {
  if (!membership.active) {
    throw new ApiError('unauthenticated', `Member ${memberId} is deactivated.`);
  }
  if (!includesRole(membership.role, role)) {
    throw new ApiError(
      'forbidden',
      `Member ${memberId} has role "${membership.role}"; the request was authorized as "${role}".`,
    );
  }
}

export async function beginReadTransaction(
  client: pg.PoolClient,
  { workspaceId }: Principal,
): Promise<void> {
  await client.query(
    `BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY; ${buildIsolationStatements(workspaceId)}`,
  );
}

/** Takes the workspace lock, then refuses a member who lost access while waiting for it. */
export async function beginWriteTransaction(
  client: pg.PoolClient,
  principal: Principal,
): Promise<void> {
  const { workspaceId, memberId } = principal;
  const [, membership] = await Promise.all([
    client.query(`
      BEGIN;
      ${buildIsolationStatements(workspaceId)};
      SET LOCAL idle_in_transaction_session_timeout = '${LOCK_HOLDER_IDLE_TIMEOUT}';
      SELECT pg_advisory_xact_lock(hashtextextended(${pg.escapeLiteral(workspaceId)}, 0))`),
    findMembership(client, memberId),
  ]);

  // A job has no member, and sign-up has yet to insert it.
  if (membership) {
    requireUnchangedAccess(principal, membership);
  }
}
