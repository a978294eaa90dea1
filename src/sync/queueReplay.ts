import { isTransient, RequestError, type Failure } from '../api/errors';
import { UPLOAD_FILE_REQUEST } from '../api/files';
import type { HttpClient } from '../api/httpClient';
import type { FileServices } from '../services/deviceServices';
import { queueSlice, type ConfirmedEffect, type QueuedChange } from '../store/queueSlice';
import type { AppStore } from '../store/store';

// A change that keeps crashing the server must not hold back the changes behind it.
const MAX_INTERNAL_ERROR_COUNT = 5;

const { confirmChange, refuseChange } = queueSlice.actions;

export interface ReplayDependencies {
  store: AppStore;
  http: HttpClient;
  files: FileServices;
  /** Resolves when the queue is on disk. */
  waitForWrite(): Promise<void>;
}

/** Whether `change` refers to a row whose creation was refused. */
function dependsOnRefusedChange(change: QueuedChange, changes: QueuedChange[]): boolean {
  const requestJson = JSON.stringify(change.request);
  return changes
    .filter(otherChange => otherChange.refusal)
    .flatMap(refusedChange => refusedChange.effects)
    .some(effect => effect.type === 'create' && requestJson.includes(effect.row.id));
}

async function sendChange(http: HttpClient, change: QueuedChange): Promise<unknown> {
  const { request, attachment, clientId } = change;
  if (!attachment) {
    return http.send(request, clientId);
  }
  const idempotencyKey = `${clientId}:${attachment.file.uri.slice(-80).replace(/\W/g, '')}`;
  const file = await http.upload(UPLOAD_FILE_REQUEST, attachment.file, { idempotencyKey });
  return http.send(
    { ...request, body: { ...request.body, [attachment.field]: file.id } },
    clientId,
  );
}

/** The change's effects, with the server's version of the row that the response returned. */
function getConfirmedEffects(change: QueuedChange, response: unknown): ConfirmedEffect[] {
  const confirmedAt = Date.now();
  const serverRow: { id?: unknown } = typeof response === 'object' && response ? response : {};
  return change.effects.map(effect => {
    const fields = serverRow.id === effect.row.id ? serverRow : effect.fields;
    return { ...effect, fields, confirmedAt };
  });
}

/** Returns a function that sends the waiting changes in order, until one must be tried later. */
export function createQueueReplay(dependencies: ReplayDependencies): () => Promise<void> {
  const { store, http, files, waitForWrite } = dependencies;
  const internalErrorCounts = new Map<string, number>();

  function shouldRetryLater(clientId: string, failure: Failure): boolean {
    if (failure.code !== 'internal_error') {
      // A failure without a server code, such as a captive portal's page, says nothing of the change.
      return isTransient(failure) || ['unauthenticated', 'unavailable'].includes(failure.code);
    }
    const errorCount = (internalErrorCounts.get(clientId) ?? 0) + 1;
    internalErrorCounts.set(clientId, errorCount % MAX_INTERNAL_ERROR_COUNT);
    return errorCount < MAX_INTERNAL_ERROR_COUNT;
  }

  /** Returns false when `change` stays at the head of the queue. */
  async function replayChange(change: QueuedChange): Promise<boolean> {
    const { clientId, attachment } = change;
    if (dependsOnRefusedChange(change, store.getState().queue.changes)) {
      const detail = `Change ${clientId} refers to a row whose creation was refused.`;
      const { failure } = new RequestError({ code: 'dependency_refused', detail });
      store.dispatch(refuseChange({ clientId, refusal: failure }));
      return true;
    }

    try {
      const response = await sendChange(http, change);
      store.dispatch(confirmChange({ clientId, effects: getConfirmedEffects(change, response) }));
    } catch (error) {
      if (!(error instanceof RequestError) || shouldRetryLater(clientId, error.failure)) {
        return false;
      }
      store.dispatch(refuseChange({ clientId, refusal: error.failure }));
      return true;
    }

    if (attachment) {
      // Removed only once no stored queue can ask for the file again.
      await waitForWrite();
      await files.removeFile(attachment.file);
    }
    return true;
  }

  return async function replayQueue(): Promise<void> {
    let shouldContinue = true;
    while (shouldContinue) {
      // A change that cannot be stored leaves the queue, and must not reach the server first.
      await Promise.allSettled([waitForWrite()]);
      const { queue, connection } = store.getState();
      const change = queue.changes.find(({ refusal }) => !refusal);
      shouldContinue = change !== undefined && connection.isOnline && (await replayChange(change));
    }
  };
}
