import type { JobHelpers } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { isFinalDeliveryFailure } from './deliveryFailure.ts';

export type DeliveryOutcome = 'delivered' | 'failed';

/** Runs `deliver` within a job. A failure that a retry could overcome is rethrown. */
export async function attemptDelivery(
  { logger }: Dependencies,
  helpers: JobHelpers,
  deliver: () => Promise<DeliveryOutcome>,
): Promise<DeliveryOutcome> {
  try {
    return await deliver();
  } catch (error) {
    if (!isFinalDeliveryFailure(error, helpers)) {
      throw error;
    }
    logger.warn({ err: error, jobId: helpers.job.id }, 'The mail is undeliverable.');
    return 'failed';
  }
}
