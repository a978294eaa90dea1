import { randomUUID } from 'node:crypto';
import { requirePermission, type MemberTransaction } from '../../database/transaction.ts';
import { getActivityTitle } from '../../domain/activities.ts';
import { getAccount } from '../accounts/queries.ts';
import { createNotification } from '../notifications/queries.ts';
import { getActivity, insertActivity, updateActivity } from './queries.ts';
import type { Activity, ActivityChanges, NewActivity } from './schemas.ts';

async function validateReferences(
  transaction: MemberTransaction,
  { ownerId, dealId, accountId }: ActivityChanges,
): Promise<void> {
  if (ownerId && ownerId !== transaction.memberId) {
    requirePermission(transaction, 'activities:editAll');
  }
  if (dealId) {
    requirePermission(transaction, 'sales:read');
  }
  // Beside a deal the account is not stored, so no foreign key checks it.
  if (accountId) {
    await getAccount(transaction, accountId);
  }
}

function notifyOwner(transaction: MemberTransaction, activity: Activity): Promise<void> {
  return createNotification(transaction, activity.ownerId, {
    kind: 'assignment',
    title: `Assigned to you: ${getActivityTitle(activity)}`,
    body: activity.accountName,
    targetType: 'activity',
    targetId: activity.id,
  });
}

export async function createActivity(
  transaction: MemberTransaction,
  fields: NewActivity,
): Promise<Activity> {
  await validateReferences(transaction, fields);
  const id = fields.id ?? randomUUID();
  await insertActivity(transaction, {
    title: '',
    note: '',
    dueAt: transaction.now,
    done: false,
    ownerId: transaction.memberId,
    dealId: null,
    accountId: null,
    ...fields,
    id,
  });

  const activity = await getActivity(transaction, id);
  if (!activity.done) {
    await notifyOwner(transaction, activity);
  }
  return activity;
}

export async function changeActivity(
  transaction: MemberTransaction,
  activityId: string,
  changes: ActivityChanges,
): Promise<Activity> {
  const previous = await getActivity(transaction, activityId);
  await validateReferences(transaction, changes);
  await updateActivity(transaction, { ...previous, ...changes });

  const activity = await getActivity(transaction, activityId);
  if (!activity.done && activity.ownerId !== previous.ownerId) {
    await notifyOwner(transaction, activity);
  }
  return activity;
}
