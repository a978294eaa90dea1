import NetInfo from '@react-native-community/netinfo';

// The default probe calls a third party. The app's own calls tell whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  // isConnected is null while unknown; trying the server is then better than claiming to be offline.
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
