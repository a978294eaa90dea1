import { subMinutes } from 'date-fns/subMinutes';
import type { Request } from 'express';
import sql from 'sql-template-tag';
import { createQueryRunner } from '../database/queryRunner.ts';
import type { MemberActor } from '../database/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../errors.ts';
import { hashToken } from '../secrets.ts';

/** The dot is not in the base64url alphabet, so no session token has this prefix. */
export const API_KEY_PREFIX = 'millrace.';

// Routes that control access to the workspace, through which a key could outlive its revocation.
// Matched against `<METHOD> <declared route path>`.
const SESSION_ONLY_ROUTE_PATTERNS = [
  /^\w+ \/(auth|profile|invitations|api-keys|integrations)(\/|$)/,
  /^(POST|PUT|PATCH|DELETE) \/members(\/|$)/,
  /^POST \/workspace\/delete$/,
];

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

/**
 * The key's own member, which has the key's id, while the key's creator is an active manager.
 * Records the use at most once a minute.
 */
function findActorByApiKey(
  { pool, clock }: Dependencies,
  token: string,
): Promise<MemberActor | undefined> {
  const now = clock.now();
  return createQueryRunner(pool).queryOptionalRow<MemberActor>(sql`
    WITH actor AS (
      SELECT api_keys.id AS session_id, api_keys.workspace_id, api_keys.id AS member_id,
        api_keys.role, workspaces.time_zone, workspaces.base_currency
      FROM api_keys
      JOIN members
        ON (members.workspace_id, members.id) = (api_keys.workspace_id, api_keys.member_id)
      JOIN workspaces ON workspaces.id = api_keys.workspace_id
      WHERE api_keys.token_hash = ${hashToken(token)}
        AND members.active AND members.role = 'manager'
    ), recorded_use AS (
      UPDATE api_keys SET last_used_at = ${now}
      FROM actor
      WHERE (api_keys.workspace_id, api_keys.id) = (actor.workspace_id, actor.session_id)
        AND (last_used_at IS NULL OR last_used_at < ${subMinutes(now, 1)})
    )
    SELECT * FROM actor`);
}

function requireApiKeyRoute(request: Request): void {
  const route = `${request.method} ${request.route.path}`;
  if (SESSION_ONLY_ROUTE_PATTERNS.some(pattern => pattern.test(route))) {
    throw new ApiError('forbidden', `${route} requires a session token, not an API key.`);
  }
}

export async function authenticateRequest(
  dependencies: Dependencies,
  request: Request,
): Promise<MemberActor> {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const isApiKey = token?.startsWith(API_KEY_PREFIX);
  const findActor = isApiKey ? findActorByApiKey : findActorByToken;
  const actor = token && (await findActor(dependencies, token));
  if (!actor) {
    throw new ApiError('unauthenticated', 'The Authorization header has no valid bearer token.');
  }
  if (isApiKey) {
    requireApiKeyRoute(request);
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
