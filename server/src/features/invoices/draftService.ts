import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/transaction.ts';
import { NO_RECURRENCE } from '../../domain/recurrence.ts';
import { calculateDocumentTotals } from '../../domain/totals.ts';
import { requireStatus } from '../../rules.ts';
import { getBillingDefaults, resolveInvoiceRate } from './defaultsQueries.ts';
import type { InvoiceChanges, NewInvoice } from './draftSchemas.ts';
import { insertInvoiceEvent } from './eventQueries.ts';
import { buildInstalmentLines } from './instalmentService.ts';
import { deleteInvoiceLines, insertInvoiceLines } from './lineQueries.ts';
import {
  deleteInvoice,
  getInvoice,
  getInvoiceHeader,
  insertDraft,
  updateDraft,
  type DraftFields,
} from './queries.ts';
import { applyRecurrenceChanges } from './recurrenceService.ts';
import { completeLine, requireMatchingWork, validateDates, validateLineCount } from './rules.ts';
import type { Invoice } from './schemas.ts';
import { applySourceDocument } from './sourceDocuments.ts';
import { buildWorkLines, linkWork, releaseWork } from './workService.ts';

const EMPTY_DRAFT_FIELDS = {
  projectId: null,
  quoteId: null,
  orderId: null,
  issueDate: null,
  dueDate: null,
  periodStart: null,
  periodEnd: null,
  note: '',
  isRateRequired: false,
  recurrenceSourceId: null,
};

export async function createInvoice(
  transaction: Transaction,
  newInvoice: NewInvoice,
): Promise<Invoice> {
  const request = await applySourceDocument(transaction, newInvoice);
  const defaults = await getBillingDefaults(transaction, request);
  const draft: DraftFields = {
    ...EMPTY_DRAFT_FIELDS,
    ...request,
    id: request.id ?? randomUUID(),
    currency: defaults.currency,
    rateToBase: await resolveInvoiceRate(transaction, request, defaults),
  };
  validateDates(draft);
  const workLines = request.includeUninvoiced
    ? await buildWorkLines(transaction, { ...request, rateToBase: draft.rateToBase }, defaults)
    : [];
  const enteredLines = (request.lines ?? []).map(line => completeLine(line, defaults));
  const instalmentLines = await buildInstalmentLines(transaction, request, defaults);
  const lines = [...instalmentLines, ...workLines, ...enteredLines];
  validateLineCount(request, lines.length);

  await insertDraft(transaction, draft, calculateDocumentTotals(lines, draft.currency));
  await insertInvoiceLines(transaction, draft.id, lines);
  await insertInvoiceEvent(transaction, draft.id, 'created');
  await linkWork(transaction, draft.id, workLines);
  await applyRecurrenceChanges(transaction, { ...draft, ...NO_RECURRENCE }, request);
  return getInvoice(transaction, draft.id);
}

async function changeDraft(
  transaction: Transaction,
  stored: Invoice,
  changes: InvoiceChanges,
): Promise<void> {
  const invoiceId = stored.id;
  requireStatus('Invoice', stored, ['draft']);
  const merged = { ...stored, ...changes };
  const defaults = await getBillingDefaults(transaction, merged);
  const keepsRate = merged.currency === stored.currency && merged.rateToBase === stored.rateToBase;
  const rateRequest = { issueDate: merged.issueDate, rateToBase: changes.rateToBase };
  const draft: DraftFields = {
    ...merged,
    rateToBase: keepsRate
      ? stored.rateToBase
      : await resolveInvoiceRate(transaction, rateRequest, defaults),
    isRateRequired: stored.isRateRequired && keepsRate && !changes.rateToBase,
  };
  const storedLinesById = new Map(stored.lines.map(line => [line.id, line]));
  const lines = merged.lines.map(line =>
    completeLine(line, defaults, storedLinesById.get(line.id ?? '')),
  );
  validateDates(draft);
  requireMatchingWork(stored, draft, lines);

  await updateDraft(transaction, draft, calculateDocumentTotals(lines, draft.currency));
  if (changes.lines) {
    const lineIds = lines.map(line => line.id);
    await releaseWork(transaction, invoiceId, lineIds);
    await deleteInvoiceLines(transaction, invoiceId);
    await insertInvoiceLines(transaction, invoiceId, lines);
  }
}

/** The recurrence fields can change in any status but `void`, the others only in a draft. */
export async function changeInvoice(
  transaction: Transaction,
  invoiceId: string,
  changes: InvoiceChanges,
): Promise<Invoice> {
  const stored = await getInvoice(transaction, invoiceId);
  requireStatus('Invoice', stored, ['draft', 'scheduled', 'sent', 'paid']);
  const { recurrence, nextRun, recurrenceEndDate, ...draftChanges } = changes;

  if (Object.keys(draftChanges).length > 0) {
    await changeDraft(transaction, stored, draftChanges);
  }
  await applyRecurrenceChanges(
    transaction,
    { ...stored, ...draftChanges },
    { recurrence, nextRun, recurrenceEndDate },
  );
  return getInvoice(transaction, invoiceId);
}

export async function removeInvoice(transaction: Transaction, invoiceId: string): Promise<void> {
  requireStatus('Invoice', await getInvoiceHeader(transaction, invoiceId), ['draft']);
  await releaseWork(transaction, invoiceId);
  await deleteInvoice(transaction, invoiceId);
}
