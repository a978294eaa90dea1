import { expect, test } from 'vitest';
import { findFirstRun, listRunDates } from '../../src/domain/recurrence.ts';

function buildState(recurrence, nextRun, recurrenceEndDate = null) {
  return { recurrence, nextRun, recurrenceAnchorDate: nextRun, recurrenceEndDate };
}

test('a monthly recurrence from 31 January returns to the 31st after shorter months', () => {
  const runDates = listRunDates(buildState('monthly', '2027-01-31'), '2027-04-30');

  expect(runDates).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
});

test('a quarterly recurrence has its last run on or before the end date', () => {
  const runDates = listRunDates(buildState('quarterly', '2027-01-15', '2027-07-15'), '2030-01-01');

  expect(runDates).toEqual(['2027-01-15', '2027-04-15', '2027-07-15']);
});

test('the first run of an old invoice skips the periods that have passed', () => {
  expect(findFirstRun('monthly', '2026-10-05', '2027-01-11')).toBe('2027-02-05');
});
