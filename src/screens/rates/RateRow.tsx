import type { ReactElement } from 'react';
import { Text } from '../../components/ui/Text';
import { ListRow } from '../../components/ui/ListRow';
import { useSession } from '../../context/session';
import { formatNumber } from '../../utils/numbers';

const RATE_FRACTION_DIGITS = 6;
const INVERSE_FRACTION_DIGITS = 4;

interface RateRowProps {
  currency: string;
  rateToBase: string;
  onPress?: () => void;
}

export function RateRow({ currency, rateToBase, onPress }: RateRowProps): ReactElement {
  const { baseCurrency } = useSession().workspace;
  const inverseRate = formatNumber(1 / Number(rateToBase), INVERSE_FRACTION_DIGITS);
  return (
    <ListRow
      title={`1 ${currency}`}
      subtitle={`1 ${baseCurrency} = ${inverseRate} ${currency}`}
      trailing={
        <Text variant="strong">
          {formatNumber(rateToBase, RATE_FRACTION_DIGITS)} {baseCurrency}
        </Text>
      }
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}
