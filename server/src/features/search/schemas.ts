import { z } from 'zod';
import { MAX_PAGE_SIZE } from '../../domain/limits.ts';
import { nameField } from '../../http/fields.ts';
import { accountSchema } from '../accounts/schemas.ts';
import { contactSchema } from '../contacts/schemas.ts';
import { dealSchema } from '../deals/schemas.ts';
import { invoiceListItemSchema } from '../invoices/schemas.ts';
import { projectSchema } from '../projects/schemas.ts';
import { taskSchema } from '../tasks/schemas.ts';

const DEFAULT_GROUP_SIZE = 20;

export const searchQuerySchema = z.strictObject({
  search: nameField,
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_GROUP_SIZE)
    .describe('Rows in each group.'),
});

/** Each row is a subset of the resource's list row, so a client shows cached rows the same way. */
export const searchResultsSchema = z
  .object({
    accounts: z.array(accountSchema.pick({ id: true, name: true, city: true, archived: true })),
    contacts: z.array(
      contactSchema.pick({ id: true, name: true, email: true, accountId: true, accountName: true }),
    ),
    deals: z.array(
      dealSchema.pick({
        id: true,
        title: true,
        accountName: true,
        status: true,
        value: true,
        currency: true,
      }),
    ),
    projects: z.array(
      projectSchema.pick({ id: true, name: true, accountName: true, status: true }),
    ),
    tasks: z.array(taskSchema.pick({ id: true, title: true, projectName: true, done: true })),
    invoices: z.array(
      invoiceListItemSchema.pick({
        id: true,
        number: true,
        accountName: true,
        status: true,
        total: true,
        currency: true,
      }),
    ),
  })
  .meta({ id: 'SearchResults' });

export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type SearchResults = z.infer<typeof searchResultsSchema>;
