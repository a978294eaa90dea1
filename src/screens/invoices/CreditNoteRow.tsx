import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CreditNote } from '../../api/creditNotes';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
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
  return (
    <ListRow
      leading={<Avatar name={accountName} />}
      title={accountName}
      subtitle={`${number} · for ${invoiceNumber}`}
      trailing={
        <View style={tw`items-end gap-0.5`}>
          <Text variant="strong">{formatMoney(`-${total}`, currency)}</Text>
          <Badge label="Credit note" tone="warning" />
        </View>
      }
      onPress={onPress}
    />
  );
}
