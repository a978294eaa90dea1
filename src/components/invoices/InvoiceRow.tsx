import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { InvoiceListItem } from '../../api/invoices';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useToday } from '../../hooks/useToday';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { describeInvoiceProgress, formatBaseAmount, getInvoiceBadge } from './invoiceLabels';

interface InvoiceRowProps {
  invoice: InvoiceListItem;
  /** For a list of one account's invoices, where the number leads. */
  isAccountHidden?: boolean;
  isSelected?: boolean;
  onPress(): void;
}

/** An open invoice shows its balance, so that a list of them adds up to what is outstanding. */
export function InvoiceRow(props: InvoiceRowProps): ReactElement {
  const { invoice, isAccountHidden, isSelected, onPress } = props;
  const { tw } = useTheme();
  const progress = describeInvoiceProgress(invoice, useToday());
  const { status, accountName, projectName } = invoice;
  const number = invoice.number ?? 'Draft';
  const isVoid = status === 'void';
  const amount = status === 'sent' ? invoice.balance : invoice.total;
  const baseAmount = formatBaseAmount(amount, invoice, useSession().workspace.baseCurrency);

  return (
    <ListRow
      leading={!isAccountHidden && <Avatar name={accountName} />}
      title={isAccountHidden ? number : accountName}
      subtitle={joinParts(
        isAccountHidden
          ? [projectName, progress]
          : [status !== 'scheduled' && number, progress || projectName],
      )}
      trailing={
        <View style={tw`items-end gap-0.5`}>
          <Text
            variant="strong"
            color={isVoid ? 'secondary' : 'primary'}
            style={tw.style(isVoid && 'line-through')}
          >
            {formatMoney(amount, invoice.currency)}
          </Text>
          {baseAmount ? <Text variant="caption">{baseAmount}</Text> : null}
          <Badge {...getInvoiceBadge(invoice)} />
        </View>
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
