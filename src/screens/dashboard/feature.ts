import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { getDashboardQuery } from '../../api/dashboard';
import type { AppFeature } from '../../types/feature';
import { getOwnTasksQuery } from './OwnTasksCard';
import { DashboardScreen } from './DashboardScreen';

export const dashboardFeature: AppFeature = {
  screens: [{ name: 'Dashboard', component: DashboardScreen, path: '' }],
  sidebarItems: [
    { route: 'Dashboard', label: 'Dashboard', icon: LayoutDashboard, section: 'top', order: 10 },
  ],
  getPrefetchQueries: ({ member }) => [getDashboardQuery(), getOwnTasksQuery(member.id)],
};
