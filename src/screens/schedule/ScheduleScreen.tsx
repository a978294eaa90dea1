import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState, type ReactElement } from 'react';
import { getMemberScheduleQuery, getProjectScheduleQuery, type Booking } from '../../api/schedule';
import { FixedPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { TimeOffFormDialog } from '../../components/time/TimeOffFormDialog';
import { formatPeriod } from '../../components/time/timeOffText';
import { Notice } from '../../components/ui/Notice';
import { useSession } from '../../context/session';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';
import { AllocationFormDialog, type AllocationDraft } from './AllocationFormDialog';
import { isMemberRow, type ScheduleRow } from './ChartRow';
import { GanttChart } from './GanttChart';
import { getWindowPeriod } from './geometry';
import { ScheduleToolbar, type ScheduleView } from './ScheduleToolbar';
import { createScheduleWindow } from './scheduleWindow';

export function ScheduleScreen(): ReactElement {
  const { can } = useSession();
  const today = useToday();
  const navigator = useNavigator();
  const [chosenFrom, setChosenFrom] = useState<string>();
  const [view, setView] = useState<ScheduleView>('members');
  const [showsAllTasks, setShowsAllTasks] = useState(false);
  const [allocationDraft, setAllocationDraft] = useState<AllocationDraft>();
  const [isAddingTimeOff, setIsAddingTimeOff] = useState(false);

  const window = createScheduleWindow(chosenFrom ?? today);
  const firstWeek = getWindowPeriod({ ...window, weekCount: 1 });
  const members = usePagedQuery(getMemberScheduleQuery(window), { enabled: view === 'members' });
  const projects = usePagedQuery(getProjectScheduleQuery(window), { enabled: view === 'projects' });
  const query = view === 'members' ? members : projects;
  const isUnplanned = Boolean(
    query.data?.length && !query.hasMore && query.data.every(row => row.bookings.length === 0),
  );
  const emptyState = {
    icon: ChartGantt,
    title: 'No active projects',
    message: 'Once there is a project, you can plan who works on it here.',
    action: can('projects:edit') && {
      label: 'Add a project',
      icon: Plus,
      onPress: () => navigator.navigate('ProjectForm'),
    },
  };
  const allocateAction = {
    label: 'Allocate',
    icon: Plus,
    onPress: () => setAllocationDraft(firstWeek),
  };
  const timeOffAction = {
    label: 'Add time off',
    icon: TreePalm,
    onPress: () => setIsAddingTimeOff(true),
  };

  function openBooking(booking: Booking): void {
    if (booking.kind === 'task') {
      navigator.navigate('TaskDetail', { taskId: booking.id });
    } else {
      setAllocationDraft({ ...booking, hoursPerDay: booking.hours });
    }
  }

  function startAllocation(row: ScheduleRow): void {
    const owner = isMemberRow(row)
      ? { memberId: row.id, memberName: row.name, hoursPerDay: row.hoursPerDay }
      : { projectId: row.id, projectName: row.name };
    setAllocationDraft({ ...firstWeek, ...owner });
  }

  return (
    <Screen
      title="Schedule"
      subtitle={formatPeriod(getWindowPeriod(window), today)}
      primaryAction={can('allocations:edit') ? allocateAction : timeOffAction}
      menuActions={can('allocations:edit') ? [timeOffAction] : undefined}
    >
      <FixedPage>
        <ScheduleToolbar
          window={window}
          view={view}
          showsAllTasks={showsAllTasks}
          onChangeFrom={setChosenFrom}
          onChangeView={setView}
          onToggleTasks={() => setShowsAllTasks(!showsAllTasks)}
        />
        {isUnplanned && (
          <Notice
            tone="info"
            icon={ChartGantt}
            title="Nothing is planned in these weeks"
            message={
              can('allocations:edit')
                ? 'Tap a name to allocate work, or give a task dates and an assignee.'
                : 'Allocations and assigned tasks with dates show here.'
            }
          />
        )}
        <GanttChart
          key={view}
          window={window}
          query={query}
          empty={emptyState}
          showsAllTasks={showsAllTasks}
          onOpenBooking={openBooking}
          onAllocate={startAllocation}
        />
      </FixedPage>
      {allocationDraft && (
        <AllocationFormDialog
          draft={allocationDraft}
          onClose={() => setAllocationDraft(undefined)}
        />
      )}
      {isAddingTimeOff && <TimeOffFormDialog onClose={() => setIsAddingTimeOff(false)} />}
    </Screen>
  );
}
