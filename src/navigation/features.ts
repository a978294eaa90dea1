import { accountsFeature } from '../screens/accounts/feature';
import { activitiesFeature } from '../screens/activities/feature';
import { dashboardFeature } from '../screens/dashboard/feature';
import { dealsFeature } from '../screens/deals/feature';
import { goalsFeature } from '../screens/goals/feature';
import { invoiceEditorFeature } from '../screens/invoiceEditor/feature';
import { invoicesFeature } from '../screens/invoices/feature';
import { notificationsFeature } from '../screens/notifications/feature';
import { pendingChangesFeature } from '../screens/pendingChanges/feature';
import { projectsFeature } from '../screens/projects/feature';
import { ratesFeature } from '../screens/rates/feature';
import { settingsFeature } from '../screens/settings/feature';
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
  settingsFeature,
  pendingChangesFeature,
];
