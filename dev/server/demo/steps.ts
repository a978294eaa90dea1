import { seedAccounts } from './accounts.ts';
import { seedActivities } from './activities.ts';
import { seedCompany } from './company.ts';
import type { DemoContext } from './context.ts';
import { seedDeals } from './deals.ts';
import { seedGoals } from './goals.ts';
import { seedInvoices } from './invoices.ts';
import { seedProjects } from './projects.ts';
import { seedRates } from './rates.ts';
import { seedTimeEntries } from './timeEntries.ts';

/** In dependency order. Each step starts with the clock at the present. */
export const SEED_STEPS: ((context: DemoContext) => Promise<void>)[] = [
  seedCompany,
  seedAccounts,
  seedProjects,
  seedTimeEntries,
  seedInvoices,
  seedRates,
  seedDeals,
  seedActivities,
  seedGoals,
];
