import type { Request } from 'express';
import sql from 'sql-template-tag';
import { createQueryRunner } from '../database/queryRunner.ts';
import type { MemberActor } from '../database/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../errors.ts';
import { hashToken } from '../secrets.ts';

/** The active member whose unexpired session has `token`. */
export function findActorByToken(
  { pool, clock }: Dependencies,
  token: string,
): Promise<MemberActor | undefined> {
  return createQueryRunner(pool).queryOptionalRow<MemberActor>(sql`
    SELECT sessions.id AS session_id, sessions.workspace_id, sessions.member_id, members.role,
      workspaces.time_zone, workspaces.base_currency
    FROM sessions
    JOIN members ON (members.workspace_id, members.id) = (sessions.workspace_id, sessions.member_id)
    JOIN workspaces ON workspaces.id = sessions.workspace_id
    WHERE sessions.token_hash = ${hashToken(token)}
      AND sessions.expires_at > ${clock.now()}
      AND members.active`);
}

export async function authenticateRequest(
  dependencies: Dependencies,
  request: Request,
): Promise<MemberActor> {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const actor = token && (await findActorByToken(dependencies, token));
  if (!actor) {
    throw new ApiError('unauthenticated', 'The Authorization header has no valid bearer token.');
  }
  return actor;
}

export async function listValidSessionIds(
  { pool, clock }: Dependencies,
  workspaceId: string,
): Promise<Set<string>> {
  const sessions = await createQueryRunner(pool).queryRows<{ id: string }>(sql`
    SELECT id FROM sessions WHERE workspace_id = ${workspaceId} AND expires_at > ${clock.now()}`);
  return new Set(sessions.map(session => session.id));
}
