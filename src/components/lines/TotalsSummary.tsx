import type { ReactElement } from 'react';
import { View } from 'react-native';
import { calculateDocumentTotals, type PricedLine } from '../../../server/src/domain/totals.ts';
import { useTheme } from '../../context/theme';
import { formatMoney } from '../../utils/numbers';
import { Text } from '../ui/Text';
import { formatVatPct } from './lineLabels';

export interface AmountRow {
  label: string;
  amount: string;
  isStrong?: boolean;
}

interface TotalsSummaryProps {
  lines: readonly PricedLine[];
  currency: string;
  /** Shown below the total, such as payments and the balance. */
  extraRows?: readonly AmountRow[];
}

const ROW_CLASSES = 'flex-row items-baseline justify-between gap-4';

export function TotalsSummary({ lines, currency, extraRows }: TotalsSummaryProps): ReactElement {
  const { tw } = useTheme();
  const { net, total, vatSubtotals } = calculateDocumentTotals(lines, currency);

  function renderRow({ label, amount, isStrong }: AmountRow): ReactElement {
    const variant = isStrong ? 'strong' : 'body';
    return (
      <View key={label} accessible style={tw.style(ROW_CLASSES)}>
        <Text variant={variant} color={isStrong ? 'primary' : 'secondary'} style={tw`shrink`}>
          {label}
        </Text>
        <Text variant={variant}>{formatMoney(amount, currency)}</Text>
      </View>
    );
  }

  return (
    <View style={tw`gap-1.5`}>
      {renderRow({ label: 'Net', amount: net })}
      {vatSubtotals.map(({ vatPct, vat }) =>
        renderRow({ label: `VAT ${formatVatPct(vatPct)}`, amount: vat }),
      )}
      <View accessible style={tw.style(ROW_CLASSES, 'flex-wrap')}>
        <Text variant="heading">Total</Text>
        <Text variant="title">{formatMoney(total, currency)}</Text>
      </View>
      {extraRows?.map(renderRow)}
    </View>
  );
}
