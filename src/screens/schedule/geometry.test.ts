import { assignLanes, createTimeline, getBarFrame, getDragMode, shiftPeriod } from './geometry';

const TIMELINE = createTimeline(
  { from: '2027-02-01', weekCount: 2 },
  { chart: 600, name: 100, minDay: 44 },
);
const THURSDAY_TO_FRIDAY = { start: '2027-02-04', end: '2027-02-05' };

test('a move over a weekend keeps the number of working days', () => {
  const period = shiftPeriod(THURSDAY_TO_FRIDAY, 'move', 1);

  expect(period).toEqual({ start: '2027-02-05', end: '2027-02-08' });
});

test.each([
  ['resizeStart', 5, '2027-02-05'],
  ['resizeEnd', -5, '2027-02-04'],
] as const)('%s past the other end leaves one day', (mode, dayOffset, date) => {
  expect(shiftPeriod(THURSDAY_TO_FRIDAY, mode, dayOffset)).toEqual({ start: date, end: date });
});

test('a bar that starts before the timeline is clipped', () => {
  const frame = getBarFrame({ start: '2027-01-04', end: '2027-02-02' }, TIMELINE);

  expect(frame).toEqual({ left: 0, width: 100, isStartClipped: true, isEndClipped: false });
});

test('a drag from a clipped edge moves the bar', () => {
  const frame = getBarFrame({ start: '2027-01-04', end: '2027-02-05' }, TIMELINE);

  expect(getDragMode(frame, 5)).toBe('move');
});

test('only overlapping periods take separate lanes', () => {
  const nextWeek = { start: '2027-02-08', end: '2027-02-12' };

  expect(assignLanes([THURSDAY_TO_FRIDAY, THURSDAY_TO_FRIDAY, nextWeek])).toEqual([0, 1, 0]);
});
