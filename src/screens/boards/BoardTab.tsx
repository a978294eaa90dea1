import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getBoardColumnListQuery, type BoardColumn } from '../../api/boards';
import type { Project } from '../../api/projects';
import { getTaskListQuery, moveTask, type Task } from '../../api/tasks';
import { Board } from '../../components/board/Board';
import type { CardMove } from '../../components/board/types';
import { QueryView } from '../../components/states/QueryView';
import { TaskFormDialog } from '../../components/tasks/TaskFormDialog';
import { IconButton } from '../../components/ui/Button';
import { useTheme } from '../../context/theme';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSyncEngine } from '../../sync/SyncProvider';
import { BoardToolbar } from './BoardToolbar';
import { TaskCardBody } from './TaskCardBody';

function TaskBoard({
  project,
  columns,
}: {
  project: Project;
  columns: BoardColumn[];
}): ReactElement {
  const { tw } = useTheme();
  const navigator = useNavigator();
  const { queue } = useSyncEngine();
  const [newCardColumn, setNewCardColumn] = useState<BoardColumn>();
  const findColumn = (columnId: string): BoardColumn | undefined =>
    columns.find(({ id }) => id === columnId);

  async function moveCard(task: Task, { column, ...position }: CardMove): Promise<void> {
    const destination = findColumn(column.id);
    if (destination) {
      await queue.enqueueChange(moveTask(task, destination, position));
    }
  }

  return (
    <View style={tw`flex-1 gap-3`}>
      <BoardToolbar project={project} columns={columns} />
      <Board<Task>
        columns={columns.map(({ id, name }) => ({ id, title: name }))}
        cardNoun="card"
        getColumnQuery={columnId => getTaskListQuery({ columnId })}
        getCardTitle={task => task.title}
        renderCardBody={task => <TaskCardBody task={task} />}
        renderColumnAction={({ id, title }) => (
          <IconButton
            icon={Plus}
            label={`Add a card to ${title}`}
            variant="plain"
            onPress={() => setNewCardColumn(findColumn(id))}
          />
        )}
        onOpenCard={task => navigator.navigate('TaskDetail', { taskId: task.id })}
        onMoveCard={moveCard}
      />
      {newCardColumn && (
        <TaskFormDialog
          project={project}
          column={newCardColumn}
          onClose={() => setNewCardColumn(undefined)}
        />
      )}
    </View>
  );
}

export function BoardTab({ project }: { project: Project }): ReactElement {
  const query = usePagedQuery(getBoardColumnListQuery(project.id));
  return (
    <QueryView query={query} subject="the board">
      {columns => <TaskBoard project={project} columns={columns} />}
    </QueryView>
  );
}
