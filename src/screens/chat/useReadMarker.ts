import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { markChannelRead, type Channel } from '../../api/chat';
import { useSendRequest } from '../../hooks/useSendRequest';
import { useStoreSelector } from '../../store/store';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks the channel as read up to `visibleMessageId` while the member can see the screen. */
export function useReadMarker(channel: Channel, visibleMessageId: string | undefined): void {
  const sendRequest = useSendRequest();
  const isFocused = useIsFocused();
  const isOnline = useStoreSelector(state => state.connection.isOnline);
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const needsMarking =
    channel.unreadCount > 0 && isFocused && isOnline && appState !== 'background';

  useEffect(() => {
    if (needsMarking && visibleMessageId) {
      sendRequest(markChannelRead(channel.id, visibleMessageId)).catch(error =>
        console.warn(`Marking channel ${channel.id} as read failed.`, error),
      );
    }
  }, [needsMarking, visibleMessageId, channel.id, sendRequest]);
}
