import { z } from 'zod';
import { MAX_INVOICE_NUMBER, MAX_INVOICE_PREFIX_LENGTH } from '../../domain/workspace.ts';
import {
  countryField,
  currencyField,
  emailField,
  idField,
  nameField,
  paymentTermDaysField,
  percentField,
  shortTextField,
  timeZoneField,
} from '../../http/fields.ts';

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

export const workspaceChangesSchema = z
  .strictObject({
    name: nameField,
    baseCurrency: currencyField,
    timeZone: timeZoneField,
    legalName: shortTextField.nullable(),
    street: shortTextField.nullable(),
    postalCode: shortTextField.nullable(),
    city: shortTextField.nullable(),
    country: countryField.nullable(),
    vatId: shortTextField.nullable(),
    billingEmail: emailField.nullable(),
    iban: shortTextField.nullable(),
    bic: shortTextField.nullable(),
    logoFileId: idField.nullable(),
    defaultVatPct: percentField,
    paymentTermDays: paymentTermDaysField,
    invoicePrefix: shortTextField.max(MAX_INVOICE_PREFIX_LENGTH),
    nextInvoiceNumber: z.int().min(1).max(MAX_INVOICE_NUMBER),
  })
  .partial();

export type WorkspaceChanges = z.infer<typeof workspaceChangesSchema>;
export type Workspace = z.infer<typeof workspaceSchema>;
