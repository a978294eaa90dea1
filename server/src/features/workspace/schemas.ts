import { z } from 'zod';

export const workspaceSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    baseCurrency: z.string(),
    timeZone: z.string(),
    legalName: z.string().nullable(),
    street: z.string().nullable(),
    postalCode: z.string().nullable(),
    city: z.string().nullable(),
    country: z.string().nullable(),
    vatId: z.string().nullable(),
    billingEmail: z.string().nullable(),
    iban: z.string().nullable(),
    bic: z.string().nullable(),
    logoFileId: z.string().nullable(),
    defaultVatPct: z.string(),
    paymentTermDays: z.int(),
    invoicePrefix: z.string(),
    nextInvoiceNumber: z.int(),
    createdAt: z.string(),
  })
  .meta({ id: 'Workspace' });

export type Workspace = z.infer<typeof workspaceSchema>;
