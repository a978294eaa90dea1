import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import { generateCode, hashCode } from '../../codes.ts';
import {
  getSystemActor,
  runWriteTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { ROLE_LABELS } from '../../domain/roleLabels.ts';
import { OUTGOING_MAIL_LIMIT } from '../../http/rateLimiter.ts';
import { defineJob } from '../../jobs/job.ts';
import { renderMailBody } from '../../mail/mailBody.ts';
import type { Mail } from '../../mail/mailer.ts';
import { getWorkspace } from '../workspace/queries.ts';
import { listInvitationsByIds, markInvitationMailed, updateInvitationCode } from './queries.ts';

const INVITATION_LIFETIME_DAYS = 7;

/** Stores `code` and returns its mail; undefined when the invitation is revoked or already mailed. */
async function prepareInvitationMail(
  transaction: Transaction,
  { invitationId, code, publicUrl }: { invitationId: string; code: string; publicUrl: string },
): Promise<Mail | undefined> {
  const [invitation] = await listInvitationsByIds(transaction, [invitationId]);
  if (!invitation || invitation.mailedAt) {
    return undefined;
  }
  await updateInvitationCode(transaction, invitationId, {
    codeHash: hashCode(code),
    expiresAt: addDays(transaction.now, INVITATION_LIFETIME_DAYS),
  });
  const workspace = await getWorkspace(transaction);
  return {
    senderName: workspace.name,
    to: [invitation.email],
    subject: `Join ${workspace.name} on Millrace`,
    ...renderMailBody({
      heading: `Join ${workspace.name}`,
      paragraphs: [
        `${invitation.inviterName} invited you to Millrace as a ${ROLE_LABELS[invitation.role].toLowerCase()}. Open the link on your tablet or phone, or choose “I have an invitation” in the app and enter this code:`,
        code,
        `The server address is ${publicUrl} and the code works once, for ${INVITATION_LIFETIME_DAYS} days.`,
      ],
      link: { label: 'Accept the invitation', url: `${publicUrl}/invitations/${code}` },
    }),
  };
}

export const mailInvitationJob = defineJob({
  name: 'mail_invitation',
  payload: z.object({ workspaceId: z.string(), invitationId: z.string() }),
  async run({ workspaceId, invitationId }, dependencies) {
    const { configuration, mailer, rateLimiter } = dependencies;
    const actor = await getSystemActor(dependencies, workspaceId);
    const code = generateCode();
    const mail = await runWriteTransaction(dependencies, actor, transaction =>
      prepareInvitationMail(transaction, {
        invitationId,
        code,
        publicUrl: configuration.PUBLIC_URL,
      }),
    );
    if (!mail) {
      return;
    }
    await rateLimiter.consume(OUTGOING_MAIL_LIMIT, workspaceId);
    await mailer.send(mail);
    await runWriteTransaction(dependencies, actor, transaction =>
      markInvitationMailed(transaction, hashCode(code)),
    );
  },
});
