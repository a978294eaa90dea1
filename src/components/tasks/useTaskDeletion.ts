import { deleteTask, type Task } from '../../api/tasks';
import { useFeedback } from '../../context/feedback';
import { useSaveChange } from '../../hooks/useSaveChange';

/** Returns a function that asks for confirmation, deletes a task and then calls `onDeleted`. */
export function useTaskDeletion(onDeleted: () => void): (task: Task) => Promise<void> {
  const { askConfirmation } = useFeedback();
  const saveChange = useSaveChange();
  return async task => {
    const isConfirmed = await askConfirmation({
      title: `Delete ${task.title}?`,
      message:
        'The task is removed for everyone, with its comments and files. Time tracked on it stays on the project.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveChange(deleteTask(task), 'Task deleted');
      onDeleted();
    }
  };
}
