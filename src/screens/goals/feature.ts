import Target from 'lucide-react-native/icons/target';
import { getMonth } from '../../../server/src/domain/periods.ts';
import { hasPermission } from '../../../server/src/domain/permissions.ts';
import { getGoalListQuery } from '../../api/goals';
import type { AppFeature } from '../../types/feature';
import { getDateInTimeZone } from '../../utils/dates';
import { GoalSettingsPage } from './GoalSettingsPage';
import { GoalsScreen } from './GoalsScreen';

export const goalsFeature: AppFeature = {
  screens: [{ name: 'Goals', component: GoalsScreen, path: 'goals', permission: 'sales:read' }],
  settingsItems: [
    {
      key: 'goals',
      group: 'Sales and projects',
      label: 'Goals',
      description: 'Monthly targets for each salesperson',
      icon: Target,
      component: GoalSettingsPage,
      permission: 'settings:edit',
      order: 37,
    },
  ],
  getPrefetchQueries({ member, workspace }) {
    const period = getMonth(getDateInTimeZone(new Date(), workspace.timeZone));
    return hasPermission(member.role, 'sales:read') ? [getGoalListQuery({ period })] : [];
  },
};
