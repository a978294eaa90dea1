import type { ReactElement } from 'react';
import { boolean, object } from 'yup';
import type { BoardColumn } from '../../api/boards';
import { createTask, updateTask, type Task } from '../../api/tasks';
import { useDeviceServices } from '../../context/deviceServices';
import { useForm } from '../../hooks/useForm';
import { useSaveChange } from '../../hooks/useSaveChange';
import { formatDecimalInput } from '../../utils/numbers';
import { createChoiceRule, createNoteRule, createTextRule } from '../../utils/validation';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/Field';
import { FormDialog } from '../forms/FormDialog';
import { createReference, createReferenceRule, type Reference } from '../forms/RecordField';
import { SwitchField } from '../forms/SwitchField';
import { TextField } from '../forms/TextField';
import { MemberField } from '../members/MemberField';
import { createEndDateRule } from '../projects/endDateRule';
import { createHoursRule } from '../projects/hours';
import { ProjectField } from '../projects/ProjectField';
import { SHARING_HINT, SHARING_LABEL } from './taskLabels';
import { useTaskDeletion } from './useTaskDeletion';

const taskFormSchema = object({
  title: createTextRule().required('Enter what needs to be done.'),
  project: createReferenceRule().required('Choose a project.'),
  assignee: createReferenceRule(),
  plannedHours: createHoursRule(),
  start: createChoiceRule(),
  end: createEndDateRule(),
  description: createNoteRule(),
  shared: boolean().required(),
});

interface TaskFormDialogProps {
  /** The task to edit; without it the form adds one. */
  row?: Task;
  /** The project of a new task; without it the form asks for one. */
  project?: Reference & { accountId?: string | null };
  /** The board column of a new task. */
  column?: BoardColumn;
  /** The initial assignee of a new task. */
  assignee?: Reference;
  /** Called instead of `onClose` after a deletion. */
  onDeleted?(): void;
  onClose(): void;
}

export function TaskFormDialog(props: TaskFormDialogProps): ReactElement {
  const { row, onClose } = props;
  const { createUuid } = useDeviceServices();
  const confirmDeletion = useTaskDeletion(props.onDeleted ?? onClose);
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
      shared: row?.shared ?? false,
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
        const draft = { ...fields, ...references, assigneeName, id: createUuid() };
        await saveChange(createTask(draft, props.column), 'Task added');
      }
      onClose();
    },
  });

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
      {!row && props.project?.accountId !== null && (
        <SwitchField name="shared" label={SHARING_LABEL} hint={SHARING_HINT} />
      )}
    </FormDialog>
  );
}
