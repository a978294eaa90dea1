import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatMinutes } from '../../../server/src/domain/duration.ts';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { formatDate } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';

export interface GridDay {
  date: string;
  minutes: number;
  /** A working day that time off covers. */
  isOff?: boolean;
}

interface GridRowProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  days: GridDay[];
  capacityHours?: number;
  isMuted?: boolean;
  onPressDay(day: GridDay): void;
}

function formatDay({ minutes, isOff }: GridDay): string {
  if (minutes > 0) {
    return formatMinutes(minutes);
  }
  return isOff ? 'Off' : '–';
}

/** A title, seven days and their total. Where the layout is narrow, the days are a second line. */
export function GridRow(props: GridRowProps): ReactElement {
  const { title, subtitle, leading, days, capacityHours, isMuted, onPressDay } = props;
  const { tw } = useTheme();
  const { isWide } = useLayout();
  const totalMinutes = days.reduce((sum, day) => sum + day.minutes, 0);
  const isOverCapacity = capacityHours !== undefined && totalMinutes > capacityHours * 60;

  const dayCells = (
    <View style={tw.style('flex-row', isWide ? 'w-126' : 'px-1')}>
      {days.map(day => (
        <Touchable
          key={day.date}
          label={`${title}, ${formatDate(day.date, 'EEEE d MMMM')}, ${formatDay(day)}`}
          onPress={() => onPressDay(day)}
          style={tw`min-h-11 flex-1 items-center justify-center`}
        >
          <Text
            variant={isMuted ? 'strong' : 'body'}
            color={day.minutes > 0 ? 'primary' : 'secondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
          >
            {formatDay(day)}
          </Text>
        </Touchable>
      ))}
    </View>
  );

  return (
    <View style={tw.style('border-b border-border', isMuted && 'bg-surface-muted')}>
      <View style={tw.style('flex-row items-center gap-3 px-4', isWide ? 'min-h-15' : 'pt-2.5')}>
        {leading}
        <View style={tw`flex-1`}>
          <Text variant="strong" numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {isWide && dayCells}
        <View style={tw`w-20 items-end`}>
          <Text variant="strong" color={isOverCapacity ? 'danger' : 'primary'}>
            {formatMinutes(totalMinutes)}
          </Text>
          {capacityHours !== undefined && (
            <Text variant="caption">of {formatNumber(capacityHours)} h</Text>
          )}
        </View>
      </View>
      {!isWide && dayCells}
    </View>
  );
}
