import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/transaction.ts';
import { formatDate } from '../../documents/formatting.ts';
import { addDaysToDate } from '../../domain/periods.ts';
import {
  addMonthsToDate,
  advanceRecurrence,
  countMonthsBetween,
  PERIOD_MONTH_COUNTS,
  type RecurrenceState,
} from '../../domain/recurrence.ts';
import { calculateDocumentTotals } from '../../domain/totals.ts';
import { insertInvoiceEvent } from '../invoices/eventQueries.ts';
import { insertInvoiceLines } from '../invoices/lineQueries.ts';
import { insertDraft, type DraftFields } from '../invoices/queries.ts';
import { updateRecurrence } from '../invoices/recurrenceQueries.ts';
import type { Invoice } from '../invoices/schemas.ts';
import { createNotifications } from '../notifications/queries.ts';
import { findRateToBase } from '../rates/queries.ts';
import { listInvoiceSenderIds } from './queries.ts';

/** A source without an issue date counts as issued one period before its anchor date. */
function countMonthsSinceSource(source: Invoice, runDate: string): number {
  if (source.issueDate) {
    return countMonthsBetween(source.issueDate, runDate);
  }
  const periodMonthCount =
    source.recurrence === 'none' ? 0 : PERIOD_MONTH_COUNTS[source.recurrence];
  return countMonthsBetween(source.recurrenceAnchorDate ?? runDate, runDate) + periodMonthCount;
}

function addDaysToDates(
  source: Invoice,
  runDate: string,
): Pick<DraftFields, 'issueDate' | 'dueDate' | 'periodStart' | 'periodEnd'> {
  const { dueDate, paymentTermDays, periodStart, periodEnd } = source;
  const monthCount = countMonthsSinceSource(source, runDate);
  return {
    issueDate: runDate,
    dueDate: dueDate && addDaysToDate(runDate, paymentTermDays),
    periodStart: periodStart && addMonthsToDate(periodStart, monthCount),
    // Shifts the exclusive end, so that a period ending on 28 February becomes one ending on 31 March.
    periodEnd:
      periodEnd && addDaysToDate(addMonthsToDate(addDaysToDate(periodEnd, 1), monthCount), -1),
  };
}

async function createDraft(
  transaction: Transaction,
  source: Invoice,
  runDate: string,
): Promise<void> {
  const currentRate = await findRateToBase(transaction, source.currency, runDate);
  const draft: DraftFields = {
    ...source,
    ...addDaysToDates(source, runDate),
    id: randomUUID(),
    quoteId: null,
    orderId: null,
    rateToBase: currentRate ?? source.rateToBase,
    isRateRequired: currentRate === undefined,
    recurrenceSourceId: source.id,
  };
  const lines = source.lines
    .filter(line => line.kind === 'manual')
    .map(line => ({ ...line, id: randomUUID() }));

  await insertDraft(transaction, draft, calculateDocumentTotals(lines, draft.currency));
  await insertInvoiceLines(transaction, draft.id, lines);
  await insertInvoiceEvent(transaction, draft.id, 'created');
  await createNotifications(transaction, await listInvoiceSenderIds(transaction), {
    kind: 'invoice',
    title: `Recurring invoice for ${source.accountName}`,
    body: `The draft of ${formatDate(runDate)} is ready to review and send.`,
    targetType: 'invoice',
    targetId: draft.id,
  });
}

/** Creates a draft for each run up to today and advances `nextRun` past it. */
export async function createDueDrafts(transaction: Transaction, source: Invoice): Promise<void> {
  let state: RecurrenceState = source;
  while (state.nextRun && state.nextRun <= transaction.today) {
    await createDraft(transaction, source, state.nextRun);
    state = advanceRecurrence(state);
    await updateRecurrence(transaction, source.id, state);
  }
}
