import type { Transaction } from '../../database/transaction.ts';
import { MAX_LINE_COUNT } from '../../domain/limits.ts';
import { buildTimeLines } from '../../domain/timeLines.ts';
import { ApiError, InvalidFieldError } from '../../errors.ts';
import {
  getUninvoicedTime,
  linkTimeEntries,
  unlinkTimeEntries,
} from '../uninvoicedWork/queries.ts';
import type { BillingDefaults } from './defaultsQueries.ts';
import { insertInvoiceEvent } from './eventQueries.ts';
import type { StoredLine } from './lineQueries.ts';
import { completeLine } from './rules.ts';
import type { NewInvoice } from './schemas.ts';

/** A line together with the records that it bills. */
export interface WorkLine extends StoredLine {
  timeEntryIds: string[];
}

/** The lines for the uninvoiced work that `request` selects. */
export async function buildWorkLines(
  transaction: Transaction,
  request: NewInvoice,
  defaults: BillingDefaults,
): Promise<WorkLine[]> {
  const { currency } = defaults;
  const { timeEntries } = await getUninvoicedTime(transaction, { ...request, currency });
  const excludedIds = new Set(request.excludedTimeEntryIds);
  const includedEntries = timeEntries.filter(entry => !excludedIds.has(entry.id));
  const timeLines = buildTimeLines(includedEntries, request.groupBy ?? 'project');

  const lineCount = timeLines.length + (request.lines?.length ?? 0);
  if (lineCount === 0) {
    throw new ApiError(
      'nothing_to_invoice',
      `Account ${request.accountId} has no matching uninvoiced work in ${currency}.`,
    );
  }
  if (lineCount > MAX_LINE_COUNT) {
    throw new InvalidFieldError(
      'groupBy',
      `The grouping gives ${lineCount} lines; expected at most ${MAX_LINE_COUNT}.`,
    );
  }
  return timeLines.map(line => ({
    ...completeLine(line, defaults),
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
