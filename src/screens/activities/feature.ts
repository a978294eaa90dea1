import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { getWeekRange } from '../../../server/src/domain/periods.ts';
import { hasPermission } from '../../../server/src/domain/permissions.ts';
import { getAgendaQuery, getOpenActivityQuery } from '../../api/activities';
import { ActivityFormDialog } from '../../components/activities/ActivityFormDialog';
import { DEAL_SOURCE } from '../../components/deals/DealField';
import type { AppFeature } from '../../types/feature';
import { convertToDate } from '../../utils/dates';
import { ActivitiesScreen } from './ActivitiesScreen';
import { AccountActivitiesSection, DealActivitiesSection } from './ActivitySections';

export const activitiesFeature: AppFeature = {
  screens: [{ name: 'Activities', component: ActivitiesScreen, path: 'activities' }],
  sidebarItems: [
    { route: 'Activities', label: 'Activities', icon: CalendarCheck, section: 'Sales', order: 30 },
  ],
  createActions: [
    { label: 'Activity', icon: CalendarCheck, dialog: ActivityFormDialog, order: 15 },
  ],
  dealSections: [{ component: DealActivitiesSection, order: 10 }],
  accountSections: [{ component: AccountActivitiesSection, order: 25 }],
  rowEditors: { activities: ActivityFormDialog },
  getPrefetchQueries: ({ member }) => {
    const today = convertToDate(new Date());
    return [
      getOpenActivityQuery(member.id),
      getAgendaQuery(member.id, { from: today, to: today }),
      getAgendaQuery(member.id, getWeekRange(today)),
      ...(hasPermission(member.role, 'sales:read') ? [DEAL_SOURCE.getQuery('')] : []),
    ];
  },
};
