import { z } from 'zod';
import { runWriteTransaction, type Transaction } from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { renderMailBody } from '../../mail/mailBody.ts';
import type { Mail } from '../../mail/mailer.ts';
import { defineMailJob } from '../../mail/mailJob.ts';
import { getMember } from '../members/queries.ts';
import { findBoardAccess, getBoardLink, updateLinkMailStatus } from './linkQueries.ts';
import { getBoardUrl, issueLinkToken } from './linkService.ts';
import type { BoardLink } from './schemas.ts';

/** Undefined when the link gives no access or its contact has no e-mail address. */
async function prepareLinkMail(
  dependencies: Dependencies,
  transaction: Transaction,
  linkId: string,
): Promise<Mail | undefined> {
  const access = await findBoardAccess(transaction, linkId);
  const contactEmail = access && (await getBoardLink(transaction, linkId)).contactEmail;
  if (!access || !contactEmail) {
    return undefined;
  }
  const creator = await getMember(transaction, access.creatorId);
  const url = getBoardUrl(dependencies, await issueLinkToken(transaction, linkId));
  return {
    senderName: access.workspaceName,
    to: [contactEmail],
    replyTo: creator.email ?? undefined,
    subject: `Follow ${access.projectName} with ${access.workspaceName}`,
    ...renderMailBody({
      heading: access.projectName,
      paragraphs: [
        `${creator.name} of ${access.workspaceName} shared the project’s board with you. You can see how the work is going, comment on it and add your own cards.`,
        'You need no account. Anyone with the link can write in your name, so please keep it to yourself.',
      ],
      link: { label: 'Open the board', url },
    }),
  };
}

export const boardLinkMailJob = defineMailJob({
  name: 'mail_board_link',
  payload: z.object({ workspaceId: z.string(), linkId: z.string() }),
  prepareMail: (dependencies, actor, { linkId }) =>
    runWriteTransaction(dependencies, actor, transaction =>
      prepareLinkMail(dependencies, transaction, linkId),
    ),
  recordOutcome: (transaction, { linkId }, outcome) =>
    updateLinkMailStatus(transaction, linkId, outcome),
});

/** Delivery starts when `transaction` commits. A link has at most one waiting mail. */
export async function enqueueLinkMail(
  transaction: Transaction,
  linkId: string,
): Promise<BoardLink> {
  const link = await getBoardLink(transaction, linkId);
  if (!link.contactEmail) {
    throw new ApiError('details_incomplete', `Contact ${link.contactId} has no email.`);
  }
  if (link.mailStatus !== 'waiting') {
    await updateLinkMailStatus(transaction, linkId, 'waiting');
    await boardLinkMailJob.enqueue(transaction, { workspaceId: transaction.workspaceId, linkId });
  }
  return { ...link, mailStatus: 'waiting' };
}
