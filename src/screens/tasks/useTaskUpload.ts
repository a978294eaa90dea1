import { useState } from 'react';
import { describeError } from '../../api/errorMessages';
import { attachTaskFile } from '../../api/taskFiles';
import { requireFileWithinLimit, useFileActions } from '../../hooks/useFiles';
import { useSendRequest } from '../../hooks/useSendRequest';
import type { LocalFile } from '../../services/deviceServices';

export interface Upload {
  file: LocalFile;
  fraction: number;
  /** Set once the bytes are stored, so that a retry does not store a second copy. */
  fileId?: string;
  errorMessage?: string;
}

interface TaskUpload {
  /** The running or failed upload. */
  upload: Upload | null;
  /** Rejects when the file is over the limit; any other failure shows in `upload`. */
  startUpload(file: LocalFile, storedFileId?: string): Promise<void>;
  discardUpload(): void;
}

export function useTaskUpload(taskId: string): TaskUpload {
  const { uploadFile } = useFileActions();
  const sendRequest = useSendRequest();
  const [upload, setUpload] = useState<Upload | null>(null);

  function updateUpload(fields: Partial<Upload>): void {
    setUpload(current => current && { ...current, ...fields });
  }

  async function startUpload(file: LocalFile, storedFileId?: string): Promise<void> {
    requireFileWithinLimit(file);
    setUpload({ file, fraction: 0 });
    try {
      const fileId =
        storedFileId ?? (await uploadFile(file, fraction => updateUpload({ fraction }))).id;
      updateUpload({ fileId, fraction: 1 });
      await sendRequest(attachTaskFile(taskId, fileId));
      setUpload(null);
    } catch (error) {
      updateUpload({ errorMessage: describeError(error) });
    }
  }

  return { upload, startUpload, discardUpload: () => setUpload(null) };
}
