import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getInvoiceQuery } from '../../api/invoices';
import { getPaymentsQuery } from '../../api/payments';
import { SendInvoiceDialog } from '../../components/invoices/SendInvoiceDialog';
import { ScrollPage } from '../../components/layout/Page';
import { LineTable } from '../../components/lines/LineTable';
import { TotalsSummary } from '../../components/lines/TotalsSummary';
import { MissingDataView } from '../../components/states/QueryView';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useLayout } from '../../hooks/useLayout';
import { formatCount } from '../../utils/numbers';
import { InvoiceFacts } from './InvoiceFacts';
import { InvoiceHeader } from './InvoiceHeader';
import { InvoiceHistory } from './InvoiceHistory';
import { MailNotice } from './MailNotice';
import { PaymentDialog } from './PaymentDialog';
import { PaymentsCard } from './PaymentsCard';
import type { InvoiceDialog } from './useInvoiceActions';

function describeLinkedWork({ timeEntryCount }: { timeEntryCount: number }): string | null {
  return timeEntryCount > 0 ? formatCount(timeEntryCount, 'time entry', 'time entries') : null;
}

interface InvoiceDetailProps {
  invoiceId: string;
  onDeleted(): void;
}

export function InvoiceDetail({ invoiceId, onDeleted }: InvoiceDetailProps): ReactElement {
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const query = useApiQuery(getInvoiceQuery(invoiceId));
  const payments = useApiQuery(getPaymentsQuery(invoiceId));
  const [dialog, setDialog] = useState<InvoiceDialog | null>(null);
  const invoice = query.data;
  const hasPayments = Boolean(payments.data?.items.length);

  if (!invoice) {
    return (
      <Card style={tw`flex-1`}>
        <MissingDataView query={query} subject="this invoice" />
      </Card>
    );
  }
  return (
    <ScrollPage isPane>
      <Card style={tw`gap-4 p-4`}>
        <InvoiceHeader
          invoice={invoice}
          hasPayments={hasPayments}
          onOpenDialog={setDialog}
          onDeleted={onDeleted}
        />
        <MailNotice invoice={invoice} onMailAgain={() => setDialog({ type: 'send' })} />
        <InvoiceFacts invoice={invoice} />
        <LineTable
          lines={invoice.lines}
          currency={invoice.currency}
          getCaption={describeLinkedWork}
        />
        <View style={tw`flex-row flex-wrap justify-end gap-4`}>
          {invoice.note ? (
            <View style={tw`min-w-56 flex-1 gap-1`}>
              <Text variant="overline">Note</Text>
              <Text selectable>{invoice.note}</Text>
            </View>
          ) : null}
          <View style={tw.style('px-3.5', isCompact ? 'w-full' : 'w-72')}>
            <TotalsSummary lines={invoice.lines} currency={invoice.currency} />
          </View>
        </View>
      </Card>
      {(hasPayments || payments.error) && (
        <PaymentsCard
          invoice={invoice}
          query={payments}
          onEdit={payment => setDialog({ type: 'payment', payment })}
        />
      )}
      <InvoiceHistory invoice={invoice} />
      {dialog?.type === 'send' && (
        <SendInvoiceDialog invoice={invoice} onClose={() => setDialog(null)} />
      )}
      {dialog?.type === 'payment' && (
        <PaymentDialog
          invoice={invoice}
          payment={dialog.payment}
          isRefund={dialog.isRefund}
          onClose={() => setDialog(null)}
        />
      )}
    </ScrollPage>
  );
}
