import iconv from 'iconv-lite';
import { z } from 'zod';
import {
  DATE_ORDERS,
  DECIMAL_SEPARATORS,
  DELIMITERS,
  IMPORT_KINDS,
  ROW_ERROR_CODES,
} from '../../domain/imports.ts';
import { booleanParameter, idField } from '../../http/fields.ts';

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'Expected a JSON object.' });
    return z.NEVER;
  }
}

const jsonField = z.string().transform(parseJson);
const mappingSchema = z.record(z.string(), z.string().nullable());

export const importOptionsSchema = z.strictObject({
  kind: z.enum(IMPORT_KINDS),
  dryRun: booleanParameter.optional().describe('Returns the result without storing anything.'),
  skipInvalidRows: booleanParameter.optional().describe('Imports the valid rows despite errors.'),
  markInvoiced: booleanParameter.optional().describe('Marks billable time as already invoiced.'),
  mapping: jsonField
    .pipe(mappingSchema)
    .optional()
    .describe('JSON: field to column name or null. Overrides the suggested mapping.'),
  people: jsonField
    .pipe(z.record(z.string(), idField.nullable()))
    .optional()
    .describe(
      "JSON: a person's name in the file to a member id, or null to add an inactive member.",
    ),
  dateOrder: z
    .string()
    .toLowerCase()
    .pipe(z.enum(DATE_ORDERS))
    .optional()
    .describe('dmy, mdy or ymd.'),
  decimalSeparator: z.enum(DECIMAL_SEPARATORS).optional(),
  delimiter: z.enum(DELIMITERS).optional(),
  encoding: z
    .string()
    .refine(
      (name): boolean => iconv.encodingExists(name),
      'Expected an encoding such as windows-1252.',
    )
    .optional(),
});

const importErrorSchema = z
  .object({
    rowNumber: z.int().describe('As a spreadsheet numbers the rows, from 1.'),
    field: z.string(),
    code: z.enum(ROW_ERROR_CODES),
    value: z.string(),
    message: z.string(),
  })
  .meta({ id: 'ImportError' });

const valuesSchema = z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()]));

const previewRowSchema = z
  .object({ rowNumber: z.int(), isDuplicate: z.boolean(), values: valuesSchema })
  .meta({ id: 'ImportPreviewRow' });

const importPreviewSchema = z
  .object({
    columns: z.array(z.object({ name: z.string(), example: z.string() })),
    rows: z.array(previewRowSchema).describe('The first valid records.'),
    newCount: z.int(),
    duplicateCount: z.int(),
    invalidCount: z.int(),
    questions: z.array(importErrorSchema).describe('Each needs an option before any import.'),
    relatedRecords: z
      .array(
        z.object({
          type: z.enum(['accounts', 'projects', 'stages', 'tasks', 'members']),
          count: z.int(),
          names: z.array(z.string()).describe('The first names.'),
        }),
      )
      .describe('Missing records that the import creates as well.'),
    people: z.array(
      z.object({
        name: z.string(),
        memberId: z.string().nullable().describe('Null when an inactive member is added.'),
        memberName: z.string().nullable(),
      }),
    ),
    nextInvoiceNumber: z
      .string()
      .nullable()
      .describe('Set when the counter is raised past imported numbers.'),
  })
  .meta({ id: 'ImportPreview' });

export const importResultSchema = z
  .object({
    createdCount: z.int().describe('0 when errors refuse the import. A dry run predicts it.'),
    skippedCount: z.int().describe('Duplicates, plus invalid rows with skipInvalidRows.'),
    errors: z.array(importErrorSchema).describe('The first errors, at most one per row.'),
    mapping: mappingSchema,
    preview: importPreviewSchema,
  })
  .meta({ id: 'ImportResult' });

export type ImportOptions = z.infer<typeof importOptionsSchema>;
export type ImportError = z.infer<typeof importErrorSchema>;
export type ImportValues = z.infer<typeof valuesSchema>;
export type ImportPreview = z.infer<typeof importPreviewSchema>;
export type ImportResult = z.infer<typeof importResultSchema>;
export type ColumnMapping = z.infer<typeof mappingSchema>;
