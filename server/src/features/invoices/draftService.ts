import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/transaction.ts';
import { calculateDocumentTotals } from '../../domain/totals.ts';
import { findRateToBase, resolveRateToBase } from '../rates/queries.ts';
import { getBillingDefaults, type BillingDefaults } from './defaultsQueries.ts';
import { insertInvoiceEvent } from './eventQueries.ts';
import { deleteInvoiceLines, insertInvoiceLines } from './lineQueries.ts';
import {
  deleteInvoiceRow,
  getInvoice,
  getInvoiceHeader,
  insertDraft,
  updateDraft,
  type DraftFields,
} from './queries.ts';
import { completeLine, requireInvoiceStatus, requireMatchingWork, validateDates } from './rules.ts';
import type { Invoice, InvoiceChanges, NewInvoice } from './schemas.ts';
import { buildWorkLines, linkWork, releaseWork } from './workService.ts';

const EMPTY_DRAFT_FIELDS = {
  projectId: null,
  issueDate: null,
  dueDate: null,
  periodStart: null,
  periodEnd: null,
  note: '',
};

/** The entered rate, else the rate table's for the issue date, else the project's. */
async function resolveInvoiceRate(
  transaction: Transaction,
  { rateToBase, issueDate }: Pick<InvoiceChanges, 'rateToBase' | 'issueDate'>,
  { currency, projectRateToBase }: BillingDefaults,
): Promise<string> {
  const date = issueDate ?? transaction.today;
  if (rateToBase || !projectRateToBase) {
    return resolveRateToBase(transaction, { currency, date, rateToBase });
  }
  return (await findRateToBase(transaction, currency, date)) ?? projectRateToBase;
}

export async function createInvoice(
  transaction: Transaction,
  request: NewInvoice,
): Promise<Invoice> {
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
    ? await buildWorkLines(transaction, request, defaults)
    : [];
  const enteredLines = (request.lines ?? []).map(line => completeLine(line, defaults));
  const lines = [...workLines, ...enteredLines];

  await insertDraft(transaction, draft, calculateDocumentTotals(lines, draft.currency));
  await insertInvoiceLines(transaction, draft.id, lines);
  await insertInvoiceEvent(transaction, draft.id, 'created');
  await linkWork(transaction, draft.id, workLines);
  return getInvoice(transaction, draft.id);
}

export async function updateInvoice(
  transaction: Transaction,
  invoiceId: string,
  changes: InvoiceChanges,
): Promise<Invoice> {
  const stored = await getInvoice(transaction, invoiceId);
  requireInvoiceStatus(stored, ['draft']);
  const merged = { ...stored, ...changes };
  const defaults = await getBillingDefaults(transaction, merged);
  const keepsRate = merged.currency === stored.currency && merged.rateToBase === stored.rateToBase;
  const rateRequest = { issueDate: merged.issueDate, rateToBase: changes.rateToBase };
  const draft: DraftFields = {
    ...merged,
    rateToBase: keepsRate
      ? stored.rateToBase
      : await resolveInvoiceRate(transaction, rateRequest, defaults),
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
  return getInvoice(transaction, invoiceId);
}

export async function deleteInvoice(transaction: Transaction, invoiceId: string): Promise<void> {
  requireInvoiceStatus(await getInvoiceHeader(transaction, invoiceId), ['draft']);
  await releaseWork(transaction, invoiceId);
  await deleteInvoiceRow(transaction, invoiceId);
}
