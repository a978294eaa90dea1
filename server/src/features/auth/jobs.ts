import { addMinutes } from 'date-fns/addMinutes';
import { z } from 'zod';
import { generateCode, hashCode } from '../../codes.ts';
import { runWriteTransaction } from '../../database/transaction.ts';
import { defineJob } from '../../jobs/job.ts';
import { renderMailBody } from '../../mail/mailBody.ts';
import { findCredentials, updateResetCode } from './queries.ts';

const RESET_CODE_LIFETIME_MINUTES = 60;
// The retries end within an hour; after that nobody waits for the code.
const RESET_MAIL_MAX_ATTEMPTS = 8;

export const mailPasswordResetJob = defineJob({
  name: 'mail_password_reset',
  payload: z.object({ email: z.string() }),
  maxAttempts: RESET_MAIL_MAX_ATTEMPTS,
  async run({ email }, dependencies) {
    const credentials = await findCredentials(dependencies.pool, email);
    if (!credentials?.active) {
      return;
    }
    const code = generateCode();
    await runWriteTransaction(dependencies, credentials, transaction =>
      updateResetCode(transaction, credentials.memberId, {
        codeHash: hashCode(code),
        expiresAt: addMinutes(transaction.now, RESET_CODE_LIFETIME_MINUTES),
      }),
    );
    await dependencies.mailer.send({
      senderName: 'Millrace',
      to: [email],
      subject: 'Reset your Millrace password',
      ...renderMailBody({
        heading: 'Reset your password',
        paragraphs: [
          'Enter this code in Millrace to choose a new password:',
          code,
          `It works once, for ${RESET_CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, ignore this message and your password stays the same.`,
        ],
      }),
    });
  },
});

export const removeStoredFilesJob = defineJob({
  name: 'remove_stored_files',
  payload: z.object({ storageKeys: z.array(z.string()) }),
  async run({ storageKeys }, { fileStorage }) {
    for (const storageKey of storageKeys) {
      await fileStorage.remove(storageKey);
    }
  },
});
