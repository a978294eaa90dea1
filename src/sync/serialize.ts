/**
 * Wraps `task` so that runs never overlap. Calls made during a run share one following run,
 * so the returned promise always covers a run that began after the call.
 */
export function serializeRuns(task: () => Promise<void>): () => Promise<void> {
  let currentRun = Promise.resolve();
  let waitingRun: Promise<void> | null = null;

  function startRun(): Promise<void> {
    waitingRun = null;
    return task();
  }

  return () => {
    if (!waitingRun) {
      waitingRun = currentRun.then(startRun, startRun);
      currentRun = waitingRun;
    }
    return waitingRun;
  };
}
