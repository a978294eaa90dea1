import type { AppFeature } from '../../types/feature';
import { FinancesTab } from './FinancesTab';

export const projectFinancesFeature: AppFeature = {
  projectTabs: [{ name: 'Finances', component: FinancesTab, order: 50 }],
};
