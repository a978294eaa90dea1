import { z } from 'zod';
import { VAT_EXEMPTION_REASONS } from '../../domain/totals.ts';
import {
  booleanParameter,
  countryField,
  currencyField,
  emailField,
  idField,
  listQuerySchema,
  nameField,
  paymentTermDaysField,
  percentField,
  shortTextField,
} from '../../http/fields.ts';

export const accountSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    vatId: z.string().nullable(),
    street: z.string().nullable(),
    postalCode: z.string().nullable(),
    city: z.string().nullable(),
    country: z.string().nullable(),
    billingEmail: z.string().nullable(),
    buyerReference: z.string().nullable(),
    currency: z.string(),
    paymentTermDays: z.int().nullable(),
    defaultVatPct: z.string().nullable(),
    vatExemptionReason: z.enum(VAT_EXEMPTION_REASONS).nullable(),
    archived: z.boolean(),
  })
  .meta({ id: 'Account' });

export const accountUsageSchema = z
  .object({
    contactCount: z.int(),
    dealCount: z.int(),
    projectCount: z.int(),
    isDeletable: z.boolean(),
  })
  .meta({ id: 'AccountUsage' });

export const accountChangesSchema = z
  .strictObject({
    name: nameField,
    vatId: shortTextField.nullable(),
    street: shortTextField.nullable(),
    postalCode: shortTextField.nullable(),
    city: shortTextField.nullable(),
    country: countryField.nullable(),
    billingEmail: emailField.nullable(),
    buyerReference: shortTextField.nullable(),
    currency: currencyField,
    paymentTermDays: paymentTermDaysField.nullable(),
    defaultVatPct: percentField.nullable(),
    vatExemptionReason: z.enum(VAT_EXEMPTION_REASONS).nullable(),
    archived: z.boolean(),
  })
  .partial();

export const newAccountSchema = accountChangesSchema.extend({
  id: idField.optional(),
  name: nameField,
});

export const accountListQuerySchema = listQuerySchema.extend({
  archived: booleanParameter.default(false),
});

export type Account = z.infer<typeof accountSchema>;
export type AccountUsage = z.infer<typeof accountUsageSchema>;
export type AccountChanges = z.infer<typeof accountChangesSchema>;
export type NewAccount = z.infer<typeof newAccountSchema>;
export type AccountListQuery = z.infer<typeof accountListQuerySchema>;
