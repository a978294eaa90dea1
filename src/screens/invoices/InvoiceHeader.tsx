import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getInvoiceBadge, getInvoiceTitle } from '../../components/invoices/invoiceLabels';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { Badge } from '../../components/ui/Badge';
import { Button, IconButton } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { joinParts } from '../../utils/text';
import { useInvoiceActions, type InvoiceActionOptions } from './useInvoiceActions';

export function InvoiceHeader(props: InvoiceActionOptions): ReactElement {
  const { invoice } = props;
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const { mainAction, quickAction, menuActions } = useInvoiceActions(props);
  const title = getInvoiceTitle(invoice);

  return (
    <View style={tw.style('gap-3', !isCompact && 'flex-row items-start')}>
      <View style={tw.style(!isCompact && 'flex-1')}>
        <View style={tw`flex-row flex-wrap items-center gap-x-2.5`}>
          <Text variant="title" role="heading" style={tw`shrink`}>
            {title}
          </Text>
          <Badge {...getInvoiceBadge(invoice)} />
        </View>
        <Text variant="caption">{joinParts([invoice.accountName, invoice.projectName])}</Text>
      </View>
      <View style={tw`flex-row gap-2`}>
        {quickAction && <IconButton {...quickAction} />}
        <ActionMenu title={title} label="Invoice actions" actions={menuActions} />
        {mainAction && (
          <Button
            {...mainAction}
            variant={isCompact ? 'primary' : 'secondary'}
            style={tw.style(isCompact && 'flex-1')}
          />
        )}
      </View>
    </View>
  );
}
