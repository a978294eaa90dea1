import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createSession } from '../testing/fakeDevice';
import { renderApp } from '../testing/renderApp';
import { navigationRef } from './navigationRef';

function getRouteName() {
  return navigationRef.isReady() ? navigationRef.getCurrentRoute().name : undefined;
}

afterEach(() => jest.restoreAllMocks());

test('going back from a linked record opens the dashboard', async () => {
  await renderApp({ path: 'accounts/account-1' });

  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

  await waitFor(() => expect(getRouteName()).toBe('Dashboard'));
});

test('a record link opened while signed out opens after sign-in', async () => {
  await renderApp({
    path: 'accounts/account-1',
    isSignedIn: false,
    handlers: { 'POST /auth/login': createSession() },
  });

  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'maria@firm.example');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse battery');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  await waitFor(() => expect(getRouteName()).toBe('AccountDetail'));
  expect(navigationRef.getCurrentRoute().params).toEqual({ accountId: 'account-1' });
});

test('an invitation link opened while signed in opens after sign-out', async () => {
  await renderApp({ path: 'invitations?code=ABCD-1234' });

  fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

  expect(await screen.findByDisplayValue('ABCD-1234')).toBeOnTheScreen();
});

test('the Android back button goes from a section to the dashboard', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({ path: 'settings' });
  await waitFor(() => expect(getRouteName()).toBe('Settings'));

  act(() => void addListener.mock.calls.findLast(([, handlePress]) => handlePress()));

  await waitFor(() => expect(getRouteName()).toBe('Dashboard'));
});
