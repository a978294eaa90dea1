import { act, configure, render } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { App } from '../App';
import { createFakeDevice, createSession } from './fakeDevice';
import { createFakeServer } from './fakeServer';

configure({ asyncUtilTimeout: 15_000 });

/** Renders the whole app at phone size at the deep link `path`, against a fake server. */
export async function renderApp({
  path = '',
  role = 'manager',
  handlers = {},
  isSignedIn = true,
  width = 390,
} = {}) {
  const session = createSession(role);
  const server = createFakeServer(session, handlers);
  const device = createFakeDevice(server.adapter);
  if (isSignedIn) {
    const { token, ...storedSession } = session;
    await device.secureStorage.setItem('sessionToken', token);
    await device.storage.setItem('session', JSON.stringify(storedSession));
  }
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`millrace://${path}`);

  render(<App deviceServices={device} />);
  await act(async () => undefined);
  return { server, device, session };
}
