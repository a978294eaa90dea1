import type { ReactElement } from 'react';
import { object } from 'yup';
import { MAX_HOURS_PER_DAY } from '../../../server/src/domain/workspace.ts';
import { repriceMemberTime, updateMember, type Member } from '../../api/members';
import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/Field';
import { FormDialog } from '../../components/forms/FormDialog';
import { DecimalField, TextField } from '../../components/forms/TextField';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { formatCount, formatDecimalInput } from '../../utils/numbers';
import { createChoiceRule, createDecimalRule, createTextRule } from '../../utils/validation';
import { RoleField, roleRule } from './RoleField';

const RATE_FIELDS = ['billRate', 'hourlyCost'] as const;

const memberFormSchema = object({
  name: createTextRule().required('Enter the member’s name.'),
  jobTitle: createTextRule(),
  role: roleRule,
  billRate: createDecimalRule(),
  hourlyCost: createDecimalRule(),
  hoursPerDay: createDecimalRule({ max: MAX_HOURS_PER_DAY }).required('Enter the hours.'),
  repriceFrom: createChoiceRule(),
});

interface MemberFormDialogProps {
  member: Member;
  onClose(): void;
}

export function MemberFormDialog({ member, onClose }: MemberFormDialogProps): ReactElement {
  const { baseCurrency } = useSession().workspace;
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const form = useForm({
    initialValues: {
      name: member.name,
      jobTitle: member.jobTitle ?? '',
      role: member.role,
      billRate: formatDecimalInput(member.billRate),
      hourlyCost: formatDecimalInput(member.hourlyCost),
      hoursPerDay: formatDecimalInput(member.hoursPerDay),
      repriceFrom: null,
    },
    schema: memberFormSchema,
    async onSubmit(_values, { repriceFrom, ...changes }) {
      await sendRequest(updateMember(member.id, changes));
      if (repriceFrom) {
        const { updatedCount } = await sendRequest(repriceMemberTime(member.id, repriceFrom));
        showToast(`Saved, and ${formatCount(updatedCount, 'time entry', 'time entries')} repriced`);
      } else {
        showToast('Member saved');
      }
      onClose();
    },
  });
  // A first rate needs no offer: the server gives it to the entries that have none.
  const isRateReplaced = RATE_FIELDS.some(
    field => form.initialValues[field] !== '' && form.values[field] !== form.initialValues[field],
  );

  return (
    <FormDialog
      form={form}
      title={member.name}
      subtitle={member.email ?? undefined}
      onClose={onClose}
    >
      <FieldRow minWidth={200}>
        <TextField name="name" label="Name" autoCapitalize="words" />
        <TextField name="jobTitle" label="Job title" />
      </FieldRow>
      <RoleField />
      <FieldRow minWidth={140}>
        <DecimalField
          name="billRate"
          label="Bill rate"
          hint="What customers pay"
          suffix={`${baseCurrency}/h`}
        />
        <DecimalField
          name="hourlyCost"
          label="Hourly cost"
          hint="What an hour costs you"
          suffix={`${baseCurrency}/h`}
        />
        <DecimalField name="hoursPerDay" label="Hours a day" hint="Monday to Friday" suffix="h" />
      </FieldRow>
      {(isRateReplaced || form.values.repriceFrom !== null) && (
        <DateField
          name="repriceFrom"
          label="Reprice uninvoiced time from"
          hint="Without a date, the new rates apply to new time only."
          noneLabel="Don’t reprice"
        />
      )}
    </FormDialog>
  );
}
