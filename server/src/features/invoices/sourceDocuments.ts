import type { Transaction } from '../../database/transaction.ts';
import { ApiError, InvalidFieldError } from '../../errors.ts';
import { requireStatus } from '../../rules.ts';
import { getDealRecord } from '../deals/queries.ts';
import { getOrder } from '../orders/queries.ts';
import type { Order } from '../orders/schemas.ts';
import { getQuote } from '../quotes/queries.ts';
import { requireApprovedQuote } from '../quotes/rules.ts';
import type { Quote } from '../quotes/schemas.ts';
import { findRateToBase } from '../rates/queries.ts';
import { getProjectAccountId } from './defaultsQueries.ts';
import type { DraftRequest, NewInvoice } from './draftSchemas.ts';

async function findSourceDocument(
  transaction: Transaction,
  { quoteId, orderId }: NewInvoice,
): Promise<Quote | Order | undefined> {
  if (quoteId && orderId) {
    throw new InvalidFieldError('orderId', 'Expected either quoteId or orderId.');
  }
  if (quoteId) {
    const quote = await getQuote(transaction, quoteId);
    requireApprovedQuote(quote);
    return quote;
  }
  if (orderId) {
    const order = await getOrder(transaction, orderId);
    requireStatus('Order', order, ['confirmed', 'delivered']);
    if (order.invoiceId) {
      throw new ApiError(
        'already_exists',
        `Order ${orderId} already has invoice ${order.invoiceId}.`,
      );
    }
    return order;
  }
  return undefined;
}

/** The project that the source's deal became, unless it has since moved to another account. */
async function findDealProjectId(
  transaction: Transaction,
  source: Quote | Order,
): Promise<string | null> {
  const { projectId } = await getDealRecord(transaction, source.dealId);
  const accountId = projectId && (await getProjectAccountId(transaction, projectId));
  return accountId === source.accountId ? projectId : null;
}

/** Fills the fields that `request` leaves out from the quote or order that it names. */
export async function applySourceDocument(
  transaction: Transaction,
  request: NewInvoice,
): Promise<DraftRequest> {
  const source = await findSourceDocument(transaction, request);
  if (!source) {
    if (!request.accountId) {
      throw new InvalidFieldError('accountId', 'Expected accountId, quoteId or orderId.');
    }
    return { ...request, accountId: request.accountId };
  }

  const { accountId, currency, lines } = source;
  for (const field of ['accountId', 'currency'] as const) {
    if (request[field] && request[field] !== source[field]) {
      throw new InvalidFieldError(field, `Expected ${source[field]}, as on ${source.number}.`);
    }
  }
  const tableRate = await findRateToBase(
    transaction,
    currency,
    request.issueDate ?? transaction.today,
  );
  return {
    projectId: await findDealProjectId(transaction, source),
    rateToBase: tableRate ?? source.rateToBase,
    lines,
    ...request,
    accountId,
    currency,
    // An order's invoice also bills the order's quote.
    quoteId: 'quoteId' in source ? (source.quoteId ?? undefined) : source.id,
  };
}
