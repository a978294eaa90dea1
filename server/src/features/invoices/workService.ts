import type { Transaction } from '../../database/transaction.ts';
import { buildTimeLines } from '../../domain/timeLines.ts';
import { buildSplitLine } from '../../domain/workLines.ts';
import {
  getUninvoicedTime,
  linkTimeEntries,
  unlinkTimeEntries,
} from '../uninvoicedWork/queries.ts';
import { linkSplits, listUninvoicedSplits, unlinkSplits } from '../uninvoicedWork/splitQueries.ts';
import type { BillingDefaults } from './defaultsQueries.ts';
import type { DraftRequest } from './draftSchemas.ts';
import { insertInvoiceEvent } from './eventQueries.ts';
import type { StoredLine } from './lineQueries.ts';
import { completeLine } from './rules.ts';

/** A line together with the records that it bills. */
export interface WorkLine extends StoredLine {
  timeEntryIds: string[];
  splitId: string | null;
}

/** The lines for the uninvoiced time and splits that `request` selects. */
export async function buildWorkLines(
  transaction: Transaction,
  request: DraftRequest & { rateToBase: string },
  defaults: BillingDefaults,
): Promise<WorkLine[]> {
  const scope = { ...request, currency: defaults.currency };
  const { timeEntries } = await getUninvoicedTime(transaction, scope);
  const splits = await listUninvoicedSplits(transaction, scope);
  const excludedEntryIds = new Set(request.excludedTimeEntryIds);
  const excludedSplitIds = new Set(request.excludedSplitIds);

  const includedEntries = timeEntries.filter(entry => !excludedEntryIds.has(entry.id));
  const timeLines = buildTimeLines(includedEntries, request.groupBy ?? 'project').map(
    (line): WorkLine => ({
      ...completeLine(line, defaults),
      kind: 'time',
      projectId: line.projectId,
      timeEntryIds: line.timeEntryIds,
      splitId: null,
    }),
  );
  const splitLines = splits
    .filter(split => split.projectCurrency === scope.currency && !excludedSplitIds.has(split.id))
    .map((split): WorkLine => ({
      ...completeLine(buildSplitLine(split, scope), defaults),
      kind: 'split',
      projectId: split.projectId,
      timeEntryIds: [],
      splitId: split.id,
    }));
  return [...timeLines, ...splitLines];
}

export async function linkWork(
  transaction: Transaction,
  invoiceId: string,
  lines: WorkLine[],
): Promise<void> {
  if (lines.length > 0) {
    const timeEntryCount = await linkTimeEntries(transaction, invoiceId, lines);
    const splitCount = await linkSplits(transaction, invoiceId, lines);
    await insertInvoiceEvent(transaction, invoiceId, 'time_linked', { timeEntryCount, splitCount });
  }
}

/** Makes the invoice's work available to other invoices, except the work on `keptLineIds`. */
export async function releaseWork(
  transaction: Transaction,
  invoiceId: string,
  keptLineIds: string[] = [],
): Promise<void> {
  const timeEntryCount = await unlinkTimeEntries(transaction, invoiceId, keptLineIds);
  const splitCount = await unlinkSplits(transaction, invoiceId, keptLineIds);
  if (timeEntryCount + splitCount > 0) {
    await insertInvoiceEvent(transaction, invoiceId, 'time_released', {
      timeEntryCount,
      splitCount,
    });
  }
}
