import { createThrottledTask } from './throttle';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a burst of requests runs the task at once and once more after the interval', () => {
  const task = jest.fn();
  const throttledTask = createThrottledTask(task, 1000);

  Array.from({ length: 50 }).forEach(throttledTask.request);
  const immediateRunCount = task.mock.calls.length;
  jest.advanceTimersByTime(5000);

  expect([immediateRunCount, task.mock.calls.length]).toEqual([1, 2]);
});

test('cancelling drops the waiting run', () => {
  const task = jest.fn();
  const throttledTask = createThrottledTask(task, 1000);
  throttledTask.request();
  throttledTask.request();

  throttledTask.cancel();
  jest.advanceTimersByTime(5000);

  expect(task).toHaveBeenCalledTimes(1);
});
