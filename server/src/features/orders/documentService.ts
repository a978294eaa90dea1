import { getDateInTimeZone } from '../../clock.ts';
import { runReadTransaction, type Actor } from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatDate } from '../../documents/formatting.ts';
import { readLogoDataUri } from '../../documents/logo.ts';
import { loadCurrentParties } from '../../documents/parties.ts';
import type { SalesDocument } from '../../documents/salesDocument.ts';
import { getFile } from '../files/queries.ts';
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
  const { order, seller, buyer, logoFile } = await runReadTransaction(
    dependencies,
    actor,
    async transaction => {
      const order = await getOrder(transaction, orderId);
      const { seller, buyer } = await loadCurrentParties(transaction, order.accountId);
      const logoFile = seller.logoFileId ? await getFile(transaction, seller.logoFileId) : null;
      return { order, seller, buyer, logoFile };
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
    logoDataUri: logoFile && (await readLogoDataUri(dependencies, logoFile)),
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
