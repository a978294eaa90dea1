import PQueue from 'p-queue';

type Enqueue = <Result>(workspaceId: string, task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs at most `concurrency` tasks per workspace at a time, in order. */
export function createWorkspaceQueue(concurrency: number): Enqueue {
  const queues = new Map<string, PQueue>();

  function getQueue(workspaceId: string): PQueue {
    const existingQueue = queues.get(workspaceId);
    if (existingQueue) {
      return existingQueue;
    }
    const queue = new PQueue({ concurrency });
    queue.on('idle', () => queues.delete(workspaceId));
    queues.set(workspaceId, queue);
    return queue;
  }

  return (workspaceId, task) => getQueue(workspaceId).add(task, { throwOnTimeout: true });
}
