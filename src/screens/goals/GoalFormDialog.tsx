import type { ReactElement } from 'react';
import { object } from 'yup';
import { GOAL_METRICS, type GoalMetric } from '../../../server/src/domain/goals.ts';
import { hasErrorCode, UserFacingError } from '../../api/errors';
import { createGoal, deleteGoal, updateGoal, type Goal } from '../../api/goals';
import { ChipField } from '../../components/forms/ChipField';
import { FormDialog } from '../../components/forms/FormDialog';
import { createReference, createReferenceRule } from '../../components/forms/RecordField';
import { DecimalField } from '../../components/forms/TextField';
import { GOAL_METRIC_LABELS } from '../../components/goals/goalProgress';
import { MemberField } from '../../components/members/MemberField';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { formatDecimalInput } from '../../utils/numbers';
import { createChoiceRule, createDecimalRule } from '../../utils/validation';
import { formatMonth } from './months';

const METRIC_OPTIONS = GOAL_METRICS.map(value => ({ value, label: GOAL_METRIC_LABELS[value] }));

const goalFormSchema = object({
  member: createReferenceRule().required('Choose a person.'),
  metric: createChoiceRule<GoalMetric>().required(),
  targetValue: createDecimalRule()
    .required('Enter a target.')
    .test('positive', 'Enter a target above zero.', target => Number(target) !== 0)
    .when('metric', {
      is: 'dealsWon',
      then: rule => rule.matches(/^\d+$/, 'Enter a whole number of deals.'),
    }),
});

interface GoalFormDialogProps {
  /** The goal to edit; without it the form adds one to `month`. */
  row?: Goal;
  month: string;
  onClose(): void;
}

export function GoalFormDialog({ row, month, onClose }: GoalFormDialogProps): ReactElement {
  const { baseCurrency } = useSession().workspace;
  const { askConfirmation, showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const form = useForm({
    initialValues: {
      member: createReference(row?.memberId, row?.memberName),
      metric: row?.metric ?? 'wonValue',
      targetValue: formatDecimalInput(row?.targetValue),
    },
    schema: goalFormSchema,
    async onSubmit({ member, ...fields }, { member: changedMember, ...changedFields }) {
      const request = row
        ? updateGoal(row.id, { ...changedFields, memberId: changedMember?.id })
        : createGoal({ ...fields, memberId: member.id, period: month });
      await sendRequest(request).catch(error => {
        throw hasErrorCode(error, 'already_exists')
          ? new UserFacingError(`${member.name} already has this kind of goal for the month.`)
          : error;
      });
      showToast('Goal saved');
      onClose();
    },
  });

  async function confirmDeletion(goal: Goal): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete ${goal.memberName}’s goal?`,
      message: `The goal for ${formatMonth(goal.period)} is removed. Deals are not affected.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(deleteGoal(goal.id));
      showToast('Goal deleted');
      onClose();
    }
  }

  const countsValue = form.values.metric === 'wonValue';
  return (
    <FormDialog
      form={form}
      title={row ? 'Edit goal' : 'New goal'}
      subtitle={formatMonth(month)}
      width={440}
      onDelete={row && (() => confirmDeletion(row))}
      onClose={onClose}
    >
      <MemberField name="member" label="Person" />
      <ChipField name="metric" label="Measured by" options={METRIC_OPTIONS} />
      <DecimalField
        name="targetValue"
        label="Target"
        suffix={countsValue ? baseCurrency : 'deals'}
        hint="Counts the deals that the person owns and wins in the month."
      />
    </FormDialog>
  );
}
