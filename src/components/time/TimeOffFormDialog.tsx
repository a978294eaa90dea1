import type { ReactElement } from 'react';
import { boolean, object } from 'yup';
import { TIME_OFF_TYPES, type TimeOffType } from '../../../server/src/domain/capacity.ts';
import { createTimeOff, deleteTimeOff, updateTimeOff, type TimeOff } from '../../api/timeOff';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { useToday } from '../../hooks/useToday';
import { createChoiceRule, createTextRule } from '../../utils/validation';
import { ChipField } from '../forms/ChipField';
import { FormDialog } from '../forms/FormDialog';
import { createReference, createReferenceRule } from '../forms/RecordField';
import { SwitchField } from '../forms/SwitchField';
import { TextField } from '../forms/TextField';
import { MemberField } from '../members/MemberField';
import { createEndDateRule } from '../projects/endDateRule';
import { DateRangeFields } from './DateRangeFields';
import { formatPeriod, getTimeOffTitle, TIME_OFF_LABELS } from './timeOffText';

const TYPE_OPTIONS = TIME_OFF_TYPES.map(value => ({ value, label: TIME_OFF_LABELS[value] }));

const timeOffFormSchema = object({
  isHoliday: boolean().required(),
  member: createReferenceRule().required('Choose a person.'),
  type: createChoiceRule<TimeOffType>().required(),
  start: createChoiceRule().required('Choose the first day.'),
  end: createEndDateRule().required('Choose the last day.'),
  note: createTextRule(),
});

interface TimeOffFormDialogProps {
  /** The time off to edit; without it the form adds some. */
  row?: TimeOff;
  onClose(): void;
}

export function TimeOffFormDialog({ row, onClose }: TimeOffFormDialogProps): ReactElement {
  const session = useSession();
  const today = useToday();
  const sendRequest = useSendRequest();
  const { askConfirmation, showToast } = useFeedback();
  const canChooseMember = !row && session.can('time:editAll');

  const form = useForm({
    initialValues: {
      isHoliday: row?.memberId === null,
      member: createReference(session.member.id, session.member.name),
      type: row?.type ?? 'vacation',
      start: row?.start ?? today,
      end: row?.end ?? today,
      note: row?.note ?? '',
    },
    schema: timeOffFormSchema,
    async onSubmit({ isHoliday, member, type, start, end, note }, changes) {
      const owner = isHoliday ? { memberId: null } : { memberId: member.id, type };
      await sendRequest(
        row
          ? updateTimeOff(row.id, {
              type: changes.type,
              start: changes.start,
              end: changes.end,
              note: changes.note === null ? '' : changes.note,
            })
          : createTimeOff({ ...owner, start, end, note: note ?? '' }),
      );
      showToast(isHoliday ? 'Holiday saved' : 'Time off saved');
      onClose();
    },
  });
  const { isHoliday } = form.values;

  async function confirmDeletion(timeOff: TimeOff): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete ${getTimeOffTitle(timeOff)}?`,
      message: `${formatPeriod(timeOff, today)} will count as working time again.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(deleteTimeOff(timeOff.id));
      showToast('Time off deleted');
      onClose();
    }
  }

  return (
    <FormDialog
      form={form}
      title={row ? 'Edit time off' : 'Add time off'}
      subtitle={row && (row.memberName ?? 'Holiday for everyone')}
      onDelete={row && (() => confirmDeletion(row))}
      onClose={onClose}
    >
      {canChooseMember && <SwitchField name="isHoliday" label="Holiday for everyone" />}
      {canChooseMember && !isHoliday && <MemberField name="member" label="Person" />}
      {!isHoliday && (
        <ChipField
          name="type"
          label="Type"
          hint="Colleagues see only “Away”."
          options={TYPE_OPTIONS}
        />
      )}
      <DateRangeFields />
      <TextField name="note" label={isHoliday ? 'Name of the holiday' : 'Note'} />
    </FormDialog>
  );
}
