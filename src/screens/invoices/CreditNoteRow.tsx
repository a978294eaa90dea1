import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CreditNote } from '../../api/creditNotes';
import { formatBaseAmount } from '../../components/invoices/invoiceLabels';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { formatMoney } from '../../utils/numbers';

/** A deduction among the invoices of a month's revenue. */
export function CreditNoteRow({
  creditNote,
  onPress,
}: {
  creditNote: CreditNote;
  onPress(): void;
}): ReactElement {
  const { accountName, number, invoiceNumber, total, currency } = creditNote;
  const { tw } = useTheme();
  const baseAmount = formatBaseAmount(`-${total}`, creditNote, useSession().workspace.baseCurrency);
  return (
    <ListRow
      leading={<Avatar name={accountName} />}
      title={accountName}
      subtitle={`${number} · for ${invoiceNumber}`}
      trailing={
        <View style={tw`items-end gap-0.5`}>
          <Text variant="strong">{formatMoney(`-${total}`, currency)}</Text>
          {baseAmount ? <Text variant="caption">{baseAmount}</Text> : null}
          <Badge label="Credit note" tone="warning" />
        </View>
      }
      onPress={onPress}
    />
  );
}
