import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Account } from '../../api/accounts';
import { getActivityListQuery, type ActivityFilter } from '../../api/activities';
import type { ActivityFields } from '../../components/activities/activityForm';
import { getDealLink, type ActivityDeal } from '../../components/activities/ActivityFormDialog';
import { ActivityRow } from '../../components/activities/ActivityRow';
import { useActivityList } from '../../components/activities/useActivityList';
import { SectionCard } from '../../components/states/SectionCard';
import { Button } from '../../components/ui/Button';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';

const PAGE_SIZE = 50;

interface ActivitySectionProps {
  parent: 'deal' | 'account';
  filter: ActivityFilter;
  /** Links a new activity to the page's record. */
  link: Partial<ActivityFields>;
}

function ActivitySection({ parent, filter, link }: ActivitySectionProps): ReactElement {
  const { tw } = useTheme();
  const { can } = useSession();
  const activities = usePagedQuery(
    getActivityListQuery({ ...filter, sort: 'openFirst', limit: PAGE_SIZE }),
  );
  const { rowProps, openNewActivity, dialogs } = useActivityList({
    isOnLinkedPage: true,
    hasPlannedActivity: activities.data?.some(({ done }) => !done),
  });

  function logCall(): void {
    openNewActivity({ ...link, type: 'call', done: true, dueAt: new Date().toISOString() });
  }

  return (
    <>
      {parent === 'deal' && (
        <View style={tw`flex-row gap-3`}>
          <Button label="Log call" icon={Phone} onPress={logCall} style={tw`flex-1`} />
          <Button
            label="Add activity"
            icon={CalendarPlus}
            onPress={() => openNewActivity(link)}
            style={tw`flex-1`}
          />
        </View>
      )}
      <SectionCard
        title={can('activities:editAll') ? 'Activities' : 'Your activities'}
        query={activities}
        emptyMessage="Nothing planned or logged yet."
        addAction={
          parent === 'account' && { label: 'Add activity', onPress: () => openNewActivity(link) }
        }
        renderItem={activity => <ActivityRow activity={activity} parent={parent} {...rowProps} />}
      />
      {dialogs}
    </>
  );
}

export function DealActivitiesSection({ deal }: { deal: ActivityDeal }): ReactElement {
  return <ActivitySection parent="deal" filter={{ dealId: deal.id }} link={getDealLink(deal)} />;
}

export function AccountActivitiesSection({ account }: { account: Account }): ReactElement {
  const link = { accountId: account.id, accountName: account.name };
  return <ActivitySection parent="account" filter={{ accountId: account.id }} link={link} />;
}
