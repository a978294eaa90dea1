import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../utils/dates';
import { formatWeek, listWeekDates, type Week } from './weeks';
import { WeekStepper } from './WeekStepper';

interface GridCardProps extends PropsWithChildren {
  week: Week;
  /** Heads the first column. */
  rowNoun: string;
  onChangeWeek(week: Week): void;
}

/** The frame and the column headings of a list of `GridRow`s. */
export function GridCard(props: GridCardProps): ReactElement {
  const { week, rowNoun, onChangeWeek, children } = props;
  const { tw } = useTheme();
  const { isWide } = useLayout();
  const today = useToday();
  return (
    <Card style={tw`flex-1`}>
      <View style={tw`flex-row items-center gap-2 py-2 pl-4 pr-2`}>
        <Text variant="heading" role="heading" style={tw`flex-1`}>
          {formatWeek(week, today)}
        </Text>
        <WeekStepper week={week} onChange={onChangeWeek} />
      </View>
      <View
        style={tw.style(
          'flex-row items-center gap-3 border-b border-border bg-surface-muted py-2',
          isWide ? 'px-4' : 'px-1',
        )}
      >
        {isWide && (
          <Text variant="overline" style={tw`flex-1`}>
            {rowNoun}
          </Text>
        )}
        <View style={tw.style('flex-row', isWide ? 'w-126' : 'flex-1')}>
          {listWeekDates(week).map(date => (
            <Text
              key={date}
              variant={date === today ? 'label' : 'caption'}
              color={date === today ? 'accent' : 'secondary'}
              style={tw`flex-1 text-center`}
            >
              {formatDate(date, "EEE'\n'd")}
            </Text>
          ))}
        </View>
        {isWide && (
          <Text variant="overline" style={tw`w-20 text-right`}>
            Total
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}
