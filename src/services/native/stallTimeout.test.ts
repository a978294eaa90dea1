import { cancelWhenStalled, STALL_TIMEOUT_MS } from './stallTimeout';

function createTransfer(response = new Promise(() => undefined)) {
  return Object.assign(response, {
    cancel: jest.fn(),
    progress: jest.fn(),
    uploadProgress: jest.fn(),
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a transfer without progress is cancelled', () => {
  const transfer = createTransfer();
  void cancelWhenStalled(transfer);

  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  expect(transfer.cancel).toHaveBeenCalled();
});

test.each(['progress', 'uploadProgress'])('a %s event restarts the timeout', event => {
  const transfer = createTransfer();
  void cancelWhenStalled(transfer);
  jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);

  transfer[event].mock.lastCall[0](1, 2);
  jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);

  expect(transfer.cancel).not.toHaveBeenCalled();
});

test('a finished transfer is not cancelled', async () => {
  const transfer = createTransfer(Promise.resolve({}));
  await cancelWhenStalled(transfer);

  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  expect(transfer.cancel).not.toHaveBeenCalled();
});
