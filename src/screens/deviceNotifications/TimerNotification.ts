import { useEffect, useState } from 'react';
import { useDeviceServices } from '../../context/deviceServices';
import { useSession } from '../../context/session';
import { useTimer } from '../../hooks/useTimer';
import { useSyncEngine } from '../../sync/SyncProvider';
import { buildStopChange, enqueueBackgroundStops } from './timerStops';
import { useSettingsRevision } from './useSettingsRevision';

/** Shows the running timer as a notification and queues the presses of its stop action. */
export function TimerNotification(): null {
  const { notifications, storage } = useDeviceServices();
  const { queue } = useSyncEngine();
  const memberId = useSession().member.id;
  const { runningEntry } = useTimer();
  const [areStopsEnqueued, setAreStopsEnqueued] = useState(false);
  const settingsRevision = useSettingsRevision(runningEntry !== undefined);
  // Compared as JSON, because every change to the queue makes a new `runningEntry` object.
  const entryJson = runningEntry && JSON.stringify(runningEntry);

  useEffect(() => {
    const unsubscribe = notifications.subscribeToTimerStops(async stop => {
      await queue.enqueueChange(buildStopChange(stop));
      await notifications.hideTimer();
      await queue.flush();
    });
    void enqueueBackgroundStops(storage, queue, memberId)
      .catch(error => console.warn('Queueing the stored timer stops failed.', error))
      .then(() => setAreStopsEnqueued(true));
    return unsubscribe;
  }, [notifications, storage, queue, memberId]);

  useEffect(() => {
    if (areStopsEnqueued) {
      void (entryJson ? notifications.showTimer(JSON.parse(entryJson)) : notifications.hideTimer());
    }
  }, [notifications, entryJson, areStopsEnqueued, settingsRevision]);

  return null;
}
