import type { ReactElement } from 'react';
import { getTaskListQuery, type Task } from '../../api/tasks';
import { RecordField, type RecordFieldProps } from '../forms/RecordField';
import type { RecordSource } from '../forms/RecordPicker';

/** Offers the open tasks of one project. */
function createTaskSource(projectId: string): RecordSource<Task> {
  return {
    subject: 'tasks',
    getQuery: search => getTaskListQuery({ search, projectId, done: 'false' }),
    getLabel: task => task.title,
    getDescription: task => task.assigneeName,
  };
}

export function TaskField(props: RecordFieldProps<Task> & { projectId: string }): ReactElement {
  return <RecordField source={createTaskSource(props.projectId)} {...props} />;
}
