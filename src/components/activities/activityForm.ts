import { boolean, object, string, type InferType } from 'yup';
import type { ActivityType } from '../../../server/src/domain/activities.ts';
import type { Activity, ActivityChanges } from '../../api/activities';
import { formatTime } from '../../utils/dates';
import { createChoiceRule, createNoteRule, createTextRule } from '../../utils/validation';
import { createReference, createReferenceRule, type Reference } from '../forms/RecordField';
import { parseClockTime } from '../time/entryPeriod';
import { createDueInstant, getDueDate } from './dueTimes';

export const activityFormSchema = object({
  type: createChoiceRule<ActivityType>().required(),
  title: createTextRule(),
  date: createChoiceRule().required('Choose a date.'),
  time: string()
    .transform((text: string) => parseClockTime(text) ?? '')
    .required('Enter a time, such as 14:30.'),
  deal: createReferenceRule(),
  account: createReferenceRule(),
  owner: createReferenceRule().required('Choose who does this.'),
  note: createNoteRule(),
  done: boolean().required(),
});

export type ParsedActivityForm = InferType<typeof activityFormSchema>;

export type ActivityFormValues = Omit<ParsedActivityForm, 'title' | 'owner'> & {
  title: string;
  owner: Reference | null;
};

export type ActivityFields = Omit<Activity, 'id'>;

export function createActivityValues(activity: ActivityFields): ActivityFormValues {
  return {
    type: activity.type,
    title: activity.title,
    date: getDueDate(activity),
    time: formatTime(activity.dueAt),
    deal: createReference(activity.dealId, activity.dealTitle),
    account: createReference(activity.accountId, activity.accountName),
    owner: createReference(activity.ownerId, activity.ownerName),
    note: activity.note,
    done: activity.done,
  };
}

export function convertToActivityFields(values: ParsedActivityForm): ActivityFields {
  const { type, title, date, time, deal, account, owner, note, done } = values;
  return {
    type,
    title: title ?? '',
    note,
    done,
    dueAt: createDueInstant(date, time),
    ownerId: owner.id,
    ownerName: owner.name,
    dealId: deal?.id ?? null,
    dealTitle: deal?.name ?? null,
    accountId: account?.id ?? null,
    accountName: account?.name ?? null,
  };
}

/** The request fields of `fields` that stand for the form's `changes`. */
export function selectActivityChanges(
  fields: ActivityFields,
  changes: Partial<ParsedActivityForm>,
): ActivityChanges {
  return {
    ...('type' in changes && { type: fields.type }),
    ...('title' in changes && { title: fields.title }),
    ...('note' in changes && { note: fields.note }),
    ...('done' in changes && { done: fields.done }),
    ...(('date' in changes || 'time' in changes) && { dueAt: fields.dueAt }),
    ...('owner' in changes && { ownerId: fields.ownerId }),
    ...('deal' in changes && { dealId: fields.dealId }),
    ...('account' in changes && { accountId: fields.accountId }),
  };
}
