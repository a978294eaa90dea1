import { getMonthRange } from '../../../server/src/domain/periods.ts';
import type { InvoiceFilter, InvoiceSummary } from '../../api/invoices';
import type { InvoiceListParams } from '../../types/routes/invoices';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

export function buildInvoiceFilter(params: InvoiceListParams, search: string): InvoiceFilter {
  const { status, paidMonth, accountId, projectId } = params;
  if (!paidMonth) {
    return { status, accountId, projectId, search };
  }
  const { from, to } = getMonthRange(paidMonth);
  return { status: 'paid', paidFrom: from, paidTo: to, accountId, projectId, search };
}

export function describeReceivables({ byStatus, currency }: InvoiceSummary): string {
  const { sent, overdue } = byStatus;
  return joinParts([
    `${formatMoney(sent.balance, currency)} outstanding`,
    overdue.count > 0 && `${formatMoney(overdue.balance, currency)} overdue`,
  ]);
}

/** What the listed invoices add up to, in the base currency. */
export function describeListSum(summary: InvoiceSummary, status: InvoiceFilter['status']): string {
  const { net, total, balance, byStatus, currency } = summary;
  switch (status) {
    case undefined:
      return `${formatMoney(byStatus.sent.balance, currency)} outstanding`;
    case 'sent':
    case 'overdue':
      return `${formatMoney(balance, currency)} to collect`;
    default:
      return `${formatMoney(net, currency)} net\n${formatMoney(total, currency)} with VAT`;
  }
}
