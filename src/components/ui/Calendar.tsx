import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { addDaysToDate } from '../../../server/src/domain/periods.ts';
import { useTheme } from '../../context/theme';
import { convertToDate, formatDate } from '../../utils/dates';
import { IconButton } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

const WEEKDAY_NAMES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];

interface CalendarProps {
  value: string | null;
  today: string;
  minDate?: string | null;
  onChange(date: string): void;
}

export function Calendar({ value, today, minDate, onChange }: CalendarProps): ReactElement {
  const { tw } = useTheme();
  const [monthStart, setMonthStart] = useState(() =>
    startOfMonth(parseISO(value ?? minDate ?? today)),
  );
  const month = convertToDate(monthStart).slice(0, 7);
  const gridStart = convertToDate(startOfISOWeek(monthStart));
  const shiftMonth = (monthCount: number): void => setMonthStart(addMonths(monthStart, monthCount));

  function renderDay(date: string): ReactElement {
    const isSelected = date === value;
    const isDisabled = date < (minDate ?? '');
    const restingColor = date.startsWith(month) ? 'primary' : 'secondary';
    return (
      <Touchable
        key={date}
        label={formatDate(date, 'd MMMM yyyy')}
        disabled={isDisabled}
        onPress={() => onChange(date)}
        style={tw.style(
          'h-11 flex-1 items-center justify-center rounded-control',
          date === today && 'bg-accent-tint',
          isSelected && 'bg-gradient-end',
          isDisabled && 'opacity-30',
        )}
      >
        <Text
          variant={isSelected || date === today ? 'strong' : 'body'}
          color={isSelected ? 'on-gradient' : restingColor}
        >
          {formatDate(date, 'd')}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={tw`flex-row items-center`}>
        <IconButton
          icon={ChevronsLeft}
          label="Previous year"
          variant="plain"
          onPress={() => shiftMonth(-12)}
        />
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          variant="plain"
          onPress={() => shiftMonth(-1)}
        />
        <Text variant="heading" style={tw`flex-1 text-center`}>
          {formatDate(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          variant="plain"
          onPress={() => shiftMonth(1)}
        />
        <IconButton
          icon={ChevronsRight}
          label="Next year"
          variant="plain"
          onPress={() => shiftMonth(12)}
        />
      </View>
      <View style={tw`flex-row py-2`}>
        {WEEKDAY_NAMES.map(name => (
          <Text key={name} variant="overline" style={tw`flex-1 text-center`}>
            {name}
          </Text>
        ))}
      </View>
      {WEEK_INDEXES.map(weekIndex => (
        <View key={weekIndex} style={tw`flex-row`}>
          {WEEKDAY_NAMES.map((_name, dayIndex) =>
            renderDay(addDaysToDate(gridStart, weekIndex * 7 + dayIndex)),
          )}
        </View>
      ))}
    </View>
  );
}
