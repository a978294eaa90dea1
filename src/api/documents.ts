import type { Schemas } from '../types/api';
import type { ApiRequest } from './request';

/** The fields that the lines of every document have. */
export type Line = Omit<Schemas['ProductLine'], 'productId'> & { productId?: string | null };

// `recordPath` is the API path of a record that has a document, such as `/invoices/<id>`.

export function getDocumentHtml(recordPath: string): ApiRequest<string> {
  return { method: 'get', url: `${recordPath}/document` };
}

export function createDocumentLink(recordPath: string): ApiRequest<Schemas['DocumentLink']> {
  return { method: 'post', url: `${recordPath}/link` };
}
