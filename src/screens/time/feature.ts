import Timer from 'lucide-react-native/icons/timer';
import { getTimeEntryListQuery } from '../../api/timeEntries';
import { TimeEntryFormDialog } from '../../components/time/TimeEntryFormDialog';
import type { AppFeature } from '../../types/feature';
import { getDateInTimeZone } from '../../utils/dates';
import { LongTimerPrompt } from './LongTimerPrompt';
import { ProjectTimeTab } from './ProjectTimeTab';
import { TimerSync } from './TimerSync';
import { TimeScreen } from './TimeScreen';
import { getWeek, includePreviousWeek } from './weeks';

export const timeFeature: AppFeature = {
  screens: [{ name: 'Time', component: TimeScreen, path: 'time' }],
  sidebarItems: [{ route: 'Time', label: 'Time', icon: Timer, section: 'Work', order: 20 }],
  createActions: [{ label: 'Time entry', icon: Timer, dialog: TimeEntryFormDialog, order: 45 }],
  projectTabs: [{ name: 'Time', component: ProjectTimeTab, order: 40 }],
  backgroundComponents: [
    { component: TimerSync, order: 40 },
    { component: LongTimerPrompt, order: 41 },
  ],
  rowEditors: { timeEntries: TimeEntryFormDialog },
  getPrefetchQueries({ member, workspace }) {
    const week = getWeek(getDateInTimeZone(new Date(), workspace.timeZone));
    // The list includes the previous week; the week's card does not.
    return [includePreviousWeek(week), week].map(period =>
      getTimeEntryListQuery({ ...period, memberId: member.id }),
    );
  },
};
