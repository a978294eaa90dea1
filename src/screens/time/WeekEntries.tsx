import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { addDaysToDate } from '../../../server/src/domain/periods.ts';
import { ImportButton } from '../../components/imports/ImportButton';
import { useSession } from '../../context/session';
import { useToday } from '../../hooks/useToday';
import { BreakdownCard } from './BreakdownCard';
import { TimeOverview } from './TimeOverview';
import { WeekCard, type WeekCardProps } from './WeekCard';
import { getWeek, includePreviousWeek } from './weeks';

/** The entries of a week, or of its selected day, with their totals. */
export function WeekEntries({ onAdd, ...props }: WeekCardProps & { onAdd(): void }): ReactElement {
  const { week, selectedDate } = props;
  const { member } = useSession();
  const today = useToday();
  const filter = { ...props.filter, from: selectedDate ?? week.from, to: selectedDate ?? week.to };
  // The member's current week continues into the last one, whose entries can be restarted.
  const includesLastWeek =
    !selectedDate && filter.memberId === member.id && week.from === getWeek(today).from;
  return (
    <TimeOverview
      filter={includesLastWeek ? { ...filter, ...includePreviousWeek(week) } : filter}
      lastWeekEnd={includesLastWeek ? addDaysToDate(week.from, -1) : undefined}
      empty={{
        icon: Timer,
        title: selectedDate ? 'No time on this day' : 'No time in this week',
        message: 'Start the timer below, or add time that you have already worked.',
        action: { label: 'Add an entry', icon: Plus, onPress: onAdd },
        children: !selectedDate && <ImportButton kind="timeEntries" />,
      }}
      summary={<WeekCard {...props} />}
      breakdowns={
        <>
          {!filter.memberId && <BreakdownCard filter={filter} groupBy="member" />}
          <BreakdownCard filter={filter} groupBy="project" />
        </>
      }
    />
  );
}
