import { accountsFeature } from '../screens/accounts/feature';
import { dashboardFeature } from '../screens/dashboard/feature';
import { invoiceEditorFeature } from '../screens/invoiceEditor/feature';
import { invoicesFeature } from '../screens/invoices/feature';
import { pendingChangesFeature } from '../screens/pendingChanges/feature';
import { projectsFeature } from '../screens/projects/feature';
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
  settingsFeature,
  pendingChangesFeature,
];
