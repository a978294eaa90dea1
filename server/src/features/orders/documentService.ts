import { getDateInTimeZone } from '../../clock.ts';
import { runReadTransaction, type Actor } from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatDate } from '../../documents/formatting.ts';
import { loadLogoDataUri } from '../../documents/logo.ts';
import { loadCurrentParties } from '../../documents/parties.ts';
import type { SalesDocument } from '../../documents/salesDocument.ts';
import { getOrder } from './queries.ts';
import type { OrderStatus } from './schemas.ts';

const WATERMARKS_BY_STATUS: Record<OrderStatus, string | null> = {
  draft: 'Draft',
  confirmed: null,
  delivered: null,
  cancelled: 'Cancelled',
};

export async function loadOrderDocument(
  dependencies: Dependencies,
  actor: Actor,
  orderId: string,
): Promise<SalesDocument> {
  const { order, seller, buyer } = await runReadTransaction(
    dependencies,
    actor,
    async transaction => {
      const order = await getOrder(transaction, orderId);
      return { order, ...(await loadCurrentParties(transaction, order.accountId)) };
    },
  );
  const orderDate = getDateInTimeZone(
    new Date(order.confirmedAt ?? order.createdAt),
    actor.timeZone,
  );

  return {
    title: 'Order',
    number: order.number,
    currency: order.currency,
    logoDataUri: await loadLogoDataUri(dependencies, actor, seller.logoFileId),
    seller: { ...seller, email: seller.billingEmail },
    buyer,
    fields: [
      { label: 'Order date', value: formatDate(orderDate) },
      { label: 'Delivery date', value: order.deliveryDate && formatDate(order.deliveryDate) },
      { label: 'Your reference', value: buyer.buyerReference },
      { label: 'Subject', value: order.dealTitle },
    ],
    lines: order.lines,
    note: order.note,
    watermark: WATERMARKS_BY_STATUS[order.status],
  };
}
