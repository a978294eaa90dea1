import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { ImportButton } from '../../components/imports/ImportButton';
import { BreakdownCard } from './BreakdownCard';
import { TimeOverview } from './TimeOverview';
import { WeekCard, type WeekCardProps } from './WeekCard';

/** The entries of a week, or of its selected day, with their totals. */
export function WeekEntries(props: WeekCardProps): ReactElement {
  const { week, selectedDate } = props;
  const filter = { ...props.filter, from: selectedDate ?? week.from, to: selectedDate ?? week.to };
  return (
    <TimeOverview
      filter={filter}
      empty={{
        icon: Timer,
        title: selectedDate ? 'No time on this day' : 'No time in this week',
        message: 'Start the timer below, or add time that you have already worked.',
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
