import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { suggestDueInstant } from '../../components/activities/dueTimes';
import { useActivityList } from '../../components/activities/useActivityList';
import { FixedPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/Chip';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useListExportAction } from '../../hooks/useExportAction';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../types/navigation';
import { convertToDate } from '../../utils/dates';
import { AgendaCard } from './AgendaCard';
import { TodoCard } from './TodoCard';
import { useLinkedActivity } from './useLinkedActivity';

const AGENDA_VIEWS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;
const ALL_VIEWS = [{ value: 'todo', label: 'To-do' }, ...AGENDA_VIEWS] as const;

const SCOPES = [
  { value: 'mine', label: 'Mine' },
  { value: 'everyone', label: 'Everyone' },
] as const;

export function ActivitiesScreen({ navigation, route }: ScreenProps<'Activities'>): ReactElement {
  const { tw } = useTheme();
  const { member, can } = useSession();
  const { isWide, isCompact, gap } = useLayout();
  const now = useCurrentMinute();
  const today = convertToDate(now);
  const { rowProps, openNewActivity, dialogs } = useActivityList();
  const [chosenView, setChosenView] = useState<(typeof ALL_VIEWS)[number]['value']>('todo');
  const [scope, setScope] = useState<(typeof SCOPES)[number]['value']>('mine');
  const [chosenDate, setChosenDate] = useState<string>();
  useLinkedActivity(route.params?.activityId, rowProps.onOpen);

  // A wide layout shows the to-do list beside the day's agenda.
  const view = isWide && chosenView === 'todo' ? 'day' : chosenView;
  const date = chosenDate ?? today;
  const ownerId = scope === 'mine' ? member.id : undefined;
  const exportAction = useListExportAction('activities', { ownerId });
  const createAction = {
    label: 'New activity',
    icon: Plus,
    onPress: () =>
      openNewActivity({ dueAt: suggestDueInstant(view === 'todo' ? today : date, now) }),
  };

  function openDay(day: string): void {
    setChosenDate(day);
    setChosenView('day');
  }

  return (
    <Screen
      title="Activities"
      subtitle="Calls, meetings, demos and to-dos"
      primaryAction={createAction}
      menuActions={[exportAction]}
    >
      <FixedPage>
        <View style={tw`flex-row flex-wrap items-center gap-x-4 gap-y-1`}>
          <View style={isCompact ? tw`w-full` : tw.style(isWide ? 'w-48' : 'w-64')}>
            <SegmentedControl
              label="View"
              options={isWide ? AGENDA_VIEWS : ALL_VIEWS}
              value={view}
              onChange={setChosenView}
            />
          </View>
          {can('activities:editAll') && (
            <ChipGroup label="Owner" options={SCOPES} value={scope} onChange={setScope} />
          )}
          {can('sales:read') && (
            <Button
              label="Goals"
              icon={Target}
              variant="link"
              onPress={() => navigation.navigate('Goals')}
              style={tw`ml-auto`}
            />
          )}
        </View>
        <View style={[tw`flex-1 flex-row`, { gap }]}>
          {view !== 'todo' && (
            <AgendaCard
              ownerId={ownerId}
              span={view}
              date={date}
              today={today}
              rowProps={rowProps}
              onChangeDate={setChosenDate}
              onOpenDay={openDay}
            />
          )}
          {view === (isWide ? 'day' : 'todo') && (
            <TodoCard ownerId={ownerId} rowProps={rowProps} createAction={createAction} />
          )}
        </View>
      </FixedPage>
      {dialogs}
    </Screen>
  );
}
