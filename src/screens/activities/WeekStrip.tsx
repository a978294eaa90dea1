import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Activity } from '../../api/activities';
import { getDueDate } from '../../components/activities/dueTimes';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useTheme } from '../../context/theme';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';

const MAX_DOT_COUNT = 3;

interface WeekStripProps {
  dates: string[];
  today: string;
  selectedDate: string | undefined;
  activities: Activity[];
  onSelect(date: string): void;
}

/** The days of a week, with a dot for each of a day's first activities. */
export function WeekStrip(props: WeekStripProps): ReactElement {
  const { dates, today, selectedDate, activities, onSelect } = props;
  const { tw } = useTheme();
  const dueDates = activities.map(getDueDate);

  function renderDay(date: string): ReactElement {
    const activityCount = dueDates.filter(dueDate => dueDate === date).length;
    const isSelected = date === selectedDate;
    const restingColor = date === today ? 'accent' : undefined;
    const color = isSelected ? 'surface' : restingColor;
    return (
      <Touchable
        key={date}
        role="tab"
        label={`${formatDate(date, 'EEEE d MMMM')}, ${formatCount(activityCount, 'activity', 'activities')}`}
        aria-selected={isSelected}
        onPress={() => onSelect(date)}
        style={tw.style(
          'flex-1 items-center gap-0.5 rounded-control py-2',
          date === today && 'bg-accent-tint',
          isSelected && 'bg-accent',
        )}
      >
        <Text variant="caption" color={color} numberOfLines={1}>
          {formatDate(date, 'EEE')}
        </Text>
        <Text variant="heading" color={color}>
          {formatDate(date, 'd')}
        </Text>
        <View style={tw`h-1.5 flex-row gap-0.5`}>
          {Array.from({ length: Math.min(activityCount, MAX_DOT_COUNT) }, (_value, index) => (
            <View
              key={index}
              style={tw.style('h-1.5 w-1.5 rounded-full', isSelected ? 'bg-surface' : 'bg-chart-1')}
            />
          ))}
        </View>
      </Touchable>
    );
  }

  return (
    <View role="tablist" aria-label="Day" style={tw`flex-row gap-0.5 px-2 pb-3`}>
      {dates.map(renderDay)}
    </View>
  );
}
