import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useSyncEngine } from '../sync/SyncProvider';

const MAX_RECENT_COUNT = 5;

/** The ids that the member last chose in the pickers of `listName`, newest first. */
export function useRecentIds(listName: string): [string[], (id: string) => void] {
  const { storage } = useSyncEngine();
  const queryClient = useQueryClient();
  const storageKey = `recent:${listName}`;
  const { data: recentIds = [] } = useQuery<string[]>({
    queryKey: [storageKey],
    queryFn: async () => JSON.parse((await storage.getItem(storageKey)) ?? '[]'),
    networkMode: 'always',
  });

  function rememberId(id: string): void {
    const ids = [...new Set([id, ...recentIds])].slice(0, MAX_RECENT_COUNT);
    queryClient.setQueryData([storageKey], ids);
    void storage.setItem(storageKey, JSON.stringify(ids));
  }

  return [recentIds, rememberId];
}
