import { z } from 'zod';
import type { DocumentLine } from '../../documents/salesDocument.ts';
import type { Invoice } from '../invoices/schemas.ts';

const missingFieldSchema = z.enum([
  'seller.country',
  'seller.vatId',
  'buyer.country',
  'buyer.vatId',
  'lines',
]);

const vatMismatchSchema = z
  .object({
    vatPct: z.string(),
    lineVat: z.string().describe("The sum of the lines' rounded VAT, as the document shows it."),
    expectedVat: z.string().describe('The VAT of the summed net amount.'),
  })
  .meta({ id: 'VatMismatch' });

export const eInvoiceCheckSchema = z
  .object({
    isReady: z.boolean(),
    missingFields: z
      .array(missingFieldSchema)
      .describe('A VAT id without a country prefix counts as missing.'),
    vatMismatches: z.array(vatMismatchSchema),
  })
  .meta({ id: 'EInvoiceCheck' });

export type MissingField = z.infer<typeof missingFieldSchema>;
export type VatMismatch = z.infer<typeof vatMismatchSchema>;
export type EInvoiceCheck = z.infer<typeof eInvoiceCheckSchema>;

/** The content of an invoice's or a credit note's XML. */
export interface EInvoice extends Pick<Invoice, 'currency' | 'seller' | 'buyer' | 'note'> {
  number: string;
  issueDate: string;
  dueDate?: string | null;
  periodStart?: string | null;
  periodEnd?: string | null;
  lines: DocumentLine[];
  /** Present on a credit note. */
  creditedInvoice?: { number: string; issueDate: string };
}
