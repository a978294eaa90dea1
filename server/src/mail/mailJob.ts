import type { JobHelpers } from 'graphile-worker';
import { z } from 'zod';
import {
  getSystemActor,
  runWriteTransaction,
  type Actor,
  type Transaction,
} from '../database/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { OUTGOING_MAIL_LIMIT } from '../http/rateLimiter.ts';
import { defineJob, type Job } from '../jobs/job.ts';
import type { Mail } from './mailer.ts';

export type DeliveryOutcome = 'delivered' | 'failed';

interface MailJobDeclaration<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
  /** Undefined when the mail must no longer be sent, which counts as `failed`. */
  prepareMail(
    dependencies: Dependencies,
    actor: Actor,
    payload: NoInfer<Payload>,
  ): Promise<Mail | undefined>;
  recordOutcome(
    transaction: Transaction,
    payload: NoInfer<Payload>,
    outcome: DeliveryOutcome,
  ): Promise<void>;
}

// A 5xx reply to the envelope or the message. A 5xx reply to AUTH is a configuration error, which
// an operator can correct before the next attempt.
const permanentRejectionSchema = z.object({
  code: z.enum(['EENVELOPE', 'EMESSAGE']),
  responseCode: z.int().min(500),
});

/** Whether a job that threw `error` has no further attempt that could succeed. */
function isFinalFailure(error: unknown, { job }: JobHelpers): boolean {
  return job.attempts >= job.max_attempts || permanentRejectionSchema.safeParse(error).success;
}

/** A job that mails a customer. It retries until the outcome is final, and then records it. */
export function defineMailJob<Payload extends { workspaceId: string }>(
  declaration: MailJobDeclaration<Payload>,
): Job<Payload> {
  async function deliverMail(
    dependencies: Dependencies,
    actor: Actor,
    payload: Payload,
  ): Promise<DeliveryOutcome> {
    await dependencies.rateLimiter.consume(OUTGOING_MAIL_LIMIT, actor.workspaceId);
    const mail = await declaration.prepareMail(dependencies, actor, payload);
    if (!mail) {
      return 'failed';
    }
    await dependencies.mailer.send(mail);
    return 'delivered';
  }

  return defineJob({
    name: declaration.name,
    payload: declaration.payload,
    async run(payload, dependencies, helpers) {
      const actor = await getSystemActor(dependencies, payload.workspaceId);
      let outcome: DeliveryOutcome;
      try {
        outcome = await deliverMail(dependencies, actor, payload);
      } catch (error) {
        if (!isFinalFailure(error, helpers)) {
          throw error;
        }
        dependencies.logger.warn(
          { err: error, jobId: helpers.job.id },
          'The mail is undeliverable.',
        );
        outcome = 'failed';
      }
      await runWriteTransaction(dependencies, actor, transaction =>
        declaration.recordOutcome(transaction, payload, outcome),
      );
    },
  });
}
