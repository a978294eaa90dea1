import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { formatMinutes } from '../../../server/src/domain/duration.ts';
import { getTimeSummaryQuery, type TimeEntryFilter } from '../../api/timeEntries';
import { Card } from '../../components/ui/Card';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useApiQuery } from '../../hooks/useApiQuery';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { TotalFigure } from './TotalFigure';
import { useTimeTotals } from './useTimeTotals';

interface TotalsCardProps extends PropsWithChildren {
  label: string;
  filter: TimeEntryFilter;
  budgetHours?: number;
}

/** The total of a filtered list. `children` sit beside the figure. */
export function TotalsCard({
  label,
  filter,
  budgetHours,
  children,
}: TotalsCardProps): ReactElement {
  const { tw } = useTheme();
  const { workspace } = useSession();
  const totals = useTimeTotals(filter, 'project').data;
  const billableValue = useApiQuery(getTimeSummaryQuery(filter, 'project')).data?.billableValue;
  const budgetFraction = totals && budgetHours ? totals.minutes / (budgetHours * 60) : undefined;

  return (
    <Card style={tw`gap-2.5 p-4`}>
      <View style={tw`flex-row items-center gap-3`}>
        <TotalFigure label={label} minutes={totals?.minutes} targetHours={budgetHours} />
        {children}
      </View>
      {budgetFraction !== undefined && (
        <ProgressBar
          label="Budget used"
          fraction={budgetFraction}
          color={budgetFraction > 1 ? 'danger' : 'chart-1'}
        />
      )}
      {totals && (
        <Text variant="caption">
          {joinParts([
            `${formatMinutes(totals.billableMinutes)} billable`,
            Number(billableValue) > 0 &&
              billableValue &&
              `worth ${formatMoney(billableValue, workspace.baseCurrency)}`,
          ])}
        </Text>
      )}
    </Card>
  );
}
