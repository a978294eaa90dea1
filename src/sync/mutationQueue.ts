import type { Change } from '../api/changes';
import { RequestError } from '../api/errors';
import type { LocalFile } from '../services/deviceServices';
import { queueSlice, type QueuedChange } from '../store/queueSlice';
import { createQueueReplay, type ReplayDependencies } from './queueReplay';
import { serializeRuns } from './serialize';

// How long a form waits for the server before it closes and leaves the change in the queue.
const FORM_WAIT_MS = 4000;

const { addChange, removeChange, retryChange } = queueSlice.actions;

type SaveOutcome = 'confirmed' | 'queued';

export interface MutationQueue {
  /** Stores the change and returns without waiting for the server: for the timer and card moves. */
  enqueueChange(change: Change): Promise<void>;
  /** Stores the change and, when online, waits for the server. A refusal rejects and dequeues. */
  saveChange(change: Change): Promise<SaveOutcome>;
  /** Sends a refused change again, possibly corrected. A new refusal rejects and stays listed. */
  resendChange(change: QueuedChange): Promise<SaveOutcome>;
  discardChange(change: QueuedChange): Promise<void>;
  /** Sends what is waiting. Resolves when the queue is empty or cannot advance. */
  flush(): Promise<void>;
}

interface QueueDependencies extends ReplayDependencies {
  createUuid(): string;
  /** Called after the server confirmed at least one change. */
  onConfirmed(): void;
}

export function createMutationQueue(dependencies: QueueDependencies): MutationQueue {
  const { store, files, waitForWrite, createUuid, onConfirmed } = dependencies;
  const replayQueue = createQueueReplay(dependencies);

  const flush = serializeRuns(async () => {
    const { confirmedEffects } = store.getState().queue;
    await replayQueue().catch(error => console.warn('Queue replay failed.', error));
    if (store.getState().queue.confirmedEffects !== confirmedEffects) {
      onConfirmed();
    }
  });

  async function removeKeptFile(file: LocalFile): Promise<void> {
    await files
      .removeFile(file)
      .catch(error => console.warn(`Removing ${file.uri} failed.`, error));
  }

  async function discardChange({ clientId, attachment }: QueuedChange): Promise<void> {
    store.dispatch(removeChange(clientId));
    if (attachment) {
      await removeKeptFile(attachment.file);
    }
  }

  function findChange(clientId: string): QueuedChange | undefined {
    return store.getState().queue.changes.find(change => change.clientId === clientId);
  }

  async function keepAttachment({ attachment }: Change): Promise<Change['attachment']> {
    return attachment && { ...attachment, file: await files.keepFile(attachment.file) };
  }

  async function storeChange(change: Change): Promise<QueuedChange> {
    const queuedChange: QueuedChange = {
      ...change,
      attachment: await keepAttachment(change),
      clientId: createUuid(),
      createdAt: new Date().toISOString(),
      refusal: null,
    };
    store.dispatch(addChange(queuedChange));
    try {
      await waitForWrite();
    } catch (error) {
      await discardChange(queuedChange);
      throw error;
    }
    return queuedChange;
  }

  async function waitForOutcome(clientId: string): Promise<SaveOutcome> {
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, FORM_WAIT_MS);
      void flush().then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
    const change = findChange(clientId);
    if (change?.refusal) {
      throw new RequestError(change.refusal);
    }
    return change ? 'queued' : 'confirmed';
  }

  return {
    flush,
    discardChange,
    async enqueueChange(change) {
      await storeChange(change);
      void flush();
    },
    async saveChange(change) {
      const queuedChange = await storeChange(change);
      try {
        return await waitForOutcome(queuedChange.clientId);
      } catch (error) {
        await discardChange(queuedChange);
        throw error;
      }
    },
    async resendChange(change) {
      const keptFile = findChange(change.clientId)?.attachment?.file;
      const isFileReplaced = change.attachment?.file.uri !== keptFile?.uri;
      const attachment = isFileReplaced ? await keepAttachment(change) : change.attachment;
      store.dispatch(retryChange({ ...change, attachment }));
      await waitForWrite();
      if (isFileReplaced && keptFile) {
        await removeKeptFile(keptFile);
      }
      return waitForOutcome(change.clientId);
    },
  };
}
