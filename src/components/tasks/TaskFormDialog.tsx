import type { ReactElement } from 'react';
import { object } from 'yup';
import { createTask, deleteTask, updateTask, type Task } from '../../api/tasks';
import { useDeviceServices } from '../../context/deviceServices';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { useSaveChange } from '../../hooks/useSaveChange';
import { formatDecimalInput } from '../../utils/numbers';
import { createChoiceRule, createNoteRule, createTextRule } from '../../utils/validation';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/Field';
import { FormDialog } from '../forms/FormDialog';
import { createReference, createReferenceRule, type Reference } from '../forms/RecordField';
import { TextField } from '../forms/TextField';
import { MemberField } from '../members/MemberField';
import { createEndDateRule } from '../projects/endDateRule';
import { createHoursRule } from '../projects/hours';
import { ProjectField } from '../projects/ProjectField';

const taskFormSchema = object({
  title: createTextRule().required('Enter what needs to be done.'),
  project: createReferenceRule().required('Choose a project.'),
  assignee: createReferenceRule(),
  plannedHours: createHoursRule(),
  start: createChoiceRule(),
  end: createEndDateRule(),
  description: createNoteRule(),
});

interface TaskFormDialogProps {
  /** The task to edit; without it the form adds one. */
  row?: Task;
  /** The project of a new task; without it the form asks for one. */
  project?: Reference;
  /** The initial assignee of a new task. */
  assignee?: Reference;
  onClose(): void;
}

export function TaskFormDialog(props: TaskFormDialogProps): ReactElement {
  const { row, onClose } = props;
  const { createUuid } = useDeviceServices();
  const { askConfirmation } = useFeedback();
  const saveChange = useSaveChange();
  const fixedProject = row ? createReference(row.projectId, row.projectName) : props.project;

  const form = useForm({
    initialValues: {
      title: row?.title ?? '',
      project: fixedProject ?? null,
      assignee: props.assignee ?? createReference(row?.assigneeId, row?.assigneeName),
      plannedHours: formatDecimalInput(row?.plannedHours),
      start: row?.start ?? null,
      end: row?.end ?? null,
      description: row?.description ?? '',
    },
    schema: taskFormSchema,
    async onSubmit({ project, assignee, ...fields }, { assignee: changedAssignee, ...changes }) {
      const assigneeId = assignee?.id ?? null;
      const assigneeName = assignee?.name ?? null;
      if (row) {
        const change =
          changedAssignee === undefined
            ? updateTask(row, changes)
            : updateTask(row, { ...changes, assigneeId }, { assigneeName });
        await saveChange(change, 'Task saved');
      } else {
        const references = { projectId: project.id, projectName: project.name, assigneeId };
        const draft = { ...fields, ...references, assigneeName, id: createUuid(), shared: false };
        await saveChange(createTask(draft), 'Task added');
      }
      onClose();
    },
  });

  async function confirmDeletion(task: Task): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete ${task.title}?`,
      message: 'The task is removed for everyone. Time tracked on it stays on the project.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveChange(deleteTask(task), 'Task deleted');
      onClose();
    }
  }

  return (
    <FormDialog
      form={form}
      title={row ? 'Edit task' : 'New task'}
      subtitle={fixedProject?.name}
      onDelete={row && (() => confirmDeletion(row))}
      onClose={onClose}
    >
      <TextField name="title" label="Title" autoFocus={!row} />
      {!fixedProject && <ProjectField name="project" label="Project" />}
      <FieldRow>
        <MemberField name="assignee" label="Assignee" noneLabel="Unassigned" />
        <TextField
          name="plannedHours"
          label="Planned hours"
          suffix="h"
          keyboardType="numbers-and-punctuation"
        />
      </FieldRow>
      <FieldRow>
        <DateField name="start" label="Start" noneLabel="No date" />
        <DateField name="end" label="Due" noneLabel="No date" minDate={form.values.start} />
      </FieldRow>
      <TextField name="description" label="Description" multiline />
    </FormDialog>
  );
}
