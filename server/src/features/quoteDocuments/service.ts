import {
  getSystemActor,
  runReadTransaction,
  runWriteTransaction,
  type Actor,
} from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { readLogoDataUri } from '../../documents/logo.ts';
import type { SalesDocument } from '../../documents/salesDocument.ts';
import { getQuoteState, type QuoteState } from '../../domain/quotes.ts';
import { ApiError } from '../../errors.ts';
import { generateToken, hashToken } from '../../secrets.ts';
import { getFile } from '../files/queries.ts';
import { getQuote, getQuoteHeader } from '../quotes/queries.ts';
import { requireApproval, requireQuoteStatus } from '../quotes/rules.ts';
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
