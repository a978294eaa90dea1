import { describeIntegration } from './integrationLabels';

const CONNECTED = {
  reach: 'direct',
  enabled: true,
  isConnected: true,
  isFailing: false,
  lastSync: null,
};

test.each([
  [{ enabled: false, isConnected: false }, 'Connects directly'],
  [{ enabled: false }, 'Off'],
  [{ isConnected: false }, 'On, not connected yet'],
  [{}, 'On · Nothing sent yet'],
  [{ lastSync: '2020-03-11T10:00:00.000Z' }, 'On · Last sync: Wed 11 Mar 2020'],
  [{ isFailing: true }, 'On, but the last update didn’t arrive'],
])('an integration with %j reads "%s"', (fields, expectedText) => {
  expect(describeIntegration({ ...CONNECTED, ...fields })).toContain(expectedText);
});
