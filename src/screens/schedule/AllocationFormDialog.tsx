import type { ReactElement } from 'react';
import { object } from 'yup';
import { MAX_HOURS_PER_DAY } from '../../../server/src/domain/workspace.ts';
import {
  createAllocation,
  deleteAllocation,
  updateAllocation,
  type Allocation,
} from '../../api/schedule';
import { FormDialog } from '../../components/forms/FormDialog';
import { createReference, createReferenceRule } from '../../components/forms/RecordField';
import { TextField } from '../../components/forms/TextField';
import { MemberField } from '../../components/members/MemberField';
import { createEndDateRule } from '../../components/projects/endDateRule';
import { createHoursRule } from '../../components/projects/hours';
import { ProjectField } from '../../components/projects/ProjectField';
import { DateRangeFields } from '../../components/time/DateRangeFields';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { formatDecimalInput } from '../../utils/numbers';
import { createChoiceRule } from '../../utils/validation';

const DEFAULT_HOURS_PER_DAY = '8';

const allocationFormSchema = object({
  member: createReferenceRule().required('Choose a person.'),
  project: createReferenceRule().required('Choose a project.'),
  start: createChoiceRule().required('Choose the first day.'),
  end: createEndDateRule().required('Choose the last day.'),
  hoursPerDay: createHoursRule()
    .required('Enter the hours a day.')
    .test(
      'range',
      `Enter more than 0 and at most ${MAX_HOURS_PER_DAY} hours.`,
      hours => Number(hours) > 0 && Number(hours) <= MAX_HOURS_PER_DAY,
    ),
});

/** With an `id` it is a stored allocation; without, the initial values of a new one. */
export type AllocationDraft = { [Field in keyof Allocation]?: Allocation[Field] | null } & Pick<
  Allocation,
  'start' | 'end'
>;

interface AllocationFormDialogProps {
  draft: AllocationDraft;
  onClose(): void;
}

export function AllocationFormDialog({ draft, onClose }: AllocationFormDialogProps): ReactElement {
  const { id } = draft;
  const sendRequest = useSendRequest();
  const { askConfirmation, showToast } = useFeedback();

  const form = useForm({
    initialValues: {
      member: createReference(draft.memberId, draft.memberName),
      project: createReference(draft.projectId, draft.projectName),
      start: draft.start,
      end: draft.end,
      hoursPerDay: formatDecimalInput(draft.hoursPerDay ?? DEFAULT_HOURS_PER_DAY),
    },
    schema: allocationFormSchema,
    async onSubmit(values, { member, project, ...changes }) {
      const { start, end, hoursPerDay } = values;
      const references = { memberId: values.member.id, projectId: values.project.id };
      await sendRequest(
        id
          ? updateAllocation(id, { ...changes, memberId: member?.id, projectId: project?.id })
          : createAllocation({ ...references, start, end, hoursPerDay }),
      );
      showToast('Allocation saved');
      onClose();
    },
  });

  async function confirmDeletion(allocationId: string): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Delete this allocation?',
      message: `${draft.memberName} keeps their tasks and tracked time on ${draft.projectName}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(deleteAllocation(allocationId));
      showToast('Allocation deleted');
      onClose();
    }
  }

  return (
    <FormDialog
      form={form}
      title={id ? 'Edit allocation' : 'New allocation'}
      onDelete={id ? () => confirmDeletion(id) : undefined}
      onClose={onClose}
    >
      <MemberField name="member" label="Person" />
      <ProjectField name="project" label="Project" />
      <DateRangeFields />
      <TextField
        name="hoursPerDay"
        label="Hours a day"
        suffix="h"
        keyboardType="numbers-and-punctuation"
      />
    </FormDialog>
  );
}
