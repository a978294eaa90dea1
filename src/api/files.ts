import type { Schemas } from '../types/api';
import { createRequest, type ApiRequest } from './request';

export const UPLOAD_FILE_REQUEST: ApiRequest<Schemas['StoredFile']> = createRequest(
  'post',
  '/files',
  {},
);

export function createDownloadRequest(fileId: string): ApiRequest {
  return createRequest('get', '/files/{id}', { path: { id: fileId } });
}
