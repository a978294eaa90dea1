import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { FixedPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { useSession } from '../../context/session';
import { useListExportAction } from '../../hooks/useExportAction';
import { useToday } from '../../hooks/useToday';
import type { TimeFilterParams } from '../../types/routes/time';
import { joinParts } from '../../utils/text';
import { BreakdownCard } from './BreakdownCard';
import { TimeOverview } from './TimeOverview';
import { TotalsCard } from './TotalsCard';
import { formatDateRange } from './weeks';

const BILLABLE_LABELS = { true: 'billable', false: 'not billable' };
const UNINVOICED_LABELS = { true: 'not invoiced', false: 'invoiced' };

interface FilteredTimeProps {
  filter: TimeFilterParams;
  onClear(): void;
}

/** The entries behind a figure on another screen, with their total. */
export function FilteredTime({ filter, onClear }: FilteredTimeProps): ReactElement {
  const { member } = useSession();
  const exportAction = useListExportAction('time-entries', filter);
  const description = joinParts([
    formatDateRange(filter, useToday()),
    filter.memberId === member.id && 'my time',
    filter.billable && BILLABLE_LABELS[filter.billable],
    filter.uninvoiced && UNINVOICED_LABELS[filter.uninvoiced],
  ]);

  return (
    <Screen title="Time" subtitle={description} menuActions={[exportAction]}>
      <FixedPage>
        <TimeOverview
          filter={filter}
          empty={{ icon: Timer, title: 'No time here', message: 'No entry matches this view.' }}
          summary={
            <TotalsCard label={description} filter={filter}>
              <Button label="My week" onPress={onClear} />
            </TotalsCard>
          }
          breakdowns={
            <>
              <BreakdownCard filter={filter} groupBy="project" />
              <BreakdownCard filter={filter} groupBy="member" />
            </>
          }
        />
      </FixedPage>
    </Screen>
  );
}
