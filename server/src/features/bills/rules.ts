import Big from 'big.js';
import { requirePermission, type Transaction } from '../../database/transaction.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { ApiError, createFieldError } from '../../errors.ts';
import type { Bill, BillChanges, BillRecord } from './schemas.ts';

const PRICE_FIELDS = ['amount', 'vatPct', 'rateToBase'] as const;

/** Without `bills:edit`, a member submits only their own expenses and cannot reimburse them. */
export function authorizeChanges(transaction: Transaction, changes: BillChanges): void {
  const isForOtherMember = changes.submitterId && changes.submitterId !== transaction.memberId;
  if (changes.kind === 'bill' || changes.paidDate || isForOtherMember) {
    requirePermission(transaction, 'bills:edit');
  }
}

/** Once an expense is reimbursed, only a role with `bills:edit` may change it. */
export function requireEditable({ role }: Transaction, bill: Bill): void {
  if (bill.paidDate && !hasPermission(role, 'bills:edit')) {
    throw new ApiError('record_locked', `Expense ${bill.id} was reimbursed on ${bill.paidDate}.`);
  }
}

function hasInvoicedSplit(bill: Bill): boolean {
  return bill.splits.some(split => split.invoiceId);
}

export function requireNoInvoicedSplit(bill: Bill): void {
  if (hasInvoicedSplit(bill)) {
    throw new ApiError('record_locked', `Bill ${bill.id} has a split that is on an invoice.`);
  }
}

/** An invoiced split locks its bill's amount, VAT, currency and rate. */
export function protectInvoicedPrice(stored: Bill, changed: BillRecord): void {
  const changedField =
    stored.currency === changed.currency
      ? PRICE_FIELDS.find(field => !new Big(stored[field]).eq(changed[field]))
      : 'currency';
  if (changedField && hasInvoicedSplit(stored)) {
    throw createFieldError('record_locked', changedField, 'A split of the bill is on an invoice.');
  }
}
