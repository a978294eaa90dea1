import { seedAccounts } from './accounts.ts';
import { seedActivities } from './activities.ts';
import { seedBilling } from './billing.ts';
import { seedBills } from './bills.ts';
import { seedBoards } from './boards.ts';
import { seedChat } from './chat.ts';
import { seedCompany } from './company.ts';
import type { DemoContext } from './context.ts';
import { seedDeals } from './deals.ts';
import { seedGoals } from './goals.ts';
import { seedIntegrations } from './integrations.ts';
import { seedInvoices } from './invoices.ts';
import { seedOrders } from './orders.ts';
import { seedProcesses } from './processes.ts';
import { seedProducts } from './products.ts';
import { seedProjects } from './projects.ts';
import { seedQuotes } from './quotes.ts';
import { seedRates } from './rates.ts';
import { seedReports } from './reports.ts';
import { seedSchedule } from './schedule.ts';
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
  seedProducts,
  seedQuotes,
  seedOrders,
  seedBoards,
  seedProcesses,
  seedSchedule,
  seedChat,
  seedBills,
  seedBilling,
  seedReports,
  seedIntegrations,
];
