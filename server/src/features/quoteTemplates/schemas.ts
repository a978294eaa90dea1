import { z } from 'zod';
import { MAX_VALIDITY_DAYS } from '../../domain/quotes.ts';
import { idField, nameField, noteField } from '../../http/fields.ts';
import { linesField, productLineSchema } from '../lines/schemas.ts';

const templateLineSchema = productLineSchema
  .omit({ net: true, vat: true })
  .meta({ id: 'QuoteTemplateLine' });

export const quoteTemplateSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    coverLetter: z.string(),
    validityDays: z.int(),
    defaultLines: z.array(templateLineSchema),
  })
  .meta({ id: 'QuoteTemplate' });

export const quoteTemplateChangesSchema = z
  .strictObject({
    name: nameField,
    coverLetter: noteField.describe('A quote fills in {customer}, {deal} and {sender}.'),
    validityDays: z.int().min(1).max(MAX_VALIDITY_DAYS),
    defaultLines: linesField.describe('Replaces all lines. Prices are in the base currency.'),
  })
  .partial();

export const newQuoteTemplateSchema = quoteTemplateChangesSchema.extend({
  id: idField.optional(),
  name: nameField,
});

export type QuoteTemplate = z.infer<typeof quoteTemplateSchema>;
export type QuoteTemplateChanges = z.infer<typeof quoteTemplateChangesSchema>;
export type NewQuoteTemplate = z.infer<typeof newQuoteTemplateSchema>;
