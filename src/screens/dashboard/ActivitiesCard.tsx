import type { ReactElement } from 'react';
import { getDueActivityQuery } from '../../api/activities';
import { ActivityRow } from '../../components/activities/ActivityRow';
import { useActivityList } from '../../components/activities/useActivityList';
import { SectionCard } from '../../components/states/SectionCard';
import { useSession } from '../../context/session';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';

/** The member's open activities that are due today or earlier. */
export function ActivitiesCard(): ReactElement {
  const { member } = useSession();
  const today = useToday();
  const activities = usePagedQuery(getDueActivityQuery(member.id, today));
  const { rowProps, openNewActivity, dialogs } = useActivityList();
  return (
    <>
      <SectionCard
        title="Today’s activities"
        query={activities}
        emptyMessage="No calls, meetings or to-dos are due today."
        addAction={{ label: 'Plan', onPress: () => openNewActivity({}) }}
        renderItem={activity => <ActivityRow activity={activity} {...rowProps} />}
      />
      {dialogs}
    </>
  );
}
