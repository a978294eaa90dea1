import { getNextActivityBadge } from './nextActivity';

const MONDAY_NOON = new Date(2027, 0, 11, 12);

test.each([
  [new Date(2027, 0, 9, 23), 'Call 2 days late'],
  [new Date(2027, 0, 11, 14), 'Call today 14:00'],
  [new Date(2027, 0, 12, 0), 'Call tomorrow'],
  [new Date(2027, 0, 15, 9), 'Call Friday'],
  [new Date(2027, 0, 18, 9), 'Call 18 Jan'],
])('a call due at %s reads "%s" on Monday 11 January', (dueAt, expectedLabel) => {
  const deal = { nextActivityType: 'call', nextActivityDueAt: dueAt.toISOString() } as const;

  expect(getNextActivityBadge(deal, MONDAY_NOON).label).toBe(expectedLabel);
});

test('a deal without an open activity warns that nothing is planned', () => {
  const deal = { nextActivityType: null, nextActivityDueAt: null };

  expect(getNextActivityBadge(deal, MONDAY_NOON).label).toBe('Nothing planned');
});
