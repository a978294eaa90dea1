import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { InvoiceListItem } from '../../api/invoices';
import { getInvoiceBadge, getInvoiceTitle } from '../../components/invoices/invoiceLabels';
import { Badge } from '../../components/ui/Badge';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { joinParts } from '../../utils/text';

export function InvoiceTitle({ invoice }: { invoice: InvoiceListItem }): ReactElement {
  const { tw } = useTheme();
  return (
    <View>
      <View style={tw`flex-row flex-wrap items-center gap-x-2.5`}>
        <Text variant="title" role="heading" style={tw`shrink`}>
          {getInvoiceTitle(invoice)}
        </Text>
        {invoice.number !== null && <Badge {...getInvoiceBadge(invoice)} />}
      </View>
      <Text variant="caption">{joinParts([invoice.accountName, invoice.projectName])}</Text>
    </View>
  );
}
