import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Task } from '../../api/tasks';
import { isTaskOverdue } from '../../components/tasks/taskLabels';
import { Avatar } from '../../components/ui/Avatar';
import { Badge, PendingBadge } from '../../components/ui/Badge';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useToday } from '../../hooks/useToday';
import type { LocalRow } from '../../types/api';
import { formatShortDate } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';

function Counter(props: { icon: LucideIcon; count: number; noun: string }): ReactElement | null {
  const { icon, count, noun } = props;
  const { tw } = useTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View role="img" aria-label={formatCount(count, noun)} style={tw`flex-row items-center gap-1`}>
      <Icon icon={icon} size={13} />
      <Text variant="caption">{count}</Text>
    </View>
  );
}

export function TaskCardBody({ task }: { task: LocalRow<Task> }): ReactElement {
  const { assigneeName, end, done, shared, isPending } = task;
  const { tw } = useTheme();
  const today = useToday();
  const isOverdue = isTaskOverdue(task, today);
  return (
    <>
      {(end !== null || done || shared || isPending) && (
        <View style={tw`flex-row flex-wrap gap-1.5`}>
          {done && <Badge label="Done" tone="success" icon={Check} />}
          {!done && end !== null && (
            <Badge
              label={`${isOverdue ? 'Was due' : 'Due'} ${formatShortDate(end, today)}`}
              tone={isOverdue ? 'danger' : 'neutral'}
            />
          )}
          {shared && <Badge label="Shared" tone="info" icon={Eye} />}
          {isPending && <PendingBadge />}
        </View>
      )}
      <View style={tw`flex-row items-center gap-2`}>
        {assigneeName !== null && <Avatar name={assigneeName} size={24} />}
        <Text variant="caption" numberOfLines={1} style={tw`flex-1`}>
          {assigneeName ?? 'Unassigned'}
        </Text>
        <Counter icon={Paperclip} count={task.fileCount} noun="file" />
        <Counter icon={MessageSquare} count={task.commentCount} noun="comment" />
      </View>
    </>
  );
}
