import type { Transaction } from '../../database/transaction.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { getDealRecord } from '../deals/queries.ts';
import { listMembersByIds } from '../members/queries.ts';
import { createNotifications } from '../notifications/queries.ts';
import type { NewNotification } from '../notifications/schemas.ts';
import type { QuoteHeader } from './schemas.ts';

/** Notifies the deal's owner and the member who submitted the quote, if they may read it. */
export async function notifyQuoteOwners(
  transaction: Transaction,
  { id, dealId, submitterId }: QuoteHeader,
  notification: Pick<NewNotification, 'kind' | 'title' | 'body'>,
): Promise<void> {
  const { ownerId } = await getDealRecord(transaction, dealId);
  const members = await listMembersByIds(transaction, [ownerId, submitterId ?? ownerId]);
  const readerIds = members
    .filter(member => hasPermission(member.role, 'sales:read'))
    .map(member => member.id);
  await createNotifications(transaction, readerIds, {
    ...notification,
    targetType: 'quote',
    targetId: id,
  });
}
