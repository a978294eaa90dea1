import { z } from 'zod';

export const fileSchema = z
  .object({ id: z.string(), name: z.string(), size: z.int(), contentType: z.string() })
  .meta({ id: 'StoredFile' });

export type FileSummary = z.infer<typeof fileSchema>;

export interface FileRow extends FileSummary {
  storageKey: string;
}
