import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { getTimesheetQuery, type TimesheetFilter } from '../../api/timeEntries';
import type { Reference } from '../../components/forms/RecordField';
import { PagedList } from '../../components/states/PagedList';
import { Avatar } from '../../components/ui/Avatar';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { GridCard } from './GridCard';
import { buildGridDays } from './gridDays';
import { GridRow } from './GridRow';
import { calculateWeekCapacity } from './weekCapacity';
import type { Week } from './weeks';

const EMPTY_STATE = { icon: Users, title: 'Nobody here', message: 'Choose another person.' };

interface TeamGridProps {
  week: Week;
  filter: TimesheetFilter;
  onChangeWeek(week: Week): void;
  onShowDay(date: string, member: Reference): void;
}

/** The team's week by person, against each person's capacity. */
export function TeamGrid({ week, filter, onChangeWeek, onShowDay }: TeamGridProps): ReactElement {
  const query = usePagedQuery(getTimesheetQuery(week.from, filter));
  return (
    <GridCard week={week} onChangeWeek={onChangeWeek} rowNoun="Person">
      <PagedList
        query={query}
        subject="timesheets"
        empty={EMPTY_STATE}
        renderItem={timesheet => (
          <GridRow
            title={timesheet.name}
            leading={<Avatar name={timesheet.name} size={32} />}
            days={buildGridDays(week, timesheet.days, timesheet.timeOff)}
            capacityHours={calculateWeekCapacity(timesheet, week)}
            onPressDay={day => onShowDay(day.date, timesheet)}
          />
        )}
      />
    </GridCard>
  );
}
