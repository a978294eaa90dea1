import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DayLoad } from '../../../server/src/domain/capacity.ts';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { formatDate } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { LOAD_ROW_HEIGHT } from './geometry';

export type DayFigures = Pick<DayLoad, 'date' | 'loadHours'> & Partial<DayLoad>;

interface DayColumnProps {
  day: DayFigures;
  width: number;
  isToday: boolean;
  endsWeek: boolean;
}

/** One day of a row: its load above the lanes, and its highlight behind them. */
export function DayColumn({ day, width, isToday, endsWeek }: DayColumnProps): ReactElement {
  const { tw } = useTheme();
  const { date, loadHours, capacityHours, isOverAllocated = false } = day;
  const hours = formatNumber(loadHours, 1);
  return (
    <View
      style={[
        tw.style(
          capacityHours === 0 && 'bg-surface-muted',
          isOverAllocated && 'bg-danger-tint',
          endsWeek && 'border-r border-border',
        ),
        { width },
      ]}
    >
      {isToday && <View style={tw`absolute bottom-0 left-1/2 top-8 -ml-px w-0.5 bg-chart-1`} />}
      <View style={[tw`items-center justify-center`, { height: LOAD_ROW_HEIGHT }]}>
        <Text
          variant={isOverAllocated ? 'label' : 'caption'}
          color={isOverAllocated ? 'danger' : 'secondary'}
          maxFontSizeMultiplier={1.3}
          aria-label={
            isOverAllocated ? `${formatDate(date, 'd MMMM')}, ${hours} h, over capacity` : undefined
          }
        >
          {loadHours > 0 ? hours : '–'}
        </Text>
      </View>
    </View>
  );
}
