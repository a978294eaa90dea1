import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { subscribeToNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('the third-party reachability probe is disabled', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %p is reported as isOnline %p', (isConnected, expected) => {
  const listener = jest.fn();
  subscribeToNetwork(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('the state is read again when the app returns to the foreground', () => {
  const listenToAppState = jest.spyOn(AppState, 'addEventListener');
  subscribeToNetwork(jest.fn());

  listenToAppState.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});
