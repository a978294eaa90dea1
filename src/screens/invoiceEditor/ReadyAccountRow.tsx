import type { ReactElement } from 'react';
import { formatMinutes } from '../../../server/src/domain/duration.ts';
import type { ReadyAccount } from '../../api/invoices';
import { Checkbox } from '../../components/ui/Checkbox';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useNavigator } from '../../hooks/useNavigator';
import { useToday } from '../../hooks/useToday';
import { formatShortDate } from '../../utils/dates';
import { formatCount, formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

interface ReadyAccountRowProps {
  account: ReadyAccount;
  isIncluded: boolean;
  onChange(isIncluded: boolean): void;
}

export function ReadyAccountRow({
  account,
  isIncluded,
  onChange,
}: ReadyAccountRowProps): ReactElement {
  const { accountId, accountName, minutes, splitCount, oldestDate, net, currency } = account;
  const navigator = useNavigator();
  const { baseCurrency } = useSession().workspace;
  const today = useToday();
  return (
    <ListRow
      title={accountName}
      subtitle={joinParts([
        minutes > 0 && `${formatMinutes(minutes)} h`,
        splitCount > 0 && formatCount(splitCount, 'cost'),
        `since ${formatShortDate(oldestDate, today)}`,
        currency !== baseCurrency && formatMoney(account.baseNet, baseCurrency),
      ])}
      leadingControl={
        <Checkbox label={`Include ${accountName}`} isChecked={isIncluded} onChange={onChange} />
      }
      trailing={
        <Text variant="strong" color={isIncluded ? 'primary' : 'secondary'}>
          {formatMoney(net, currency)}
        </Text>
      }
      hasChevron
      onPress={() => navigator.navigate('InvoiceCreator', { accountId })}
    />
  );
}
