import type { ReactElement } from 'react';
import { getMonth, getMonthRange } from '../../../server/src/domain/periods.ts';
import { BarList } from '../../components/charts/BarList';
import { Card, CardHeader } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useNavigator } from '../../hooks/useNavigator';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import type { CardProps } from './cardProps';
import { formatHours } from './hoursText';

export function ProjectHoursCard({ dashboard: { ownHours, today } }: CardProps): ReactElement {
  const { tw } = useTheme();
  const { member } = useSession();
  const navigator = useNavigator();
  const { topProjects, projectCount } = ownHours;
  const filter = { ...getMonthRange(getMonth(today)), memberId: member.id };
  const rankText =
    projectCount > topProjects.length && `top ${topProjects.length} of ${projectCount}`;
  return (
    <Card>
      <CardHeader
        title="Your projects"
        subtitle={joinParts([formatDate(today, 'MMMM'), rankText], ', ')}
      />
      {topProjects.length > 0 ? (
        <BarList
          color="chart-3"
          rows={topProjects.map(({ id, name, minutes }) => ({
            key: id,
            label: name,
            value: minutes,
            valueText: formatHours(minutes),
            onPress: () => navigator.navigate('Time', { ...filter, projectId: id }),
          }))}
        />
      ) : (
        <Text color="secondary" style={tw`px-4 pb-4`}>
          Start the timer on a project, and its hours show here.
        </Text>
      )}
    </Card>
  );
}
