import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getInvoiceQuery } from '../../api/invoices';
import { getPaymentsQuery } from '../../api/payments';
import { getLineCaption, hasCreditNotes } from '../../components/invoices/invoiceLabels';
import { ScrollPage } from '../../components/layout/Page';
import { LineTable } from '../../components/lines/LineTable';
import { TotalsSummary } from '../../components/lines/TotalsSummary';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useLayout } from '../../hooks/useLayout';
import { CreditNotesCard } from './CreditNotesCard';
import { InvoiceDialogs, type InvoiceDialog } from './InvoiceDialogs';
import { InvoiceFacts } from './InvoiceFacts';
import { InvoiceHeader } from './InvoiceHeader';
import { InvoiceHistory } from './InvoiceHistory';
import { InvoicePlaceholder } from './InvoicePlaceholder';
import { MailNotice } from './MailNotice';
import { PaymentsCard } from './PaymentsCard';
import { RecurrenceCard } from './RecurrenceCard';
import { StatusNotice } from './StatusNotice';

interface InvoiceDetailProps {
  invoiceId: string;
  onDialogOpened?(): void;
  onDeleted(): void;
}

export function InvoiceDetail(props: InvoiceDetailProps): ReactElement {
  const { invoiceId, onDialogOpened, onDeleted } = props;
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const query = useApiQuery(getInvoiceQuery(invoiceId));
  const payments = useApiQuery(getPaymentsQuery(invoiceId));
  const [dialog, setDialog] = useState<InvoiceDialog | null>(null);
  const invoice = query.data;
  const hasPayments = Boolean(payments.data?.items.length);

  function openDialog(nextDialog: InvoiceDialog): void {
    setDialog(nextDialog);
    onDialogOpened?.();
  }

  if (!invoice) {
    return <InvoicePlaceholder invoiceId={invoiceId} query={query} />;
  }
  return (
    <ScrollPage isPane>
      <Card style={tw`gap-4 p-4`}>
        <InvoiceHeader
          invoice={invoice}
          hasPayments={hasPayments}
          onOpenDialog={openDialog}
          onDeleted={onDeleted}
        />
        <MailNotice invoice={invoice} onMailAgain={() => openDialog({ type: 'send' })} />
        <StatusNotice invoice={invoice} onOpenDialog={openDialog} />
        <InvoiceFacts invoice={invoice} />
        <LineTable lines={invoice.lines} currency={invoice.currency} getCaption={getLineCaption} />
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
      {invoice.nextRun ? (
        <RecurrenceCard invoice={invoice} onChange={() => openDialog({ type: 'recurrence' })} />
      ) : null}
      {(hasPayments || payments.error) && (
        <PaymentsCard
          invoice={invoice}
          query={payments}
          onEdit={payment => openDialog({ type: 'payment', payment })}
        />
      )}
      {hasCreditNotes(invoice) && <CreditNotesCard invoice={invoice} />}
      <InvoiceHistory invoice={invoice} />
      {dialog && (
        <InvoiceDialogs invoice={invoice} dialog={dialog} onClose={() => setDialog(null)} />
      )}
    </ScrollPage>
  );
}
