import type { ReactElement } from 'react';
import { getInvoiceTitle } from '../../components/invoices/invoiceLabels';
import { DocumentHeader } from '../../components/lines/DocumentHeader';
import { InvoiceTitle } from './InvoiceTitle';
import { useInvoiceActions, type InvoiceActionOptions } from './useInvoiceActions';

export function InvoiceHeader(props: InvoiceActionOptions): ReactElement {
  const { invoice } = props;
  const actions = useInvoiceActions(props);
  return (
    <DocumentHeader
      actions={actions}
      menuTitle={getInvoiceTitle(invoice)}
      menuLabel="Invoice actions"
    >
      <InvoiceTitle invoice={invoice} />
    </DocumentHeader>
  );
}
