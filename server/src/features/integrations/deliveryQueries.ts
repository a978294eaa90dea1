import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { combineConditions } from '../../database/fragments.ts';
import { createPage, type Page, type PageRequest, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { BodyFormat, Delivery } from './schemas.ts';

export interface PendingDelivery extends Delivery {
  format: BodyFormat;
  destinationUrl: string;
  signingSecret: string;
}

const DELIVERY_COLUMNS = sql`
  deliveries.id, integration_id, event_type, data, status, attempt_count, attempted_at,
  response_status, error_code, next_attempt_at, created_at`;

export async function listDeliveries(
  transaction: Transaction,
  integrationId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<Delivery>> {
  const condition = combineConditions([
    sql`integration_id = ${integrationId}`,
    cursor && sql`sequence_number < ${cursor.sortKey}`,
  ]);
  const rows = await transaction.queryRows<Sortable<Delivery>>(sql`
    SELECT ${DELIVERY_COLUMNS}, sequence_number AS sort_key
    FROM deliveries
    WHERE ${condition}
    ORDER BY sequence_number DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function findPendingDelivery(
  transaction: Transaction,
  deliveryId: string,
): Promise<PendingDelivery | undefined> {
  return transaction.queryOptionalRow(sql`
    SELECT ${DELIVERY_COLUMNS}, format, destination_url, signing_secret
    FROM deliveries
    JOIN integrations ON integrations.id = integration_id
    WHERE deliveries.id = ${deliveryId} AND status = 'pending'`);
}

export function insertDelivery(
  transaction: Transaction,
  { integrationId, eventType, data }: Pick<Delivery, 'integrationId' | 'eventType' | 'data'>,
): Promise<Delivery> {
  return transaction.queryRow(sql`
    INSERT INTO deliveries (id, integration_id, event_type, data, created_at)
    VALUES (${randomUUID()}, ${integrationId}, ${eventType}, ${JSON.stringify(data)},
      ${transaction.now})
    RETURNING ${DELIVERY_COLUMNS}`);
}

export async function enqueueDelivery(
  transaction: Transaction,
  deliveryId: string,
  delaySeconds: number,
): Promise<void> {
  await transaction.execute(
    sql`SELECT enqueue_delivery(deliveries, ${delaySeconds}) FROM deliveries WHERE id = ${deliveryId}`,
  );
}

export async function writeDeliveryAttempt(
  transaction: Transaction,
  deliveryId: string,
  attempt: Pick<Delivery, 'status' | 'responseStatus' | 'errorCode' | 'nextAttemptAt'>,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE deliveries
    SET status = ${attempt.status}, attempt_count = attempt_count + 1,
      attempted_at = ${transaction.now}, response_status = ${attempt.responseStatus},
      error_code = ${attempt.errorCode}, next_attempt_at = ${attempt.nextAttemptAt}
    WHERE id = ${deliveryId}`);
}

export async function cancelPendingDeliveries(
  transaction: Transaction,
  integrationId: string,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE deliveries
    SET status = 'cancelled', next_attempt_at = NULL
    WHERE integration_id = ${integrationId} AND status = 'pending'`);
}
