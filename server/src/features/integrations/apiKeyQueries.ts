import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { combineConditions } from '../../database/fragments.ts';
import { createPage, type Page, type PageRequest, type Sortable } from '../../database/paging.ts';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';
import { NotFoundError } from '../../errors.ts';
import { API_KEY_PREFIX } from '../../http/authentication.ts';
import { generateToken, hashToken } from '../../secrets.ts';
import type { ApiKey, CreatedApiKey, NewApiKey } from './apiKeySchemas.ts';

const SELECT_API_KEYS = sql`
  SELECT api_keys.id, api_keys.name, api_keys.role, member_id, members.name AS member_name,
    api_keys.created_at, last_used_at, api_keys.name AS sort_key
  FROM api_keys
  JOIN members ON members.id = member_id`;

export async function listApiKeys(
  transaction: Transaction,
  { cursor, limit }: PageRequest,
): Promise<Page<ApiKey>> {
  const condition = combineConditions([
    cursor && sql`(api_keys.name, api_keys.id) > (${cursor.sortKey}, ${cursor.id})`,
  ]);
  const rows = await transaction.queryRows<Sortable<ApiKey>>(sql`
    ${SELECT_API_KEYS}
    WHERE ${condition}
    ORDER BY api_keys.name, api_keys.id
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

/** Only the token's hash is stored, so the result is the only copy of the token. */
export async function insertApiKey(
  transaction: MemberTransaction,
  { id = randomUUID(), name, role }: NewApiKey,
): Promise<CreatedApiKey> {
  const token = API_KEY_PREFIX + generateToken();
  // As its creator, a key of any role would reach that manager's own time, expenses and messages.
  await transaction.execute(sql`
    INSERT INTO members (id, name, role, active, is_api_key, created_at, deactivated_at)
    VALUES (${id}, ${name}, ${role}, false, true, ${transaction.now}, ${transaction.now})`);
  await transaction.execute(sql`
    INSERT INTO api_keys (id, name, role, member_id, token_hash, created_at)
    VALUES (${id}, ${name}, ${role}, ${transaction.memberId}, ${hashToken(token)},
      ${transaction.now})`);
  const apiKey = await transaction.queryRow<ApiKey>(
    sql`${SELECT_API_KEYS} WHERE api_keys.id = ${id}`,
  );
  return { ...apiKey, token };
}

export async function deleteApiKey(transaction: Transaction, apiKeyId: string): Promise<void> {
  const rowCount = await transaction.execute(sql`DELETE FROM api_keys WHERE id = ${apiKeyId}`);
  if (rowCount === 0) {
    throw new NotFoundError('API key', apiKeyId);
  }
}
