import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import { getMemberScheduleQuery } from '../../api/schedule';
import type { AppFeature } from '../../types/feature';
import { getDateInTimeZone } from '../../utils/dates';
import { ScheduleScreen } from './ScheduleScreen';
import { createScheduleWindow } from './scheduleWindow';

export const scheduleFeature: AppFeature = {
  screens: [{ name: 'Schedule', component: ScheduleScreen, path: 'schedule' }],
  sidebarItems: [
    { route: 'Schedule', label: 'Schedule', icon: ChartGantt, section: 'Work', order: 30 },
  ],
  getPrefetchQueries: ({ workspace }) => [
    getMemberScheduleQuery(createScheduleWindow(getDateInTimeZone(new Date(), workspace.timeZone))),
  ],
};
