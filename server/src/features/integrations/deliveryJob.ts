import { setTimeout as sleep } from 'node:timers/promises';
import { addSeconds } from 'date-fns/addSeconds';
import { z } from 'zod';
import {
  getSystemActor,
  runReadTransaction,
  runWriteTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { defineJob } from '../../jobs/job.ts';
import {
  enqueueDelivery,
  findPendingDelivery,
  writeDeliveryAttempt,
  type PendingDelivery,
} from './deliveryQueries.ts';
import { updateDeliveryHealth } from './queries.ts';
import { getRetryDelaySeconds } from './retries.ts';
import { changeIntegration } from './service.ts';
import { sendWebhook, type AttemptResult } from './webhookRequest.ts';

// Slack and Google Chat accept one request a second per webhook.
const REQUEST_INTERVAL_MS = 1000;
const HTTP_GONE = 410;

async function recordFailure(
  transaction: Transaction,
  { id, integrationId, attemptCount }: PendingDelivery,
  result: AttemptResult,
): Promise<void> {
  const isGone = result.responseStatus === HTTP_GONE;
  const delaySeconds = getRetryDelaySeconds(attemptCount + 1, result.retryAfterSeconds);
  if (isGone || delaySeconds === undefined) {
    await writeDeliveryAttempt(transaction, id, {
      ...result,
      status: 'failed',
      nextAttemptAt: null,
    });
  } else {
    const nextAttemptAt = addSeconds(transaction.now, delaySeconds).toISOString();
    await writeDeliveryAttempt(transaction, id, { ...result, status: 'pending', nextAttemptAt });
    await enqueueDelivery(transaction, id, delaySeconds);
  }
  await updateDeliveryHealth(transaction, integrationId, false);
  if (isGone) {
    await changeIntegration(transaction, integrationId, { enabled: false });
  }
}

async function recordAttempt(
  transaction: Transaction,
  delivery: PendingDelivery,
  result: AttemptResult,
): Promise<void> {
  const { responseStatus } = result;
  if (responseStatus !== null && responseStatus >= 200 && responseStatus < 300) {
    await writeDeliveryAttempt(transaction, delivery.id, {
      ...result,
      status: 'delivered',
      nextAttemptAt: null,
    });
    await updateDeliveryHealth(transaction, delivery.integrationId, true);
    return;
  }
  // A delivery that was cancelled during the request must not be retried.
  if (await findPendingDelivery(transaction, delivery.id)) {
    await recordFailure(transaction, delivery, result);
  }
}

/** Enqueued by the SQL function `enqueue_delivery`, on the integration's serial queue. */
export const deliveryJob = defineJob({
  name: 'deliver_event',
  payload: z.object({ workspaceId: z.string(), deliveryId: z.string() }),
  async run({ workspaceId, deliveryId }, dependencies) {
    const actor = await getSystemActor(dependencies, workspaceId);
    const delivery = await runReadTransaction(dependencies, actor, transaction =>
      findPendingDelivery(transaction, deliveryId),
    );
    if (!delivery) {
      return;
    }
    const result = await sendWebhook(dependencies, delivery);
    await runWriteTransaction(dependencies, actor, transaction =>
      recordAttempt(transaction, delivery, result),
    );
    await sleep(REQUEST_INTERVAL_MS);
  },
});
