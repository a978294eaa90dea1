import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { getOpenActivityQuery } from '../../api/activities';
import type { ActivityRowHandlers } from '../../components/activities/ActivityRow';
import { isOverdue } from '../../components/activities/dueTimes';
import { Badge } from '../../components/ui/Badge';
import { Card, CardHeader } from '../../components/ui/Card';
import { useTheme } from '../../context/theme';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { Action } from '../../types/action';
import { GroupedActivityList } from './GroupedActivityList';

interface TodoCardProps {
  /** Without it, everyone's activities. */
  ownerId: string | undefined;
  rowProps: ActivityRowHandlers;
  createAction: Action;
}

export function TodoCard({ ownerId, rowProps, createAction }: TodoCardProps): ReactElement {
  const { tw } = useTheme();
  const now = useCurrentMinute();
  const activities = usePagedQuery(getOpenActivityQuery(ownerId));
  const overdueCount = activities.data?.filter(activity => isOverdue(activity, now)).length ?? 0;
  const hasMoreOverdue = activities.hasMore && overdueCount === activities.data?.length;

  return (
    <Card style={tw`flex-1`}>
      <CardHeader
        title="To-do list"
        trailing={
          overdueCount > 0 && (
            <Badge label={`${overdueCount}${hasMoreOverdue ? '+' : ''} overdue`} tone="danger" />
          )
        }
      />
      <GroupedActivityList
        query={activities}
        rowProps={rowProps}
        groupsOverdue
        empty={{
          icon: CircleCheck,
          tone: 'success',
          title: 'Nothing to do',
          message: 'Calls, meetings, demos and to-dos stay here until they are done.',
          action: { ...createAction, label: 'Plan an activity' },
        }}
      />
    </Card>
  );
}
