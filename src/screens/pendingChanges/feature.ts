import type { AppFeature } from '../../types/feature';
import { PendingChangesScreen } from './PendingChangesScreen';

export const pendingChangesFeature: AppFeature = {
  screens: [{ name: 'PendingChanges', component: PendingChangesScreen, path: 'pending-changes' }],
};
