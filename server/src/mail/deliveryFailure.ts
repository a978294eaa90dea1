import type { JobHelpers } from 'graphile-worker';
import { z } from 'zod';

// A 5xx reply to the envelope or the message. A 5xx reply to AUTH is a configuration error, which
// an operator can correct before the next attempt.
const permanentRejectionSchema = z.object({
  code: z.enum(['EENVELOPE', 'EMESSAGE']),
  responseCode: z.int().min(500),
});

/** Whether a mail job that threw `error` has no further attempt that could succeed. */
export function isFinalDeliveryFailure(error: unknown, { job }: JobHelpers): boolean {
  return job.attempts >= job.max_attempts || permanentRejectionSchema.safeParse(error).success;
}
