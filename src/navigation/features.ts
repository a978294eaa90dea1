import { accountsFeature } from '../screens/accounts/feature';
import { activitiesFeature } from '../screens/activities/feature';
import { billsFeature } from '../screens/bills/feature';
import { boardsFeature } from '../screens/boards/feature';
import { chatFeature } from '../screens/chat/feature';
import { dashboardFeature } from '../screens/dashboard/feature';
import { dealsFeature } from '../screens/deals/feature';
import { deviceNotificationsFeature } from '../screens/deviceNotifications/feature';
import { exportsFeature } from '../screens/exports/feature';
import { goalsFeature } from '../screens/goals/feature';
import { importsFeature } from '../screens/imports/feature';
import { integrationsFeature } from '../screens/integrations/feature';
import { invoiceEditorFeature } from '../screens/invoiceEditor/feature';
import { invoicesFeature } from '../screens/invoices/feature';
import { notificationsFeature } from '../screens/notifications/feature';
import { pendingChangesFeature } from '../screens/pendingChanges/feature';
import { processesFeature } from '../screens/processes/feature';
import { productsFeature } from '../screens/products/feature';
import { projectFinancesFeature } from '../screens/projectFinances/feature';
import { projectsFeature } from '../screens/projects/feature';
import { quotesFeature } from '../screens/quotes/feature';
import { ratesFeature } from '../screens/rates/feature';
import { reportsFeature } from '../screens/reports/feature';
import { scheduleFeature } from '../screens/schedule/feature';
import { searchFeature } from '../screens/search/feature';
import { settingsFeature } from '../screens/settings/feature';
import { tasksFeature } from '../screens/tasks/feature';
import { timeFeature } from '../screens/time/feature';
import type { AppFeature } from '../types/feature';

/** The first screen of the first feature is the one that opens after sign-in. */
export const FEATURES: AppFeature[] = [
  dashboardFeature,
  accountsFeature,
  projectsFeature,
  timeFeature,
  invoicesFeature,
  invoiceEditorFeature,
  dealsFeature,
  activitiesFeature,
  goalsFeature,
  notificationsFeature,
  ratesFeature,
  quotesFeature,
  productsFeature,
  boardsFeature,
  tasksFeature,
  processesFeature,
  scheduleFeature,
  chatFeature,
  searchFeature,
  billsFeature,
  projectFinancesFeature,
  reportsFeature,
  importsFeature,
  exportsFeature,
  integrationsFeature,
  deviceNotificationsFeature,
  settingsFeature,
  pendingChangesFeature,
];
