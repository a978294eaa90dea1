export interface ThrottledTask {
  request(): void;
  cancel(): void;
}

/** Runs `task` at once, then at most once per `intervalMs`. The last request always gets a run. */
export function createThrottledTask(task: () => unknown, intervalMs: number): ThrottledTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRequested = false;

  function runIfRequested(): void {
    timer = undefined;
    if (isRequested) {
      isRequested = false;
      timer = setTimeout(runIfRequested, intervalMs);
      task();
    }
  }

  return {
    request() {
      isRequested = true;
      if (timer === undefined) {
        runIfRequested();
      }
    },
    cancel: () => clearTimeout(timer),
  };
}
