import type { ReactElement } from 'react';
import { View } from 'react-native';
import { calculateDocumentTotals, type PricedLine } from '../../../server/src/domain/totals.ts';
import { useTheme } from '../../context/theme';
import { formatMoney } from '../../utils/numbers';
import { Text } from '../ui/Text';

interface FooterTotalProps {
  lines: readonly PricedLine[];
  currency: string;
}

/** The live total for the footer of a `FormScreen`. */
export function FooterTotal({ lines, currency }: FooterTotalProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View accessible style={tw`grow`}>
      <Text variant="caption">Total with VAT</Text>
      <Text variant="heading">
        {formatMoney(calculateDocumentTotals(lines, currency).total, currency)}
      </Text>
    </View>
  );
}
