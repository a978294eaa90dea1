import { calculatePeriod, parseClockTime } from './entryPeriod';

const RANGE = { mode: 'range' as const, date: '2027-01-11', duration: '' };

test.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['21.05', '21:05'],
  ['24:00', null],
  ['9:5', null],
])('the clock time "%s" parses as %s', (text, expected) => {
  expect(parseClockTime(text)).toBe(expected);
});

test.each(['1:30', '1.5', '90m'])('the duration "%s" ends 90 minutes after the start', duration => {
  const input = { ...RANGE, mode: 'duration' as const, duration, startTime: '9', endTime: '' };

  expect(calculatePeriod(input, 'UTC')?.end).toBe('2027-01-11T10:30:00.000Z');
});

test('an end time before the start time is on the next day', () => {
  const period = calculatePeriod({ ...RANGE, startTime: '23:00', endTime: '00:30' }, 'UTC');

  expect(period?.end).toBe('2027-01-12T00:30:00.000Z');
});

test("clock times follow the workspace's daylight saving change", () => {
  const input = { ...RANGE, date: '2027-03-28', startTime: '02:30', endTime: '04:30' };

  expect(calculatePeriod(input, 'Europe/Helsinki')).toEqual({
    start: '2027-03-28T00:30:00.000Z',
    end: '2027-03-28T01:30:00.000Z',
  });
});
