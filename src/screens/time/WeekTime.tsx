import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Reference } from '../../components/forms/RecordField';
import { FixedPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { TimeEntryFormDialog } from '../../components/time/TimeEntryFormDialog';
import { TimeOffFormDialog } from '../../components/time/TimeOffFormDialog';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/Chip';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useListExportAction } from '../../hooks/useExportAction';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { OwnGrid } from './OwnGrid';
import { TeamFilters, type TeamFilter } from './TeamFilters';
import { TeamGrid } from './TeamGrid';
import { TimeOffList } from './TimeOffList';
import { WeekEntries } from './WeekEntries';
import { formatDateRange, getWeek, type Week } from './weeks';

const VIEW_OPTIONS = [
  { value: 'own', label: 'My time' },
  { value: 'everyone', label: 'Everyone' },
  { value: 'timeOff', label: 'Time off' },
] as const;

/** One week of the member's or the team's time, as a list or a grid, or the team's time off. */
export function WeekTime(): ReactElement {
  const { tw } = useTheme();
  const { member } = useSession();
  const { isCompact } = useLayout();
  const today = useToday();
  const [view, setView] = useState<(typeof VIEW_OPTIONS)[number]['value']>('own');
  const [isGrid, setIsGrid] = useState(false);
  const [teamFilter, setTeamFilter] = useState<TeamFilter>({});
  const [chosenWeek, setChosenWeek] = useState<Week>();
  const [selectedDate, setSelectedDate] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);

  const week = chosenWeek ?? getWeek(today);
  const isCurrentWeek = week.from === getWeek(today).from;
  const isTimeOff = view === 'timeOff';
  const { billable, project } = teamFilter;
  const filter =
    view === 'own'
      ? { memberId: member.id }
      : { memberId: teamFilter.member?.id, projectId: project?.id, billable };
  const period = selectedDate && !isGrid ? { from: selectedDate, to: selectedDate } : week;
  const exportAction = useListExportAction('time-entries', { ...filter, ...period });

  function changeWeek(newWeek: Week): void {
    setChosenWeek(newWeek);
    setSelectedDate(undefined);
  }

  function showDay(date: string, chosenMember?: Reference): void {
    setTeamFilter({ ...teamFilter, member: chosenMember ?? teamFilter.member });
    setSelectedDate(date);
    setIsGrid(false);
  }

  function renderContent(): ReactElement {
    if (isTimeOff) {
      return <TimeOffList />;
    }
    if (!isGrid) {
      return (
        <WeekEntries
          week={week}
          filter={filter}
          selectedDate={selectedDate}
          onChangeWeek={changeWeek}
          onSelectDate={setSelectedDate}
          onAdd={() => setIsAdding(true)}
        />
      );
    }
    return view === 'own' ? (
      <OwnGrid week={week} onChangeWeek={changeWeek} onShowDay={showDay} />
    ) : (
      <TeamGrid week={week} onChangeWeek={changeWeek} filter={filter} onShowDay={showDay} />
    );
  }

  return (
    <Screen
      title="Time"
      subtitle={isTimeOff ? 'Who is away' : formatDateRange(week, today)}
      menuActions={[!isTimeOff && exportAction]}
      primaryAction={{
        label: isTimeOff ? 'Add time off' : 'Add time',
        icon: Plus,
        onPress: () => setIsAdding(true),
      }}
    >
      <FixedPage>
        <View style={tw`flex-row items-center justify-between gap-2`}>
          <ChipGroup label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
          {!isTimeOff && (
            <Button
              label={isGrid ? 'Show list' : 'Show grid'}
              icon={isGrid ? List : Table}
              variant="outline"
              isLabelHidden={isCompact}
              onPress={() => setIsGrid(!isGrid)}
            />
          )}
        </View>
        {view === 'everyone' && <TeamFilters filter={teamFilter} onChange={setTeamFilter} />}
        {renderContent()}
      </FixedPage>
      {isAdding && isTimeOff && <TimeOffFormDialog onClose={() => setIsAdding(false)} />}
      {isAdding && !isTimeOff && (
        <TimeEntryFormDialog
          date={selectedDate ?? (isCurrentWeek ? today : week.from)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
