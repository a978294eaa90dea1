import Big from 'big.js';
import type { InvoiceListItem } from '../../api/invoices';
import { formatShortDate } from '../../utils/dates';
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

export function isPartlyPaid({ status, balance, total }: InvoiceListItem): boolean {
  return status === 'sent' && new Big(balance).lt(total);
}

export function getInvoiceBadge(invoice: InvoiceListItem): BadgeProps {
  if (invoice.overdueDayCount > 0) {
    return { label: `${formatCount(invoice.overdueDayCount, 'day')} late`, tone: 'danger' };
  }
  return isPartlyPaid(invoice)
    ? { label: 'Partly paid', tone: 'warning' }
    : BADGES_BY_STATUS[invoice.status];
}

export function getInvoiceTitle({ number }: InvoiceListItem): string {
  return number ? `Invoice ${number}` : 'Draft invoice';
}

/** The date that matters in the invoice's state, such as `due 25 Jan`. */
export function describeInvoiceProgress(invoice: InvoiceListItem, today: string): string {
  const { status, issueDate, dueDate, paidDate, total, currency } = invoice;
  return joinParts([
    status === 'sent' && dueDate && `due ${formatShortDate(dueDate, today)}`,
    status === 'void' && issueDate && `issued ${formatShortDate(issueDate, today)}`,
    paidDate && `paid ${formatShortDate(paidDate, today)}`,
    isPartlyPaid(invoice) && `total\u00a0${formatMoney(total, currency)}`,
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
