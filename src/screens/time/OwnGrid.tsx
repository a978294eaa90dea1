import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState, type ReactElement } from 'react';
import { getTimeEntryListQuery, type TimeEntry } from '../../api/timeEntries';
import { PagedList } from '../../components/states/PagedList';
import { TimeEntryDialog } from '../../components/time/TimeEntryDialog';
import { TimeEntryFormDialog } from '../../components/time/TimeEntryFormDialog';
import { TimerTile } from '../../components/timer/TimerButton';
import { useSession } from '../../context/session';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useTimerActions } from '../../hooks/useTimerActions';
import { GridCard } from './GridCard';
import { buildGridDays } from './gridDays';
import { GridRow } from './GridRow';
import { calculateWeekCapacity, useOwnAvailability } from './weekCapacity';
import type { Week } from './weeks';

const EMPTY_STATE = {
  icon: Timer,
  title: 'No time in this week',
  message: 'Start the timer below, or add time that you have already worked.',
};

/** The entries of one project and task. */
interface WorkRow {
  id: string;
  latestEntry: TimeEntry;
  entries: TimeEntry[];
}

function groupByWork(entries: TimeEntry[]): WorkRow[] {
  const rowsById = new Map<string, WorkRow>();
  for (const entry of entries) {
    const id = `${entry.projectName}:${entry.projectId}:${entry.taskId}`;
    const row = rowsById.get(id) ?? { id, latestEntry: entry, entries: [] };
    rowsById.set(id, { ...row, entries: [...row.entries, entry] });
  }
  return [...rowsById.values()].sort((first, second) => first.id.localeCompare(second.id));
}

function listAmounts(entries: TimeEntry[]): { date: string; minutes: number }[] {
  return entries.map(({ workDate, minutes }) => ({ date: workDate, minutes }));
}

interface OwnGridProps {
  week: Week;
  onChangeWeek(week: Week): void;
  onShowDay(date: string): void;
}

/** The member's week by project and task, including pending entries. */
export function OwnGrid({ week, onChangeWeek, onShowDay }: OwnGridProps): ReactElement {
  const { member } = useSession();
  const { startTracking } = useTimerActions();
  const availability = useOwnAvailability(week);
  const query = usePagedQuery(getTimeEntryListQuery({ ...week, memberId: member.id }));
  const [openEntry, setOpenEntry] = useState<TimeEntry>();
  const [newEntry, setNewEntry] = useState<{ template: TimeEntry; date: string }>();

  // The totals need every page.
  useEffect(() => {
    if (!query.error) {
      query.loadMore();
    }
  }, [query]);

  function openCell({ latestEntry, entries }: WorkRow, date: string): void {
    const dayEntries = entries.filter(entry => entry.workDate === date);
    if (dayEntries.length === 0) {
      setNewEntry({ template: latestEntry, date });
    } else if (dayEntries.length === 1) {
      setOpenEntry(dayEntries[0]);
    } else {
      onShowDay(date);
    }
  }

  function renderRow(row: WorkRow): ReactElement {
    const { projectName, taskTitle, accountName } = row.latestEntry;
    const title = taskTitle ?? projectName;
    return (
      <GridRow
        title={title}
        subtitle={taskTitle ? projectName : accountName}
        leading={<TimerTile name={title} onPress={() => startTracking(row.latestEntry)} />}
        days={buildGridDays(week, listAmounts(row.entries))}
        onPressDay={day => openCell(row, day.date)}
      />
    );
  }

  return (
    <GridCard week={week} onChangeWeek={onChangeWeek} rowNoun="Work">
      <PagedList
        query={{ ...query, data: query.data && groupByWork(query.data) }}
        subject="time entries"
        empty={EMPTY_STATE}
        renderItem={renderRow}
      />
      {query.data && (
        <GridRow
          isMuted
          title="Total"
          days={buildGridDays(week, listAmounts(query.data), availability.timeOff)}
          capacityHours={calculateWeekCapacity(availability, week)}
          onPressDay={day => onShowDay(day.date)}
        />
      )}
      {openEntry && <TimeEntryDialog entry={openEntry} onClose={() => setOpenEntry(undefined)} />}
      {newEntry && <TimeEntryFormDialog {...newEntry} onClose={() => setNewEntry(undefined)} />}
    </GridCard>
  );
}
