import { screen } from '@testing-library/react-native';
import { createPage, createRefusal } from './testing/fakeServer';
import { pressButton } from './testing/pressButton';
import { renderApp } from './testing/renderApp';

test('a 401 returns to sign-in', async () => {
  const handlers = { 'GET /auth/session': createRefusal(401, 'unauthenticated') };

  await renderApp({ path: 'accounts', handlers });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a 403 shows "Not allowed"', async () => {
  const handlers = { 'GET /accounts': createRefusal(403, 'forbidden') };

  await renderApp({ path: 'accounts', handlers });

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});

test('a failing server shows a banner', async () => {
  const failure = createRefusal(503, 'unavailable');
  const handlers = { 'GET /accounts': failure, 'GET /auth/session': failure };

  await renderApp({ path: 'accounts', handlers });

  expect(await screen.findByText('The server isn’t answering – trying again')).toBeOnTheScreen();
});

test('a rendering error shows the recovery screen', async () => {
  // React cannot render an object as text, and logs the error that the boundary catches.
  const handlers = { 'GET /accounts': createPage([{ id: 'account-1', name: {} }]) };
  jest.spyOn(console, 'error').mockImplementation();

  await renderApp({ path: 'accounts', handlers });

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

test('the recovery screen starts again at the dashboard', async () => {
  const handlers = { 'GET /accounts': createPage([{ id: 'account-1', name: {} }]) };
  jest.spyOn(console, 'error').mockImplementation();
  await renderApp({ path: 'accounts', handlers });

  await pressButton('Start again');

  expect(await screen.findByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
});
