import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FixedPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { TimeEntryFormDialog } from '../../components/time/TimeEntryFormDialog';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/Chip';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useToday } from '../../hooks/useToday';
import { BreakdownCard } from './BreakdownCard';
import { TimeOverview } from './TimeOverview';
import { WeekCard } from './WeekCard';
import { formatDateRange, getWeek, type Week } from './weeks';

const SCOPE_OPTIONS = [
  { value: 'own', label: 'My time' },
  { value: 'everyone', label: 'Everyone' },
] as const;

/** One week of the member's or the team's time. */
export function WeekTime(): ReactElement {
  const { tw } = useTheme();
  const { member } = useSession();
  const today = useToday();
  const [scope, setScope] = useState<'own' | 'everyone'>('own');
  const [chosenWeek, setChosenWeek] = useState<Week>();
  const [selectedDate, setSelectedDate] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);

  const currentWeek = getWeek(today);
  const week = chosenWeek ?? currentWeek;
  const isCurrentWeek = week.from === currentWeek.from;
  const memberId = scope === 'own' ? member.id : undefined;
  const filter = { from: selectedDate ?? week.from, to: selectedDate ?? week.to, memberId };

  function changeWeek(newWeek: Week | undefined): void {
    setChosenWeek(newWeek);
    setSelectedDate(undefined);
  }

  return (
    <Screen
      title="Time"
      subtitle={formatDateRange(week, today)}
      primaryAction={{ label: 'Add time', icon: Plus, onPress: () => setIsAdding(true) }}
    >
      <FixedPage>
        <View style={tw`flex-row items-center justify-between`}>
          <ChipGroup label="Whose time" options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
          {!isCurrentWeek && (
            <Button label="This week" variant="link" onPress={() => changeWeek(undefined)} />
          )}
        </View>
        <TimeOverview
          filter={filter}
          empty={{
            icon: Timer,
            title: selectedDate ? 'No time on this day' : 'No time in this week',
            message: 'Start the timer below, or add time that you have already worked.',
          }}
          summary={
            <WeekCard
              week={week}
              memberId={memberId}
              selectedDate={selectedDate}
              onChangeWeek={changeWeek}
              onSelectDate={setSelectedDate}
            />
          }
          breakdowns={
            <>
              {!memberId && <BreakdownCard filter={filter} groupBy="member" />}
              <BreakdownCard filter={filter} groupBy="project" />
            </>
          }
        />
      </FixedPage>
      {isAdding && (
        <TimeEntryFormDialog
          date={selectedDate ?? (isCurrentWeek ? today : week.from)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
