import { buildBudgetTrend } from './budgetTrend';

const PROJECT = { start: '2027-01-01', end: '2027-01-20', status: 'active' };
const TODAY = '2027-01-10';

function buildTrend(value, project = PROJECT) {
  return buildBudgetTrend([{ date: '2027-01-05', value }], '100', project, TODAY);
}

test('halfway through the schedule the projection is twice the total', () => {
  expect(buildTrend(40).projection).toEqual({ date: '2027-01-20', value: 80 });
});

test('a project without an end date has no projection', () => {
  expect(buildTrend(40, { ...PROJECT, end: null }).projection).toBeUndefined();
});

test.each([
  [40, 'onTrack'],
  [60, 'projectedOver'],
  [85, 'near'],
  [101, 'over'],
])('%i of a budget of 100 halfway through has the status %s', (value, expectedStatus) => {
  expect(buildTrend(value).status).toBe(expectedStatus);
});
