import type { ImportKind } from '../../../domain/imports.ts';
import { accountImporter } from './accounts.ts';
import { contactImporter } from './contacts.ts';
import { dealImporter } from './deals.ts';
import type { Importer } from './importer.ts';
import { invoiceImporter } from './invoices.ts';
import { productImporter } from './products.ts';
import { projectImporter } from './projects.ts';
import { rateImporter } from './rates.ts';
import { timeEntryImporter } from './timeEntries.ts';

export const IMPORTERS: Record<ImportKind, Importer> = {
  accounts: accountImporter,
  contacts: contactImporter,
  deals: dealImporter,
  products: productImporter,
  projects: projectImporter,
  timeEntries: timeEntryImporter,
  invoices: invoiceImporter,
  rates: rateImporter,
};
