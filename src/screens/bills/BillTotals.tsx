import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getBillSummaryQuery, type BillFilter } from '../../api/bills';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useApiQuery } from '../../hooks/useApiQuery';
import { formatCount, formatMoney } from '../../utils/numbers';

/** The sum of the whole filtered list, in the base currency. */
export function BillTotals({ filter }: { filter: BillFilter }): ReactElement | null {
  const { tw } = useTheme();
  const summary = useApiQuery(getBillSummaryQuery(filter)).data;
  if (!summary || summary.count === 0) {
    return null;
  }
  return (
    <View style={tw`flex-row items-center gap-3 border-t border-border bg-surface-muted px-4 py-2`}>
      <Text variant="overline">{formatCount(summary.count, filter.kind ?? 'item')}</Text>
      <View style={tw`flex-1 items-end`}>
        <Text variant="label" color="primary">
          {`${formatMoney(summary.net, summary.currency)} before VAT`}
        </Text>
        <Text variant="caption">{`${formatMoney(summary.total, summary.currency)} with VAT`}</Text>
      </View>
    </View>
  );
}
