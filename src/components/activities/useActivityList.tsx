import { useState, type ReactElement } from 'react';
import { updateActivity, type Activity } from '../../api/activities';
import { useSaveChange } from '../../hooks/useSaveChange';
import type { ActivityFields } from './activityForm';
import { ActivityFormDialog } from './ActivityFormDialog';
import type { ActivityRowHandlers } from './ActivityRow';
import { NextStepSheet } from './NextStepSheet';
import { OpenLinkButton } from './OpenLinkButton';

interface ActivityList {
  rowProps: ActivityRowHandlers;
  openNewActivity(defaults: Partial<ActivityFields>): void;
  /** Render these outside the list, since a finished row can leave it. */
  dialogs: ReactElement;
}

interface ActivityListOptions {
  /** The list is on the page of the activities' deal or account. */
  isOnLinkedPage?: boolean;
  /** A next step exists, so logging a finished activity does not offer one. */
  hasPlannedActivity?: boolean;
}

/** What every list of activities does: edit one, finish one and plan the next. */
export function useActivityList(options: ActivityListOptions = {}): ActivityList {
  const { isOnLinkedPage, hasPlannedActivity } = options;
  const saveChange = useSaveChange();
  const [form, setForm] = useState<{ row?: Activity; defaults?: Partial<ActivityFields> }>();
  const [finishedActivity, setFinishedActivity] = useState<Activity>();
  const openNewActivity: ActivityList['openNewActivity'] = defaults => setForm({ defaults });
  const closeForm = (): void => setForm(undefined);

  function offerNextStep(activity: Activity): void {
    if (activity.accountId) {
      // Deferred until a closing form is gone: iOS presents one modal at a time.
      setTimeout(() => setFinishedActivity(activity), 0);
    }
  }

  async function changeDone(activity: Activity, done: boolean): Promise<void> {
    const message = done ? 'Marked as done' : 'Marked as not done';
    await saveChange(updateActivity(activity, { done }), message);
    if (done) {
      offerNextStep(activity);
    }
  }

  const dialogs = (
    <>
      {form && (
        <ActivityFormDialog
          {...form}
          onFinished={form.row || !hasPlannedActivity ? offerNextStep : undefined}
          onClose={closeForm}
        >
          {form.row && !isOnLinkedPage && (
            <OpenLinkButton activity={form.row} onClose={closeForm} />
          )}
        </ActivityFormDialog>
      )}
      {finishedActivity && (
        <NextStepSheet
          finishedActivity={finishedActivity}
          onPlan={openNewActivity}
          onClose={() => setFinishedActivity(undefined)}
        />
      )}
    </>
  );

  return {
    rowProps: { onOpen: row => setForm({ row }), onChangeDone: changeDone },
    openNewActivity,
    dialogs,
  };
}
