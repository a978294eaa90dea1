import { z } from 'zod';
import {
  emailField,
  idField,
  listQuerySchema,
  nameField,
  shortTextField,
} from '../../http/fields.ts';

export const contactSchema = z
  .object({
    id: z.string(),
    accountId: z.string(),
    accountName: z.string(),
    name: z.string(),
    jobTitle: z.string().nullable(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
  })
  .meta({ id: 'Contact' });

export const contactChangesSchema = z
  .strictObject({
    accountId: idField,
    name: nameField,
    jobTitle: shortTextField.nullable(),
    email: emailField.nullable(),
    phone: shortTextField.nullable(),
  })
  .partial();

export const newContactSchema = contactChangesSchema.extend({
  id: idField.optional(),
  accountId: idField,
  name: nameField,
});

export const contactListQuerySchema = listQuerySchema.extend({ accountId: idField.optional() });

export type Contact = z.infer<typeof contactSchema>;
export type ContactChanges = z.infer<typeof contactChangesSchema>;
export type NewContact = z.infer<typeof newContactSchema>;
export type ContactListQuery = z.infer<typeof contactListQuerySchema>;
