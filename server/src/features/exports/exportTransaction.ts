import type { Response } from 'express';
import PQueue from 'p-queue';
import {
  runReadTransaction,
  type MemberActor,
  type MemberTransaction,
} from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';

// An export holds a pooled connection until its client has read it, so both are bounded.
const MAX_CONCURRENT_EXPORT_COUNT = 4;
const IDLE_TIMEOUT_MS = 60_000;

const exportQueue = new PQueue({ concurrency: MAX_CONCURRENT_EXPORT_COUNT });

/** Runs `sendExport`, which streams to `response`, on one snapshot. */
export async function runExportTransaction(
  input: { dependencies: Dependencies; actor: MemberActor; response: Response },
  sendExport: (transaction: MemberTransaction) => Promise<void>,
): Promise<void> {
  const { dependencies, actor, response } = input;
  await exportQueue.add(async () => {
    // The client disconnected while the export was queued.
    if (response.destroyed) {
      return;
    }
    response.setTimeout(IDLE_TIMEOUT_MS, () => response.destroy());
    await runReadTransaction(dependencies, actor, sendExport);
  });
}
