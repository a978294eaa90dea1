import { randomBytes, randomUUID } from 'node:crypto';
import sql, { bulk } from 'sql-template-tag';
import { combineConditions, createSearchPattern } from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { requireRow } from '../../errors.ts';
import type { CatalogEntry } from './catalog.ts';
import type { Credentials, Integration, IntegrationListQuery } from './schemas.ts';

const SELECT_INTEGRATIONS = sql`
  SELECT id, name, category, reach, format, enabled, destination_url IS NOT NULL AS is_connected,
    is_failing, event_types, last_sync, sort_name AS sort_key
  FROM integrations`;

/** In the format that Standard Webhooks libraries accept. */
function generateSigningSecret(): string {
  return `whsec_${randomBytes(32).toString('base64')}`;
}

export async function listIntegrations(
  transaction: Transaction,
  { category, enabled, search, cursor, limit }: IntegrationListQuery,
): Promise<Page<Integration>> {
  const condition = combineConditions([
    category && sql`category = ${category}`,
    enabled !== undefined && sql`enabled = ${enabled}`,
    search && sql`name ILIKE ${createSearchPattern(search)}`,
    cursor && sql`sort_name > ${cursor.sortKey}`,
  ]);
  const rows = await transaction.queryRows<Sortable<Integration>>(
    sql`${SELECT_INTEGRATIONS} WHERE ${condition} ORDER BY sort_name LIMIT ${limit + 1}`,
  );
  return createPage(rows, limit);
}

export function listIntegrationsByIds(
  transaction: Transaction,
  ids: string[],
): Promise<Integration[]> {
  return transaction.queryRows(sql`${SELECT_INTEGRATIONS} WHERE id = ANY(${ids})`);
}

export async function getIntegration(
  transaction: Transaction,
  integrationId: string,
): Promise<Integration> {
  const [integration] = await listIntegrationsByIds(transaction, [integrationId]);
  return requireRow(integration, 'Integration', integrationId);
}

export async function getIntegrationByName(
  transaction: Transaction,
  name: string,
): Promise<Integration> {
  const integration = await transaction.queryOptionalRow<Integration>(
    sql`${SELECT_INTEGRATIONS} WHERE sort_name = lower(${name})`,
  );
  return requireRow(integration, 'Integration', name);
}

export async function getCredentials(
  transaction: Transaction,
  integrationId: string,
): Promise<Credentials> {
  const credentials = await transaction.queryOptionalRow<Credentials>(
    sql`SELECT destination_url, signing_secret FROM integrations WHERE id = ${integrationId}`,
  );
  return requireRow(credentials, 'Integration', integrationId);
}

export async function insertIntegrations(
  transaction: Transaction,
  entries: (CatalogEntry & { id?: string })[],
): Promise<void> {
  const rows = entries.map(({ id = randomUUID(), name, category, reach, format }) => [
    id,
    name,
    category,
    reach,
    format,
    generateSigningSecret(),
  ]);
  await transaction.execute(sql`
    INSERT INTO integrations (id, name, category, reach, format, signing_secret)
    VALUES ${bulk(rows)}`);
}

/** A new destination has no delivery history, so it resets `last_sync` and `is_failing`. */
export async function updateIntegration(
  transaction: Transaction,
  { id, enabled, eventTypes, format, destinationUrl }: Integration & Credentials,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE integrations
    SET enabled = ${enabled}, event_types = ${eventTypes}, format = ${format},
      destination_url = ${destinationUrl},
      last_sync = CASE WHEN destination_url = ${destinationUrl} THEN last_sync END,
      is_failing = is_failing AND destination_url IS NOT DISTINCT FROM ${destinationUrl}
    WHERE id = ${id}`);
}

export async function updateDeliveryHealth(
  transaction: Transaction,
  integrationId: string,
  isDelivered: boolean,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE integrations
    SET is_failing = ${!isDelivered},
      last_sync = coalesce(${isDelivered ? transaction.now : null}, last_sync)
    WHERE id = ${integrationId}`);
}

export async function rotateSigningSecret(
  transaction: Transaction,
  integrationId: string,
): Promise<Integration> {
  await transaction.execute(
    sql`UPDATE integrations SET signing_secret = ${generateSigningSecret()} WHERE id = ${integrationId}`,
  );
  return getIntegration(transaction, integrationId);
}

export async function deleteIntegration(
  transaction: Transaction,
  integrationId: string,
): Promise<void> {
  await transaction.execute(sql`DELETE FROM integrations WHERE id = ${integrationId}`);
}
