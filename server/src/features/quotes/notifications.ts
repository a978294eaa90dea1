import type { Transaction } from '../../database/transaction.ts';
import { getDealRecord } from '../deals/queries.ts';
import { createNotifications } from '../notifications/queries.ts';
import type { NewNotification } from '../notifications/schemas.ts';
import type { QuoteHeader } from './schemas.ts';

/** Notifies the deal's owner and the member who submitted the quote. */
export async function notifyQuoteOwners(
  transaction: Transaction,
  { id, dealId, submitterId }: QuoteHeader,
  notification: Pick<NewNotification, 'kind' | 'title' | 'body'>,
): Promise<void> {
  const { ownerId } = await getDealRecord(transaction, dealId);
  await createNotifications(transaction, [ownerId, submitterId ?? ownerId], {
    ...notification,
    targetType: 'quote',
    targetId: id,
  });
}
