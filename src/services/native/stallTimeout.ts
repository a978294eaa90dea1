import type { FetchBlobResponse, StatefulPromise } from 'react-native-blob-util';

export const STALL_TIMEOUT_MS = 60_000;

/**
 * Cancels `transfer` after `STALL_TIMEOUT_MS` without progress. On Android the library sets no
 * timeout for sending or for a download, and a stalled upload would hold back the whole queue.
 */
export async function cancelWhenStalled(
  transfer: StatefulPromise<FetchBlobResponse>,
  onUploadProgress?: (fraction: number) => void,
): Promise<FetchBlobResponse> {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => transfer.cancel(), STALL_TIMEOUT_MS);
  }

  restartTimer();
  transfer.progress(restartTimer);
  transfer.uploadProgress((sentBytes, totalBytes) => {
    restartTimer();
    onUploadProgress?.(sentBytes / totalBytes);
  });
  try {
    return await transfer;
  } finally {
    clearTimeout(timer);
  }
}
