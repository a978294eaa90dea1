import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { addDaysToDate, getWeekRange, listDates } from '../../../server/src/domain/periods.ts';
import { getAgendaQuery } from '../../api/activities';
import type { ActivityRowHandlers } from '../../components/activities/ActivityRow';
import { Card } from '../../components/ui/Card';
import { PeriodStepper } from '../../components/ui/PeriodStepper';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { formatDate, formatShortDate } from '../../utils/dates';
import { GroupedActivityList } from './GroupedActivityList';
import { WeekColumns } from './WeekColumns';
import { WeekStrip } from './WeekStrip';

const DAY_COUNTS = { day: 1, week: 7 };

interface AgendaCardProps {
  /** Without it, everyone's activities. */
  ownerId: string | undefined;
  span: 'day' | 'week';
  date: string;
  today: string;
  rowProps: ActivityRowHandlers;
  onChangeDate(date: string): void;
  onOpenDay(date: string): void;
}

export function AgendaCard(props: AgendaCardProps): ReactElement {
  const { ownerId, span, date, today, rowProps, onChangeDate, onOpenDay } = props;
  const { tw } = useTheme();
  const { isWide } = useLayout();
  const week = getWeekRange(date);
  const dates = listDates(week);
  const range = span === 'day' ? { from: date, to: date } : week;
  const weekActivities = usePagedQuery(getAgendaQuery(ownerId, week));
  const activities = usePagedQuery(getAgendaQuery(ownerId, range));
  const title =
    span === 'day'
      ? `${formatDate(date, 'EEEE')} ${formatShortDate(date, today)}`
      : `${formatDate(week.from, 'd MMM')} – ${formatShortDate(week.to, today)}`;
  const showsColumns = isWide && span === 'week' && Boolean(activities.data?.length);
  const includesToday = range.from <= today && today <= range.to;

  return (
    <Card style={tw`flex-1`}>
      <PeriodStepper
        title={title}
        unit={span}
        resetAction={!includesToday && { label: 'Today', onPress: () => onChangeDate(today) }}
        onStep={direction => onChangeDate(addDaysToDate(date, direction * DAY_COUNTS[span]))}
      />
      <WeekStrip
        dates={dates}
        today={today}
        selectedDate={span === 'day' ? date : undefined}
        activities={weekActivities.data ?? []}
        onSelect={onOpenDay}
      />
      {showsColumns ? (
        <WeekColumns dates={dates} query={activities} rowProps={rowProps} />
      ) : (
        <GroupedActivityList
          key={range.from + span}
          query={activities}
          rowProps={rowProps}
          empty={{
            icon: CalendarDays,
            tone: 'neutral',
            title: 'Nothing planned',
            message: `There are no activities this ${span}. Add one with New activity.`,
          }}
        />
      )}
    </Card>
  );
}
