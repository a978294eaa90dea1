import { expect, test } from 'vitest';
import { calculateCapacity, calculateDayLoad, calculateLoad } from '../../src/domain/capacity.ts';
import { listWorkingDates } from '../../src/domain/workingDays.ts';

const MONDAY = '2027-02-01';
const TWO_WEEKS = { start: MONDAY, end: '2027-02-14' };
const FULL_TIME = { hoursPerDay: '8', timeOff: [] };

function createWork(kind, hours, projectId = 'webshop') {
  return { ...TWO_WEEKS, kind, hours, projectId, memberId: 'elias' };
}

test('working dates skip the weekend', () => {
  const dates = listWorkingDates({ start: '2027-02-05', end: '2027-02-08' });

  expect(dates).toEqual(['2027-02-05', '2027-02-08']);
});

test('a holiday during a vacation reduces capacity once', () => {
  const timeOff = [
    { start: '2027-02-04', end: '2027-02-08' },
    { start: '2027-02-05', end: '2027-02-05' },
  ];

  expect(calculateCapacity({ hoursPerDay: '7.5', timeOff }, TWO_WEEKS)).toBe(52.5);
});

test("a task's hours are spread over its working days", () => {
  expect(calculateLoad([createWork('task', '25')], MONDAY)).toBe(2.5);
});

test('an allocation replaces the tasks of its own project only', () => {
  const work = [
    createWork('allocation', '6'),
    createWork('task', '40'),
    createWork('task', '10', 'portal'),
  ];

  expect(calculateLoad(work, MONDAY)).toBe(7);
});

test('a weekend has no load', () => {
  expect(calculateLoad([createWork('allocation', '6')], '2027-02-06')).toBe(0);
});

test.each([
  ['8', false],
  ['8.01', true],
])('%s hours against a capacity of 8 gives isOverAllocated %s', (hours, expected) => {
  const day = calculateDayLoad(FULL_TIME, [createWork('allocation', hours)], MONDAY);

  expect(day.isOverAllocated).toBe(expected);
});

test('work during time off is over-allocation', () => {
  const availability = { hoursPerDay: '8', timeOff: [TWO_WEEKS] };

  const day = calculateDayLoad(availability, [createWork('allocation', '1')], MONDAY);

  expect(day).toMatchObject({ capacityHours: 0, isOverAllocated: true });
});

test('an allocation adds no load on a holiday', () => {
  const availability = { hoursPerDay: '8', timeOff: [{ ...TWO_WEEKS, memberId: null }] };

  const day = calculateDayLoad(availability, [createWork('allocation', '8')], MONDAY);

  expect(day).toMatchObject({ loadHours: 0, isOverAllocated: false });
});
