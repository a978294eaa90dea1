import { useEffect, useMemo, useState } from 'react';
import { getVisibleEffects, haveSameEffects, type VisibleEffect } from '../sync/rowEffects';
import { useSyncEngine } from '../sync/SyncProvider';
import type { TableName } from '../types/api';

/** This device's changes to `table` that data fetched at `dataUpdatedAt` does not include yet. */
export function useRowEffects(table: TableName, dataUpdatedAt: number): VisibleEffect[] {
  const { store } = useSyncEngine();
  const [queue, setQueue] = useState(store.getState().queue);

  useEffect(() => {
    let frameId = 0;

    function updateQueue(): void {
      cancelAnimationFrame(frameId);
      const latestQueue = store.getState().queue;
      if (haveSameEffects(queue, latestQueue, table)) {
        return;
      }
      if (table === 'timeEntries') {
        // The timer responds first; its lists and totals follow after that frame. Not a transition:
        // FlashList changes its layout while rendering, so an interrupted render corrupts it.
        frameId = requestAnimationFrame(() => setQueue(latestQueue));
      } else {
        setQueue(latestQueue);
      }
    }

    updateQueue();
    const unsubscribe = store.subscribe(updateQueue);
    return () => {
      unsubscribe();
      cancelAnimationFrame(frameId);
    };
  }, [store, queue, table]);

  return useMemo(
    () => getVisibleEffects(queue, table, dataUpdatedAt),
    [queue, table, dataUpdatedAt],
  );
}
