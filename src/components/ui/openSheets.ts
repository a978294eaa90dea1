let openSheetCount = 0;
let deferredAction: (() => void) | undefined;

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  openSheetCount += 1;
  return () => {
    openSheetCount -= 1;
    const action = deferredAction;
    deferredAction = undefined;
    if (action) {
      // Checked again after this commit, in which another sheet may replace the closed one.
      setTimeout(() => runWhenSheetsAreClosed(action), 0);
    }
  };
}

/** iOS cannot present a modal beside an open one. A later `action` replaces a deferred one. */
export function runWhenSheetsAreClosed(action: () => void): void {
  if (openSheetCount === 0) {
    action();
  } else {
    deferredAction = action;
  }
}
