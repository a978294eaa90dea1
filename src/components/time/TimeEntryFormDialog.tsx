import { useState, type ReactElement } from 'react';
import { formatMinutes } from '../../../server/src/domain/duration.ts';
import type { Project } from '../../api/projects';
import { deleteTimeEntry, type TimeEntry } from '../../api/timeEntries';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useForm } from '../../hooks/useForm';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useTimer } from '../../hooks/useTimer';
import { useToday } from '../../hooks/useToday';
import { FieldRow } from '../forms/Field';
import { FormDialog } from '../forms/FormDialog';
import { createReference } from '../forms/RecordField';
import { SwitchField } from '../forms/SwitchField';
import { TextField } from '../forms/TextField';
import { MemberField } from '../members/MemberField';
import { ProjectField } from '../projects/ProjectField';
import { TaskField } from '../tasks/TaskField';
import { PeriodFields } from './PeriodFields';
import { createBlankValues, createEntryValues, timeEntryFormSchema } from './timeEntryForm';
import { useTimeEntrySubmit } from './useTimeEntrySubmit';

interface TimeEntryFormDialogProps {
  /** The entry to edit; without it the form adds one, by default on `project` and `date`. */
  row?: TimeEntry;
  project?: Project;
  date?: string;
  /**
   * An earlier entry whose project, task and billing the new one starts with. Without it and
   * `project`, the member's last entry is used.
   */
  template?: TimeEntry;
  onClose(): void;
}

/** A pending entry can lack its `accountId`, so `billable` is checked too. */
function isInternalEntry(entry: TimeEntry | undefined): boolean {
  return entry?.accountId === null && !entry.billable;
}

export function TimeEntryFormDialog(props: TimeEntryFormDialogProps): ReactElement {
  const { row, project, date, onClose } = props;
  const { member, workspace, can } = useSession();
  const { askConfirmation } = useFeedback();
  const today = useToday();
  const saveChange = useSaveChange();
  const submitEntry = useTimeEntrySubmit(row);
  const { lastEntry } = useTimer();
  const template = props.template ?? (project ? undefined : lastEntry);
  const [isInternal, setIsInternal] = useState(
    project ? project.billingType === 'internal' : isInternalEntry(row ?? template),
  );
  const editTitle = row?.end === null ? 'Running timer' : 'Edit time';

  const form = useForm({
    initialValues: row
      ? createEntryValues(row, workspace.timeZone)
      : createBlankValues(
          {
            member: createReference(member.id, member.name),
            project: createReference(project?.id, project?.name),
            date: date ?? today,
            billable: !project || project.billingType === 'hourly',
          },
          template,
        ),
    schema: timeEntryFormSchema,
    async onSubmit(values, changes) {
      if (await submitEntry(values, changes)) {
        onClose();
      }
    },
  });
  const projectId = form.values.project?.id;

  function applyProjectDefaults(chosenProject: Project | null): void {
    if (chosenProject && chosenProject.id !== projectId) {
      setIsInternal(chosenProject.billingType === 'internal');
      void form.setValues({
        ...form.values,
        project: createReference(chosenProject.id, chosenProject.name),
        task: null,
        billable: chosenProject.billingType === 'hourly',
      });
    }
  }

  async function confirmDeletion(entry: TimeEntry): Promise<void> {
    const subject = entry.end ? formatMinutes(entry.minutes) : 'the running timer';
    const isConfirmed = await askConfirmation({
      title: `Delete ${subject}?`,
      message: `This time is removed from ${entry.projectName}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveChange(deleteTimeEntry(entry), 'Time deleted');
      onClose();
    }
  }

  return (
    <FormDialog
      form={form}
      title={row ? editTitle : 'Add time'}
      subtitle={row?.memberId === member.id ? undefined : row?.memberName}
      onDelete={row && (() => confirmDeletion(row))}
      onClose={onClose}
    >
      <FieldRow minWidth={200}>
        <ProjectField name="project" label="Project" onChange={applyProjectDefaults} />
        {projectId ? (
          <TaskField name="task" label="Task" noneLabel="No task" projectId={projectId} />
        ) : null}
      </FieldRow>
      <PeriodFields />
      <TextField name="note" label="Note" placeholder="What did you work on?" multiline />
      {!row && can('time:editAll') && <MemberField name="member" label="Person" />}
      {!isInternal && (
        <SwitchField name="billable" label="Billable" hint="Offered when invoicing the customer" />
      )}
    </FormDialog>
  );
}
