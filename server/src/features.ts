import type { Feature } from './feature.ts';
import { accountsFeature } from './features/accounts/feature.ts';
import { activitiesFeature } from './features/activities/feature.ts';
import { allocationsFeature } from './features/allocations/feature.ts';
import { createAuthFeature } from './features/auth/feature.ts';
import { billsFeature } from './features/bills/feature.ts';
import { boardsFeature } from './features/boards/feature.ts';
import { chatFeature } from './features/chat/feature.ts';
import { contactsFeature } from './features/contacts/feature.ts';
import { dashboardFeature } from './features/dashboard/feature.ts';
import { dealsFeature } from './features/deals/feature.ts';
import { documentDetailsFeature } from './features/documentDetails/feature.ts';
import { eInvoicesFeature } from './features/eInvoices/feature.ts';
import { exportsFeature } from './features/exports/feature.ts';
import { createFileRoutes } from './features/files/routes.ts';
import { goalsFeature } from './features/goals/feature.ts';
import { healthRoutes } from './features/health/routes.ts';
import { importsFeature } from './features/imports/feature.ts';
import { integrationsFeature } from './features/integrations/feature.ts';
import { invoicesFeature } from './features/invoices/feature.ts';
import { maintenanceFeature } from './features/maintenance/feature.ts';
import { membersFeature } from './features/members/feature.ts';
import { notificationsFeature } from './features/notifications/feature.ts';
import { ordersFeature } from './features/orders/feature.ts';
import { pipelinesFeature } from './features/pipelines/feature.ts';
import { processesFeature } from './features/processes/feature.ts';
import { productsFeature } from './features/products/feature.ts';
import { projectsFeature } from './features/projects/feature.ts';
import { quotesFeature } from './features/quotes/feature.ts';
import { ratesFeature } from './features/rates/feature.ts';
import { reportsFeature } from './features/reports/feature.ts';
import { searchFeature } from './features/search/feature.ts';
import { createSyncRoutes } from './features/sync/routes.ts';
import { tasksFeature } from './features/tasks/feature.ts';
import { timeEntriesFeature } from './features/timeEntries/feature.ts';
import { timeOffFeature } from './features/timeOff/feature.ts';
import { workspaceFeature } from './features/workspace/feature.ts';
import type { Route } from './http/route.ts';
import type { Job } from './jobs/job.ts';

const businessFeatures: Feature[] = [
  workspaceFeature,
  membersFeature,
  accountsFeature,
  contactsFeature,
  pipelinesFeature,
  projectsFeature,
  tasksFeature,
  timeEntriesFeature,
  invoicesFeature,
  ratesFeature,
  notificationsFeature,
  dealsFeature,
  activitiesFeature,
  goalsFeature,
  productsFeature,
  quotesFeature,
  ordersFeature,
  documentDetailsFeature,
  boardsFeature,
  processesFeature,
  allocationsFeature,
  timeOffFeature,
  chatFeature,
  searchFeature,
  billsFeature,
  reportsFeature,
  importsFeature,
  exportsFeature,
  eInvoicesFeature,
  integrationsFeature,
  maintenanceFeature,
  dashboardFeature,
];

export const features: Feature[] = [createAuthFeature(businessFeatures), ...businessFeatures];

export const routes: Route[] = [
  ...healthRoutes,
  ...features.flatMap(feature => feature.routes),
  ...createFileRoutes(features.flatMap(feature => feature.fileOwners ?? [])),
  ...createSyncRoutes(features.flatMap(feature => feature.syncSources ?? [])),
];

export const jobs: Job[] = features.flatMap(feature => feature.jobs ?? []);
