import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { useSyncEngine } from '../../sync/SyncProvider';

/** The unsent text of a channel, kept on the device across screens and restarts. */
export function useDraftText(channelId: string): [string, Dispatch<SetStateAction<string>>] {
  const { storage } = useSyncEngine();
  const storageKey = `draft:${channelId}`;
  const [text, setText] = useState('');
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void storage.getItem(storageKey).then(storedText => {
      setText(typedText => typedText || (storedText ?? ''));
      setIsRestored(true);
    });
  }, [storage, storageKey]);

  useEffect(() => {
    if (isRestored) {
      void (text === '' ? storage.removeItem(storageKey) : storage.setItem(storageKey, text));
    }
  }, [storage, storageKey, text, isRestored]);

  return [text, setText];
}
