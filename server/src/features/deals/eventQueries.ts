import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import type { DealEvent, DealRecord } from './schemas.ts';

/** Records that the caller brought `deal` to its present state. */
export async function insertDealEvent(
  transaction: Transaction,
  deal: DealRecord,
  type: DealEvent['type'],
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO deal_events (deal_id, type, stage_name, lost_reason, member_id, created_at)
    VALUES (${deal.id}, ${type}, (SELECT name FROM stages WHERE id = ${deal.stageId}),
      ${deal.lostReason}, ${transaction.memberId}, ${transaction.now})`);
}

export function listDealEvents(transaction: Transaction, dealId: string): Promise<DealEvent[]> {
  return transaction.queryRows(sql`
    SELECT deal_events.id, type, stage_name, lost_reason, members.name AS member_name,
      deal_events.created_at
    FROM deal_events
    JOIN members ON members.id = deal_events.member_id
    WHERE deal_id = ${dealId}
    ORDER BY deal_events.id DESC`);
}
