import { z } from 'zod';
import { MAX_LINE_COUNT } from '../../domain/limits.ts';
import { LINE_UNITS, VAT_EXEMPTION_REASONS } from '../../domain/totals.ts';
import { idField, noteField, percentField, quantityField } from '../../http/fields.ts';

const lineInputSchema = z
  .strictObject({
    id: idField.optional().describe('The id of the stored line that this line replaces.'),
    productId: idField.nullable().optional(),
    description: noteField.min(1),
    qty: quantityField,
    unit: z.enum(LINE_UNITS).default('piece'),
    unitPrice: quantityField,
    vatPct: percentField.optional().describe("Defaults to the account's, else the workspace's."),
    vatExemptionReason: z.enum(VAT_EXEMPTION_REASONS).nullable().optional(),
  })
  .meta({ id: 'LineInput' });
export type LineInput = z.infer<typeof lineInputSchema>;

function hasUniqueIds(lines: LineInput[]): boolean {
  const ids = lines.flatMap(line => line.id ?? []);
  return new Set(ids).size === ids.length;
}

/** The `lines` field of a request for a quote, an order or an invoice. */
export const linesField = z
  .array(lineInputSchema)
  .max(MAX_LINE_COUNT, `Expected at most ${MAX_LINE_COUNT} lines.`)
  .refine(hasUniqueIds, 'Expected each line id at most once.');

export const productLineSchema = z
  .object({
    id: z.string(),
    productId: z.string().nullable(),
    description: z.string(),
    qty: z.string(),
    unit: z.enum(LINE_UNITS),
    unitPrice: z.string(),
    vatPct: z.string(),
    vatExemptionReason: z.enum(VAT_EXEMPTION_REASONS).nullable(),
    net: z.string(),
    vat: z.string(),
  })
  .meta({ id: 'ProductLine' });
export type ProductLine = z.infer<typeof productLineSchema>;

/** A line without its derived amounts. */
export type LineRecord = Omit<ProductLine, 'net' | 'vat'>;
