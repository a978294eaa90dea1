import { useEffect } from 'react';
import { getTimerQuery } from '../../api/timeEntries';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useStoreDispatch } from '../../store/store';
import { timerSlice } from '../../store/timerSlice';

/** Keeps the store's timer equal to the server's, including one started on another device. */
export function TimerSync(): null {
  const dispatch = useStoreDispatch();
  const { data, dataUpdatedAt } = useApiQuery(getTimerQuery());

  useEffect(() => {
    if (data) {
      dispatch(timerSlice.actions.setServerTimer({ ...data, fetchedAt: dataUpdatedAt }));
    }
  }, [data, dataUpdatedAt, dispatch]);

  return null;
}
