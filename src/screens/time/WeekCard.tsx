import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatMinutes } from '../../../server/src/domain/duration.ts';
import type { TimesheetFilter } from '../../api/timeEntries';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../utils/dates';
import { TotalFigure } from './TotalFigure';
import { getGroupMinutes, useTimeTotals } from './useTimeTotals';
import { calculateWeekCapacity, useOwnAvailability } from './weekCapacity';
import { formatWeek, listWeekDates, type Week } from './weeks';
import { WeekStepper } from './WeekStepper';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 56;

interface DayBarProps {
  date: string;
  minutes: number;
  fraction: number;
  isHighlighted: boolean;
  isSelected: boolean;
  onPress(): void;
}

function DayBar(props: DayBarProps): ReactElement {
  const { date, minutes, fraction, isHighlighted, isSelected, onPress } = props;
  const { tw } = useTheme();
  const filledColor = isHighlighted ? 'bg-chart-1' : 'bg-chart-2';
  return (
    <Touchable
      label={`${formatDate(date, 'EEEE d MMMM')}, ${formatMinutes(minutes)}`}
      aria-pressed={isSelected}
      onPress={onPress}
      style={tw.style(
        'min-h-28 flex-1 items-center justify-end gap-1 rounded-[10px] py-1.5',
        isSelected && 'bg-accent-tint',
      )}
    >
      {minutes > 0 && (
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {formatMinutes(minutes)}
        </Text>
      )}
      <View
        style={[
          tw.style('w-6.5 rounded-md', minutes > 0 ? filledColor : 'bg-neutral-tint'),
          { height: Math.max(MIN_BAR_HEIGHT, fraction * MAX_BAR_HEIGHT) },
        ]}
      />
      <Text
        variant={isHighlighted ? 'label' : 'caption'}
        color={isHighlighted ? 'accent' : 'secondary'}
      >
        {formatDate(date, 'EEEEE')}
      </Text>
    </Touchable>
  );
}

export interface WeekCardProps {
  week: Week;
  filter: TimesheetFilter;
  selectedDate: string | undefined;
  onChangeWeek(week: Week): void;
  onSelectDate(date: string | undefined): void;
}

export function WeekCard(props: WeekCardProps): ReactElement {
  const { week, filter, selectedDate, onChangeWeek, onSelectDate } = props;
  const { tw } = useTheme();
  const today = useToday();
  const { member } = useSession();
  const availability = useOwnAvailability(week);
  const isOwnTime = filter.memberId === member.id;
  const hoursPerDay = Number(member.hoursPerDay);
  const totals = useTimeTotals({ ...week, ...filter }, 'day').data;
  const days = listWeekDates(week).map(date => ({
    date,
    minutes: totals ? getGroupMinutes(totals, date) : 0,
  }));
  const fullScaleMinutes = Math.max(1, hoursPerDay * 60, ...days.map(day => day.minutes));

  return (
    <Card style={tw`pb-2`}>
      <View style={tw`flex-row items-center gap-2 px-4 pt-4`}>
        <TotalFigure
          label={formatWeek(week, today)}
          minutes={totals?.minutes}
          targetHours={isOwnTime ? calculateWeekCapacity(availability, week) : undefined}
        />
        <WeekStepper week={week} onChange={onChangeWeek} />
      </View>
      <View style={tw`flex-row px-2 pt-1`}>
        {days.map(({ date, minutes }) => (
          <DayBar
            key={date}
            date={date}
            minutes={minutes}
            fraction={minutes / fullScaleMinutes}
            isHighlighted={date === (selectedDate ?? today)}
            isSelected={date === selectedDate}
            onPress={() => onSelectDate(date === selectedDate ? undefined : date)}
          />
        ))}
      </View>
    </Card>
  );
}
