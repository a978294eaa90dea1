import pg from 'pg';
import { includesRole, type Role } from '../domain/permissions.ts';
import { ApiError } from '../errors.ts';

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
function buildMembershipQuery(memberId: string | null): string {
  return `SELECT role, active OR EXISTS (
      SELECT FROM api_keys
      JOIN members AS creators ON creators.id = api_keys.member_id
      WHERE api_keys.id = members.id AND creators.active AND creators.role = 'manager') AS active
    FROM members
    WHERE id = ${memberId ? pg.escapeLiteral(memberId) : 'NULL'}`;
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
  const results = await client.query<Membership>(`
    BEGIN;
    ${buildIsolationStatements(workspaceId)};
    SET LOCAL idle_in_transaction_session_timeout = '${LOCK_HOLDER_IDLE_TIMEOUT}';
    SELECT pg_advisory_xact_lock(hashtextextended(${pg.escapeLiteral(workspaceId)}, 0));
    ${buildMembershipQuery(memberId)}`);

  // pg returns one result per statement. A job has no member, and sign-up has yet to insert it.
  const membership = [results].flat().at(-1)?.rows[0];
  if (membership) {
    requireUnchangedAccess(principal, membership);
  }
}
