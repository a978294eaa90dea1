import Big from 'big.js';
import { roundAmount } from './money.ts';

export const INVOICE_STATUSES = ['draft', 'scheduled', 'sent', 'paid', 'void'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

/**
 * What a list can be narrowed to. `overdue` is the part of `sent` that is past its due date, and
 * `recurring` are the invoices of any status that have a next run.
 */
export const INVOICE_STATUS_FILTERS = [...INVOICE_STATUSES, 'overdue', 'recurring'] as const;
export type InvoiceStatusFilter = (typeof INVOICE_STATUS_FILTERS)[number];

export const MAX_RECIPIENT_COUNT = 10;

const MIN_COUNTER_DIGITS = 4;

export function formatInvoiceNumber(prefix: string, counter: number): string {
  return prefix + String(counter).padStart(MIN_COUNTER_DIGITS, '0');
}

/** Anything that lowers the balance, such as a payment. A negative amount raises it. */
export interface BalanceReduction {
  date: string;
  amount: string;
}

export interface Settlement {
  status: 'sent' | 'paid';
  balance: string;
  paidDate: string | null;
}

/** An invoice is paid as of the date since which its closing balance has been zero or below. */
export function calculateSettlement(
  invoice: { total: string; currency: string; issueDate: string },
  reductions: readonly BalanceReduction[],
): Settlement {
  const amountsByDate = new Map<string, Big>();
  for (const { date, amount } of reductions) {
    amountsByDate.set(date, new Big(amount).plus(amountsByDate.get(date) ?? 0));
  }

  let balance = new Big(invoice.total);
  let paidDate = balance.lte(0) ? invoice.issueDate : null;
  for (const date of [...amountsByDate.keys()].sort()) {
    balance = balance.minus(amountsByDate.get(date) ?? 0);
    paidDate = balance.lte(0) ? (paidDate ?? date) : null;
  }
  return {
    status: paidDate ? 'paid' : 'sent',
    balance: roundAmount(balance, invoice.currency),
    paidDate,
  };
}
