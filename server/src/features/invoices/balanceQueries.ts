import type { Transaction } from '../../database/transaction.ts';
import { calculateSettlement } from '../../domain/invoices.ts';
import { listCreditNoteAmounts } from '../creditNotes/queries.ts';
import { listAllPayments } from '../payments/queries.ts';
import { updateInvoiceStatus, type InvoiceHeader } from './queries.ts';

/** Recomputes the balance, the status and the paid date of an issued invoice. */
export async function updateInvoiceBalance(
  transaction: Transaction,
  invoice: InvoiceHeader,
): Promise<void> {
  const payments = await listAllPayments(transaction, invoice.id);
  const credits = await listCreditNoteAmounts(transaction, invoice.id);
  const issueDate = invoice.issueDate ?? transaction.today;
  const settlement = calculateSettlement({ ...invoice, issueDate }, [...payments, ...credits]);
  await updateInvoiceStatus(transaction, invoice.id, settlement);
}
