import type { ImportKind } from '../../server/src/domain/imports.ts';
import type { Schemas } from '../types/api';
import { createRequest, type ApiRequest } from './request';

export type ImportResult = Schemas['ImportResult'];
export type ImportPreview = Schemas['ImportPreview'];
export type ImportError = Schemas['ImportError'];

/** What the user changed from the server's suggestions. */
export interface ImportChoices {
  mapping?: Record<string, string | null>;
  people?: Record<string, string | null>;
  dateOrder?: string;
  decimalSeparator?: string;
  delimiter?: string;
  encoding?: string;
  markInvoiced?: boolean;
  skipInvalidRows?: boolean;
}

export const IMPORT_REQUEST: ApiRequest<ImportResult> = createRequest('post', '/imports', {});

/** The text fields of the multipart body. */
export function createImportFields(
  options: ImportChoices & { kind: ImportKind; dryRun: boolean },
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(options)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]),
  );
}
