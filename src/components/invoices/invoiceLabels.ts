import Big from 'big.js';
import { roundAmount } from '../../../server/src/domain/money.ts';
import type { Invoice, InvoiceListItem } from '../../api/invoices';
import { formatDate, formatShortDate } from '../../utils/dates';
import { formatCount, formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import type { BadgeProps } from '../ui/Badge';

const BADGES_BY_STATUS: Record<InvoiceListItem['status'], BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral' },
  scheduled: { label: 'Scheduled', tone: 'accent' },
  sent: { label: 'Sent', tone: 'info' },
  paid: { label: 'Paid', tone: 'success' },
  void: { label: 'Void', tone: 'neutral' },
};

function isPartlySettled({ status, balance, total }: InvoiceListItem): boolean {
  return status === 'sent' && new Big(balance).lt(total);
}

export function hasCreditNotes({ creditedTotal }: InvoiceListItem): boolean {
  return Number(creditedTotal) > 0;
}

/** Payments less refunds. */
function getReceivedAmount({ total, creditedTotal, balance }: InvoiceListItem): Big {
  return new Big(total).minus(creditedTotal).minus(balance);
}

export function getInvoiceBadge(invoice: InvoiceListItem): BadgeProps {
  if (invoice.overdueDayCount > 0) {
    return { label: `${formatCount(invoice.overdueDayCount, 'day')} late`, tone: 'danger' };
  }
  if (invoice.isCredited) {
    return { label: 'Credited', tone: 'neutral' };
  }
  if (
    invoice.status === 'paid' &&
    hasCreditNotes(invoice) &&
    new Big(invoice.creditedTotal).eq(invoice.total)
  ) {
    return { label: 'Written off', tone: 'neutral' };
  }
  return isPartlySettled(invoice) && getReceivedAmount(invoice).gt(0)
    ? { label: 'Partly paid', tone: 'warning' }
    : BADGES_BY_STATUS[invoice.status];
}

export function getInvoiceTitle({ number, status }: InvoiceListItem): string {
  return number ? `Invoice ${number}` : `${BADGES_BY_STATUS[status].label} invoice`;
}

/** The date that matters in the invoice's state, such as `due 25 Jan`. */
export function describeInvoiceProgress(invoice: InvoiceListItem, today: string): string {
  const { status, issueDate, dueDate, paidDate, nextRun, total, currency } = invoice;
  return joinParts([
    status === 'scheduled' && issueDate && `Sends on ${formatShortDate(issueDate, today)}`,
    status === 'sent' && dueDate && `due ${formatShortDate(dueDate, today)}`,
    status === 'void' && issueDate && `issued ${formatShortDate(issueDate, today)}`,
    paidDate &&
      !nextRun &&
      `${invoice.isCredited ? 'settled' : 'paid'} ${formatShortDate(paidDate, today)}`,
    nextRun && `repeats\u00a0${formatShortDate(nextRun, today)}`,
    isPartlySettled(invoice) && `total\u00a0${formatMoney(total, currency)}`,
  ]);
}

/** `45 time entries and 1 cost`; empty when both counts are 0. */
export function describeWorkCounts(timeEntryCount: number, splitCount: number): string {
  return joinParts(
    [
      timeEntryCount > 0 && formatCount(timeEntryCount, 'time entry', 'time entries'),
      splitCount > 0 && formatCount(splitCount, 'cost'),
    ],
    ' and ',
  );
}

/** `Bill from Pixelbank, 6 Jan` */
export function describeBill(bill: NonNullable<Invoice['lines'][number]['bill']>): string {
  return `${bill.kind === 'bill' ? 'Bill' : 'Expense'} from ${bill.supplier}, ${formatDate(bill.date, 'd MMM')}`;
}

/** What the lines lock, such as `18 time entries`; empty when they lock nothing. */
export function describeLockedWork(lines: Invoice['lines']): string {
  const timeEntryCount = lines.reduce((count, line) => count + line.timeEntryCount, 0);
  return describeWorkCounts(timeEntryCount, lines.filter(line => line.bill).length);
}

export function getLineCaption(line: Invoice['lines'][number]): string {
  return line.bill ? describeBill(line.bill) : describeLockedWork([line]);
}

/** What `amount` adds to a list's sum; null when it is already in the base currency. */
export function formatBaseAmount(
  amount: string,
  { currency, rateToBase }: { currency: string; rateToBase: string },
  baseCurrency: string,
): string | null {
  return currency === baseCurrency
    ? null
    : formatMoney(roundAmount(new Big(amount).times(rateToBase), baseCurrency), baseCurrency);
}
