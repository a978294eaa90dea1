import type { MemberTransaction } from '../../database/transaction.ts';
import { LOGO_CONTENT_TYPES, MAX_LOGO_BYTES } from '../../domain/workspace.ts';
import { ApiError, InvalidFieldError } from '../../errors.ts';
import { getOwnUpload } from '../files/queries.ts';
import {
  getHighestInvoiceCounter,
  getWorkspace,
  hasStoredAmounts,
  replaceAccountCurrency,
  updateWorkspace,
} from './queries.ts';
import type { Workspace, WorkspaceChanges } from './schemas.ts';

async function validateLogo(transaction: MemberTransaction, fileId: string): Promise<void> {
  const { contentType, size } = await getOwnUpload(transaction, fileId);
  if (!LOGO_CONTENT_TYPES.includes(contentType) || size > MAX_LOGO_BYTES) {
    throw new InvalidFieldError(
      'logoFileId',
      `Expected a PNG or JPEG of at most ${MAX_LOGO_BYTES} bytes; got ${size} bytes of ${contentType}.`,
    );
  }
}

async function requireNoStoredAmounts(transaction: MemberTransaction): Promise<void> {
  if (await hasStoredAmounts(transaction)) {
    const message = `Amounts are stored in ${transaction.baseCurrency}.`;
    throw new ApiError('base_currency_locked', message, [{ field: 'baseCurrency', message }]);
  }
}

export async function changeWorkspace(
  transaction: MemberTransaction,
  changes: WorkspaceChanges,
): Promise<Workspace> {
  const previous = await getWorkspace(transaction);
  const workspace = { ...previous, ...changes };
  if (workspace.nextInvoiceNumber < previous.nextInvoiceNumber) {
    throw new InvalidFieldError(
      'nextInvoiceNumber',
      `Expected at least ${previous.nextInvoiceNumber}.`,
    );
  }
  if (workspace.invoicePrefix !== previous.invoicePrefix) {
    // Imported invoices can already have numbers with the new prefix.
    const highestCounter = await getHighestInvoiceCounter(transaction, workspace.invoicePrefix);
    workspace.nextInvoiceNumber = Math.max(workspace.nextInvoiceNumber, highestCounter + 1);
  }
  if (workspace.logoFileId && workspace.logoFileId !== previous.logoFileId) {
    await validateLogo(transaction, workspace.logoFileId);
  }
  if (workspace.baseCurrency !== previous.baseCurrency) {
    await requireNoStoredAmounts(transaction);
    await replaceAccountCurrency(transaction, previous.baseCurrency, workspace.baseCurrency);
  }

  await updateWorkspace(transaction, workspace);
  return getWorkspace(transaction);
}
