import { useQuery } from '@tanstack/react-query';
import { MAX_FILE_BYTES } from '../../server/src/domain/limits.ts';
import { UserFacingError } from '../api/errors';
import { createDownloadRequest, UPLOAD_FILE_REQUEST } from '../api/files';
import type { ApiRequest } from '../api/request';
import { useDeviceServices } from '../context/deviceServices';
import type { LocalFile } from '../services/deviceServices';
import { useSyncEngine } from '../sync/SyncProvider';
import type { Schemas } from '../types/api';
import { formatFileSize } from '../utils/numbers';

interface FileActions {
  uploadFile(
    file: LocalFile,
    onProgress?: (fraction: number) => void,
  ): Promise<Schemas['StoredFile']>;
  /** Downloads the response to `request` as `name` and opens the share sheet with it. */
  shareDownload(request: ApiRequest, name: string): Promise<void>;
}

export function requireFileWithinLimit(file: LocalFile, maxBytes = MAX_FILE_BYTES): void {
  if (file.size > maxBytes) {
    throw new UserFacingError(
      `${file.name} is ${formatFileSize(file.size)}. The limit is ${formatFileSize(maxBytes)}.`,
    );
  }
}

export function useFileActions(): FileActions {
  const { http } = useSyncEngine();
  const { sharing } = useDeviceServices();
  return {
    async uploadFile(file, onProgress) {
      requireFileWithinLimit(file);
      return http.upload(UPLOAD_FILE_REQUEST, file, { onProgress });
    },
    async shareDownload(request, name) {
      await sharing.shareFile(await http.download(request, name));
    },
  };
}

/** A local URI of a stored image, once it is downloaded. */
export function useImageUri(fileId: string | null): string | undefined {
  const { http } = useSyncEngine();
  const { data } = useQuery({
    queryKey: ['image', fileId],
    queryFn: () => (fileId ? http.download(createDownloadRequest(fileId), fileId) : null),
  });
  return data?.uri;
}
