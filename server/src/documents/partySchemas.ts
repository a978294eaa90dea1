import { z } from 'zod';

const partySchema = z.object({
  name: z.string(),
  street: z.string().nullable(),
  postalCode: z.string().nullable(),
  city: z.string().nullable(),
  country: z.string().nullable(),
  vatId: z.string().nullable(),
  billingEmail: z.string().nullable(),
});

export const sellerSchema = partySchema
  .extend({
    iban: z.string().nullable(),
    bic: z.string().nullable(),
    logoFileId: z.string().nullable(),
  })
  .meta({ id: 'Seller' });

export const buyerSchema = partySchema
  .extend({ buyerReference: z.string().nullable() })
  .meta({ id: 'Buyer' });

export type Seller = z.infer<typeof sellerSchema>;
export type Buyer = z.infer<typeof buyerSchema>;
