import { useEffect } from 'react';
import { getActivityQuery, type Activity } from '../../api/activities';
import { describeError } from '../../api/errorMessages';
import { useFeedback } from '../../context/feedback';
import { useNavigator } from '../../hooks/useNavigator';
import { useRecordQuery } from '../../hooks/useRecordQuery';

/** Opens the activity that a link names once it has loaded, and clears the route's parameter. */
export function useLinkedActivity(
  activityId: string | undefined,
  onOpen: (activity: Activity) => void,
): void {
  const navigator = useNavigator();
  const { showToast } = useFeedback();
  const { data, error } = useRecordQuery(getActivityQuery(activityId ?? ''), {
    enabled: Boolean(activityId),
  });

  useEffect(() => {
    if (!activityId || (!data && !error)) {
      return;
    }
    navigator.setParams({ activityId: undefined });
    if (data) {
      onOpen(data);
    } else {
      showToast(describeError(error), 'error');
    }
  }, [activityId, data, error, navigator, onOpen, showToast]);
}
