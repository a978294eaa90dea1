import {
  getSystemActor,
  runReadTransaction,
  runWriteTransaction,
  type Actor,
} from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadLogoDataUri } from '../../documents/logo.ts';
import type { SalesDocument } from '../../documents/salesDocument.ts';
import { getQuoteState, type QuoteState } from '../../domain/quotes.ts';
import { ApiError } from '../../errors.ts';
import { requireStatus } from '../../rules.ts';
import { generateToken, hashToken } from '../../secrets.ts';
import { getQuote, getQuoteHeader } from '../quotes/queries.ts';
import { requireApproval } from '../quotes/rules.ts';
import type { Quote } from '../quotes/schemas.ts';
import { findQuoteLink, insertQuoteLink } from './queries.ts';
import { buildQuoteDocument } from './quoteContent.ts';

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
  const { quote, state } = await runReadTransaction(dependencies, actor, async transaction => {
    const quote = await getQuote(transaction, quoteId);
    return { quote, state: getQuoteState(quote, transaction.today) };
  });
  const logoDataUri = await loadLogoDataUri(dependencies, actor, quote.seller.logoFileId);
  return { quote, state, document: buildQuoteDocument(quote, logoDataUri) };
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
    requireStatus('Quote', quote, ['sent']);
    await insertQuoteLink(transaction, quoteId, hashToken(token));
  });
  return getQuoteUrl(dependencies, token);
}
