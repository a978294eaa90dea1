import type { Transaction } from '../../database/transaction.ts';
import { buildTimeLines } from '../../domain/timeLines.ts';
import {
  getUninvoicedTime,
  linkTimeEntries,
  unlinkTimeEntries,
} from '../uninvoicedWork/queries.ts';
import type { BillingDefaults } from './defaultsQueries.ts';
import { insertInvoiceEvent } from './eventQueries.ts';
import type { StoredLine } from './lineQueries.ts';
import { completeLine } from './rules.ts';
import type { DraftRequest } from './schemas.ts';

/** A line together with the records that it bills. */
export interface WorkLine extends StoredLine {
  timeEntryIds: string[];
}

/** The lines for the uninvoiced work that `request` selects. */
export async function buildWorkLines(
  transaction: Transaction,
  request: Omit<DraftRequest, 'quoteId' | 'orderId'> & { rateToBase: string },
  defaults: BillingDefaults,
): Promise<WorkLine[]> {
  const { currency } = defaults;
  const { timeEntries } = await getUninvoicedTime(transaction, { ...request, currency });
  const excludedIds = new Set(request.excludedTimeEntryIds);
  const includedEntries = timeEntries.filter(entry => !excludedIds.has(entry.id));
  const timeLines = buildTimeLines(includedEntries, request.groupBy ?? 'project');

  return timeLines.map(line => ({
    ...completeLine(line, defaults),
    kind: 'time',
    projectId: line.projectId,
    timeEntryIds: line.timeEntryIds,
  }));
}

export async function linkWork(
  transaction: Transaction,
  invoiceId: string,
  lines: WorkLine[],
): Promise<void> {
  if (lines.length > 0) {
    const timeEntryCount = await linkTimeEntries(transaction, invoiceId, lines);
    await insertInvoiceEvent(transaction, invoiceId, 'time_linked', { timeEntryCount });
  }
}

/** Makes the invoice's work available to other invoices, except the work on `keptLineIds`. */
export async function releaseWork(
  transaction: Transaction,
  invoiceId: string,
  keptLineIds: string[] = [],
): Promise<void> {
  const timeEntryCount = await unlinkTimeEntries(transaction, invoiceId, keptLineIds);
  if (timeEntryCount > 0) {
    await insertInvoiceEvent(transaction, invoiceId, 'time_released', { timeEntryCount });
  }
}
