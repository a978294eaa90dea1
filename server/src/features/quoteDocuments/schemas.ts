import { z } from 'zod';
import { CUSTOMER_RESPONSES } from '../../domain/quotes.ts';
import { noteField, shortTextField } from '../../http/fields.ts';

export const responseFormSchema = z.strictObject({
  response: z.enum(CUSTOMER_RESPONSES),
  name: shortTextField.describe('A blank name returns the page with the form and status 400.'),
  comment: noteField.optional(),
});

export type ResponseForm = z.infer<typeof responseFormSchema>;
