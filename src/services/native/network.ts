import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// The default probe calls a third party. The app's own calls tell whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  // isConnected is null while unknown; trying the server is then better than claiming to be offline.
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
  // A change that happens while the app is in the background may cause no event.
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      NetInfo.refresh().catch(error => console.warn('Refreshing the network state failed.', error));
    }
  });
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}
