import ChartLine from 'lucide-react-native/icons/chart-line';
import type { AppFeature } from '../../types/feature';
import { CashPlanScreen } from './CashPlanScreen';
import { ReportScreen } from './ReportScreen';
import { ReportsScreen } from './ReportsScreen';

const permission = 'costs:read';

export const reportsFeature: AppFeature = {
  screens: [
    { name: 'Reports', component: ReportsScreen, path: 'reports', permission },
    { name: 'Report', component: ReportScreen, path: 'reports/:name', permission },
    { name: 'CashPlan', component: CashPlanScreen, path: 'cash-plan', permission: 'bills:edit' },
  ],
  sidebarItems: [
    {
      route: 'Reports',
      label: 'Reports',
      icon: ChartLine,
      section: 'Finance',
      permission,
      order: 30,
    },
  ],
};
