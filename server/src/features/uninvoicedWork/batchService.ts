import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors.ts';
import { createInvoice } from '../invoices/draftService.ts';
import type { Invoice } from '../invoices/schemas.ts';
import type { InvoiceBatch } from './schemas.ts';

/** Skips a target without work, which another member may have invoiced in the meantime. */
export async function createInvoiceBatch(
  transaction: Transaction,
  { targets, until, groupBy }: InvoiceBatch,
): Promise<Invoice[]> {
  const drafts: Invoice[] = [];
  for (const target of targets) {
    try {
      drafts.push(
        await createInvoice(transaction, { ...target, until, groupBy, includeUninvoiced: true }),
      );
    } catch (error) {
      // createInvoice throws this code before it writes anything.
      if (!(error instanceof ApiError && error.code === 'nothing_to_invoice')) {
        throw error;
      }
    }
  }
  return drafts;
}
