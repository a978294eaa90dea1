import type { ReactElement } from 'react';
import { Columns } from '../../components/layout/Panes';
import { MetricGrid } from '../../components/ui/MetricCard';
import { useSession } from '../../context/session';
import { formatDate } from '../../utils/dates';
import { ActivitiesCard } from './ActivitiesCard';
import type { CardProps } from './cardProps';
import { OwnTasksCard } from './OwnTasksCard';
import { OwnWeekCard } from './OwnWeekCard';
import { ProjectHoursCard } from './ProjectHoursCard';
import { MonthHoursTile } from './MonthHoursTile';
import { OwnHoursTile } from './OwnHoursTile';

/** The dashboard of a project member: own hours and tasks, and no amounts. */
export function PersonalOverview(props: CardProps): ReactElement {
  const { today, ownWeek } = props.dashboard;
  const { member } = useSession();
  return (
    <>
      <MetricGrid>
        <OwnHoursTile label="Today" days={ownWeek.filter(day => day.date === today)} />
        <OwnHoursTile label="This week" days={ownWeek} />
        <MonthHoursTile label="This month" memberId={member.id} {...props} />
        <MonthHoursTile label={`Team in ${formatDate(today, 'MMM')}`} {...props} />
      </MetricGrid>
      <Columns
        main={
          <>
            <OwnWeekCard {...props} />
            <ProjectHoursCard {...props} />
          </>
        }
        side={
          <>
            <OwnTasksCard />
            <ActivitiesCard />
          </>
        }
      />
    </>
  );
}
