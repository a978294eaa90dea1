import {
  getSystemActor,
  runReadTransaction,
  runWriteTransaction,
  type Actor,
  type Transaction,
} from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { readLogoDataUri } from '../../documents/logo.ts';
import type { SalesDocument } from '../../documents/salesDocument.ts';
import { getQuoteState, type QuoteState } from '../../domain/quotes.ts';
import { ApiError } from '../../errors.ts';
import { generateToken, hashToken } from '../../secrets.ts';
import { getFile } from '../files/queries.ts';
import { notifyQuoteOwners } from '../quotes/notifications.ts';
import { getQuote, getQuoteHeader, updateQuoteRow } from '../quotes/queries.ts';
import { requireApproval, requireQuoteStatus } from '../quotes/rules.ts';
import type { Quote } from '../quotes/schemas.ts';
import { findQuoteLink, insertQuoteLink } from './queries.ts';
import { buildQuoteDocument } from './quoteContent.ts';
import type { ResponseForm } from './schemas.ts';

export interface LoadedQuote {
  quote: Quote;
  state: QuoteState;
  document: SalesDocument;
}

export function getQuoteUrl({ configuration }: Dependencies, token: string): string {
  return `${configuration.PUBLIC_URL}/quote-links/${token}`;
}

export async function loadQuote(
  dependencies: Dependencies,
  actor: Actor,
  quoteId: string,
): Promise<LoadedQuote> {
  const { logoFile, ...loaded } = await runReadTransaction(
    dependencies,
    actor,
    async transaction => {
      const quote = await getQuote(transaction, quoteId);
      const { logoFileId } = quote.seller;
      return {
        quote,
        state: getQuoteState(quote, transaction.today),
        logoFile: logoFileId ? await getFile(transaction, logoFileId) : null,
      };
    },
  );
  const logoDataUri = logoFile && (await readLogoDataUri(dependencies, logoFile));
  return { ...loaded, document: buildQuoteDocument(loaded.quote, logoDataUri) };
}

export async function resolveQuoteLink(
  dependencies: Dependencies,
  token: string,
): Promise<{ actor: Actor; quoteId: string }> {
  const link = await findQuoteLink(dependencies.pool, hashToken(token));
  if (!link) {
    throw new ApiError('not_found', 'No quote link has this token.');
  }
  return { actor: await getSystemActor(dependencies, link.workspaceId), quoteId: link.quoteId };
}

/** Returns the URL of a new link to the customer's page. Earlier links stay valid. */
export async function createQuoteLink(
  dependencies: Dependencies,
  actor: Actor,
  quoteId: string,
): Promise<string> {
  const token = generateToken();
  await runWriteTransaction(dependencies, actor, async transaction => {
    const quote = await getQuoteHeader(transaction, quoteId);
    requireApproval(quote);
    requireQuoteStatus(quote, ['sent']);
    await insertQuoteLink(transaction, quoteId, hashToken(token));
  });
  return getQuoteUrl(dependencies, token);
}

/** Has no effect on an answered, expired or withdrawn quote; its page then says why. */
export async function recordCustomerResponse(
  transaction: Transaction,
  quoteId: string,
  { response, name, comment }: ResponseForm,
): Promise<void> {
  const quote = await getQuoteHeader(transaction, quoteId);
  if (getQuoteState(quote, transaction.today) !== 'sent') {
    return;
  }

  await updateQuoteRow(transaction, {
    ...quote,
    customerResponse: response,
    responderName: name,
    responseComment: comment || null,
    respondedAt: transaction.now,
  });
  await notifyQuoteOwners(transaction, quote, {
    kind: 'customerResponse',
    title: `${quote.accountName} ${response} quote ${quote.number}`,
    body: comment ? `${name}: ${comment}` : `${name} · ${quote.dealTitle}`,
  });
}
