import type { MemberTransaction, Transaction } from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { InvalidFieldError } from '../../errors.ts';
import { requireStatus } from '../../rules.ts';
import { generateToken, hashToken } from '../../secrets.ts';
import { getContact } from '../contacts/queries.ts';
import { getProjectRecord } from '../projects/queries.ts';
import { getBoardLink, insertLinkToken, upsertBoardLink } from './linkQueries.ts';
import type { BoardLink, NewBoardLink } from './schemas.ts';

export function getBoardUrl({ configuration }: Dependencies, token: string): string {
  return `${configuration.PUBLIC_URL}/boards/${token}`;
}

export async function createBoardLink(
  transaction: MemberTransaction,
  input: NewBoardLink,
): Promise<BoardLink> {
  const project = await getProjectRecord(transaction, input.projectId);
  const contact = await getContact(transaction, input.contactId);
  if (contact.accountId !== project.accountId) {
    throw new InvalidFieldError('contactId', "Expected a contact of the project's account.");
  }
  requireStatus('Project', project, ['active', 'done']);
  return getBoardLink(transaction, await upsertBoardLink(transaction, input));
}

/** Returns a new token of the link. Earlier tokens stay valid until the link is deleted. */
export async function issueLinkToken(transaction: Transaction, linkId: string): Promise<string> {
  const token = generateToken();
  await insertLinkToken(transaction, linkId, hashToken(token));
  return token;
}
