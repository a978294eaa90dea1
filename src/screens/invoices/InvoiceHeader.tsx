import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getInvoiceTitle } from '../../components/invoices/invoiceLabels';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { Button, IconButton } from '../../components/ui/Button';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { InvoiceTitle } from './InvoiceTitle';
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
        <InvoiceTitle invoice={invoice} />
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
