import type { PropsWithChildren, ReactElement } from 'react';
import { getActivityTitle } from '../../../server/src/domain/activities.ts';
import {
  createActivity,
  deleteActivity,
  updateActivity,
  type Activity,
} from '../../api/activities';
import { useDeviceServices } from '../../context/deviceServices';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useForm } from '../../hooks/useForm';
import { useLayout } from '../../hooks/useLayout';
import { useSaveChange } from '../../hooks/useSaveChange';
import { convertToDate } from '../../utils/dates';
import { ChipField } from '../forms/ChipField';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/Field';
import { FormDialog } from '../forms/FormDialog';
import { SwitchField } from '../forms/SwitchField';
import { TextField } from '../forms/TextField';
import { MemberField } from '../members/MemberField';
import {
  activityFormSchema,
  convertToActivityFields,
  createActivityValues,
  selectActivityChanges,
  type ActivityFields,
} from './activityForm';
import { ActivityLinkFields } from './ActivityLinkFields';
import { ACTIVITY_TYPE_OPTIONS } from './activityTypes';
import { suggestDueInstant } from './dueTimes';

// With their icons the four chips do not fit a phone's width.
const COMPACT_TYPE_OPTIONS = ACTIVITY_TYPE_OPTIONS.map(({ value, label }) => ({ value, label }));

export interface ActivityDeal {
  id: string;
  title: string;
  accountId: string;
  accountName: string;
}

interface ActivityFormDialogProps extends PropsWithChildren {
  /** The activity to edit; without it the form adds one, starting from `deal` and `defaults`. */
  row?: Activity;
  deal?: ActivityDeal;
  defaults?: Partial<ActivityFields>;
  /** Called after `onClose` when saving made the activity done. */
  onFinished?(activity: Activity): void;
  onClose(): void;
}

export function getDealLink(deal: ActivityDeal): Partial<ActivityFields> {
  const { id, title, accountId, accountName } = deal;
  return { dealId: id, dealTitle: title, accountId, accountName };
}

function getDialogTitle({ row, defaults }: ActivityFormDialogProps): string {
  if (row) {
    return 'Edit activity';
  }
  return defaults?.done ? 'Log activity' : 'New activity';
}

/** `children` follow the fields. */
export function ActivityFormDialog(props: ActivityFormDialogProps): ReactElement {
  const { row, deal, defaults, onFinished, onClose, children } = props;
  const { member, can } = useSession();
  const { createUuid } = useDeviceServices();
  const { askConfirmation } = useFeedback();
  const { isCompact } = useLayout();
  const saveChange = useSaveChange();
  const now = new Date();
  const blankFields: ActivityFields = {
    type: 'call',
    title: '',
    note: '',
    dueAt: suggestDueInstant(convertToDate(now), now),
    done: false,
    ownerId: member.id,
    ownerName: member.name,
    dealId: null,
    accountId: null,
    accountName: null,
  };

  const form = useForm({
    initialValues: createActivityValues(
      row ?? { ...blankFields, ...(deal && getDealLink(deal)), ...defaults },
    ),
    schema: activityFormSchema,
    async onSubmit(values, changes) {
      const activity = { ...convertToActivityFields(values), id: row?.id ?? createUuid() };
      if (row) {
        const { ownerName, dealTitle, accountName } = activity;
        const names = { ownerName, dealTitle, accountName };
        const change = updateActivity(row, selectActivityChanges(activity, changes), names);
        await saveChange(change, 'Activity saved');
      } else {
        const message = activity.done ? 'Activity logged' : 'Activity planned';
        await saveChange(createActivity(activity), message);
      }
      onClose();
      if (activity.done && !row?.done) {
        onFinished?.(activity);
      }
    },
  });

  async function confirmDeletion(activity: Activity): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete “${getActivityTitle(activity)}”?`,
      message: 'The activity and its notes are removed for everyone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveChange(deleteActivity(activity), 'Activity deleted');
      onClose();
    }
  }

  return (
    <FormDialog
      form={form}
      title={getDialogTitle(props)}
      onDelete={row && (() => confirmDeletion(row))}
      onClose={onClose}
    >
      <ChipField
        name="type"
        label="Type"
        options={isCompact ? COMPACT_TYPE_OPTIONS : ACTIVITY_TYPE_OPTIONS}
      />
      <TextField name="title" label="Subject" placeholder="Optional" />
      <FieldRow minWidth={140}>
        <DateField name="date" label="Date" />
        <TextField
          name="time"
          label="Time"
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          selectTextOnFocus
        />
        {can('activities:editAll') && <MemberField name="owner" label="Owner" />}
      </FieldRow>
      <ActivityLinkFields />
      <TextField name="note" label="Notes" multiline />
      <SwitchField name="done" label="Done" />
      {children}
    </FormDialog>
  );
}
