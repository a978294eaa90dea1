import ListTodo from 'lucide-react-native/icons/list-todo';
import type { ReactElement } from 'react';
import type { PagedQueryDefinition } from '../../api/queries';
import { getTaskListQuery } from '../../api/tasks';
import { SectionCard } from '../../components/states/SectionCard';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useSession } from '../../context/session';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';
import type { Schemas } from '../../types/api';
import { formatShortDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';

export function getOwnTasksQuery(memberId: string): PagedQueryDefinition<Schemas['Task']> {
  return getTaskListQuery({ assigneeId: memberId, done: 'false', projectStatus: 'active' });
}

export function OwnTasksCard(props: { isHiddenWhenEmpty?: boolean }): ReactElement | null {
  const navigator = useNavigator();
  const { member } = useSession();
  const today = useToday();
  const tasks = usePagedQuery(getOwnTasksQuery(member.id));
  if (props.isHiddenWhenEmpty && !tasks.data?.length) {
    return null;
  }

  function renderTask({ id, title, projectName, end }: Schemas['Task']): ReactElement {
    const isLate = end !== null && end < today;
    const dueText = end && `${isLate ? 'was due' : 'due'} ${formatShortDate(end, today)}`;
    return (
      <ListRow
        title={title}
        subtitle={joinParts([projectName, dueText])}
        leading={<IconTile icon={ListTodo} tone={isLate ? 'danger' : 'neutral'} />}
        hasChevron
        onPress={() => navigator.navigate('TaskDetail', { taskId: id })}
      />
    );
  }

  return (
    <SectionCard
      title="Your tasks"
      query={tasks}
      emptyMessage="Open tasks that are assigned to you show here."
      renderItem={renderTask}
    />
  );
}
