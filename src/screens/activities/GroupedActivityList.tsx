import type { ReactElement } from 'react';
import type { Activity } from '../../api/activities';
import { ActivityRow, type ActivityRowHandlers } from '../../components/activities/ActivityRow';
import { getDueDate, isOverdue } from '../../components/activities/dueTimes';
import { PagedList } from '../../components/states/PagedList';
import type { StateMessageProps } from '../../components/states/StateMessage';
import { GroupHeader } from '../../components/ui/Card';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import type { PagedState } from '../../hooks/usePagedQuery';
import { convertToDate, formatRelativeDate } from '../../utils/dates';

const OVERDUE_TITLE = 'Overdue';

interface GroupedActivityListProps {
  query: PagedState<Activity>;
  rowProps: ActivityRowHandlers;
  empty: StateMessageProps;
  /** Gathers overdue activities under one heading instead of under their days. */
  groupsOverdue?: boolean;
}

/** Activities in order of their due time, under a heading for each day. */
export function GroupedActivityList(props: GroupedActivityListProps): ReactElement {
  const { query, rowProps, empty, groupsOverdue } = props;
  const now = useCurrentMinute();

  function getGroupTitle(activity: Activity): string {
    return groupsOverdue && isOverdue(activity, now)
      ? OVERDUE_TITLE
      : formatRelativeDate(getDueDate(activity), convertToDate(now));
  }

  function renderActivity(activity: Activity, index: number): ReactElement {
    const title = getGroupTitle(activity);
    const previousActivity = query.data?.[index - 1];
    const startsGroup = !previousActivity || getGroupTitle(previousActivity) !== title;
    return (
      <>
        {startsGroup && <GroupHeader title={title} />}
        <ActivityRow activity={activity} hidesDate={title !== OVERDUE_TITLE} {...rowProps} />
      </>
    );
  }

  return <PagedList query={query} subject="activities" empty={empty} renderItem={renderActivity} />;
}
