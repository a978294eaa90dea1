import {
  getSystemActor,
  runReadTransaction,
  runWriteTransaction,
  type Actor,
} from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadLogoDataUri } from '../../documents/logo.ts';
import type { SalesDocument } from '../../documents/salesDocument.ts';
import { ApiError } from '../../errors.ts';
import { requireStatus } from '../../rules.ts';
import { generateToken, hashToken } from '../../secrets.ts';
import { getCreditNote, listCreditNoteLines } from '../creditNotes/queries.ts';
import { getInvoice, getInvoiceHeader } from '../invoices/queries.ts';
import type { Invoice } from '../invoices/schemas.ts';
import { buildCreditNoteDocument, buildInvoiceDocument } from './invoiceContent.ts';
import { findInvoiceLink, insertInvoiceLink } from './queries.ts';

export interface LoadedInvoice {
  invoice: Invoice;
  document: SalesDocument;
}

export function getInvoiceUrl({ configuration }: Dependencies, token: string): string {
  return `${configuration.PUBLIC_URL}/invoice-links/${token}`;
}

export async function loadInvoice(
  dependencies: Dependencies,
  actor: Actor,
  invoiceId: string,
): Promise<LoadedInvoice> {
  const invoice = await runReadTransaction(dependencies, actor, transaction =>
    getInvoice(transaction, invoiceId),
  );
  const logoDataUri = await loadLogoDataUri(dependencies, actor, invoice.seller.logoFileId);
  return { invoice, document: buildInvoiceDocument(invoice, logoDataUri) };
}

/** The credit note's document, with the invoice that it credits. */
export async function loadCreditNote(
  dependencies: Dependencies,
  actor: Actor,
  creditNoteId: string,
): Promise<LoadedInvoice> {
  const creditNote = await runReadTransaction(dependencies, actor, async transaction => ({
    ...(await getCreditNote(transaction, creditNoteId)),
    lines: await listCreditNoteLines(transaction, creditNoteId),
  }));
  const { invoice, document } = await loadInvoice(dependencies, actor, creditNote.invoiceId);
  return { invoice, document: buildCreditNoteDocument(creditNote, document) };
}

export async function loadLinkedInvoice(
  dependencies: Dependencies,
  token: string,
): Promise<LoadedInvoice> {
  const link = await findInvoiceLink(dependencies.pool, hashToken(token));
  if (!link) {
    throw new ApiError('not_found', 'No invoice link has this token.');
  }
  const actor = await getSystemActor(dependencies, link.workspaceId);
  return loadInvoice(dependencies, actor, link.invoiceId);
}

/** Returns the URL of a new link to the customer's page. Earlier links stay valid. */
export async function createInvoiceLink(
  dependencies: Dependencies,
  actor: Actor,
  invoiceId: string,
): Promise<string> {
  const token = generateToken();
  await runWriteTransaction(dependencies, actor, async transaction => {
    const invoice = await getInvoiceHeader(transaction, invoiceId);
    requireStatus('Invoice', invoice, ['sent', 'paid', 'void']);
    await insertInvoiceLink(transaction, invoiceId, hashToken(token));
  });
  return getInvoiceUrl(dependencies, token);
}
