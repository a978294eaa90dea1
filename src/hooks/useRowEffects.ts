import { useMemo } from 'react';
import { useStoreSelector } from '../store/store';
import { getVisibleEffects, type VisibleEffect } from '../sync/rowEffects';
import type { TableName } from '../types/api';

/** This device's changes to `table` that data fetched at `dataUpdatedAt` does not include yet. */
export function useRowEffects(table: TableName, dataUpdatedAt: number): VisibleEffect[] {
  const queue = useStoreSelector(state => state.queue);
  return useMemo(
    () => getVisibleEffects(queue, table, dataUpdatedAt),
    [queue, table, dataUpdatedAt],
  );
}
