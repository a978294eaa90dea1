import type { ReactElement } from 'react';
import { getMonth, getMonthRange } from '../../../server/src/domain/periods.ts';
import { useNavigator } from '../../hooks/useNavigator';
import { formatDate } from '../../utils/dates';
import type { CardProps } from './cardProps';
import { formatHours } from './hoursText';
import { TopProjectsCard } from './TopProjectsCard';

interface ProjectHoursCardProps extends CardProps {
  /** The signed-in member's id for their own hours; absent for the whole team's. */
  memberId?: string;
}

export function ProjectHoursCard({ dashboard, memberId }: ProjectHoursCardProps): ReactElement {
  const navigator = useNavigator();
  const { topProjects, projectCount } = memberId ? dashboard.ownHours : dashboard.teamHours;
  const range = getMonthRange(getMonth(dashboard.today));
  return (
    <TopProjectsCard
      title={memberId ? 'Your projects' : 'Hours by project'}
      subtitle={formatDate(dashboard.today, 'MMMM')}
      projectCount={projectCount}
      color="chart-3"
      emptyMessage="Start the timer on a project, and its hours show here."
      rows={topProjects.map(({ id, name, minutes }) => ({
        key: id,
        label: name,
        value: minutes,
        valueText: formatHours(minutes),
        onPress: () => navigator.navigate('Time', { ...range, projectId: id, memberId }),
      }))}
    />
  );
}
