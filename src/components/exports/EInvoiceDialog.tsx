import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { createFileName } from '../../../server/src/domain/fileNames.ts';
import { getEInvoiceCheckQuery, getUbl } from '../../api/eInvoices';
import type { Invoice } from '../../api/invoices';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useFileActions } from '../../hooks/useFiles';
import { formatMoney, formatNumber } from '../../utils/numbers';
import { QueryView } from '../states/QueryView';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { MissingFieldList } from './MissingFieldList';

interface EInvoiceDialogProps {
  /** The API path of `invoice` or of one of its credit notes. */
  recordPath: string;
  /** Titles the dialog and the file. */
  name: string;
  invoice: Invoice;
  onClose(): void;
}

export function EInvoiceDialog(props: EInvoiceDialogProps): ReactElement {
  const { recordPath, name, invoice, onClose } = props;
  const { shareDownload } = useFileActions();
  const query = useApiQuery(getEInvoiceCheckQuery(recordPath));
  const footer = query.data?.isReady && (
    <Button
      label="Share XML"
      icon={Share}
      variant="primary"
      onPress={() => shareDownload(getUbl(recordPath), createFileName(`${name}.xml`))}
    />
  );

  return (
    <Dialog title="E-invoice" subtitle={name} width={460} footer={footer} onClose={onClose}>
      <QueryView query={query} subject="the e-invoice" skeletonRowCount={2}>
        {({ isReady, missingFields, vatMismatches }) => (
          <>
            {isReady && (
              <Notice
                tone="success"
                icon={CircleCheck}
                title="Ready to share"
                message="A UBL file in the European standard EN 16931, for your customer’s accounting system. E-mails from now on carry it beside the PDF."
              />
            )}
            {missingFields.length > 0 && (
              <MissingFieldList fields={missingFields} invoice={invoice} onNavigate={onClose} />
            )}
            {vatMismatches.map(({ vatPct, lineVat, expectedVat }) => (
              <Notice
                key={vatPct}
                title={`The ${formatNumber(vatPct, 4)}% VAT is too far off`}
                message={`Rounded line by line it is ${formatMoney(lineVat, invoice.currency)}, but on the sum it is ${formatMoney(expectedVat, invoice.currency)}. An e-invoice must differ by less than ${formatMoney('1', invoice.currency)}. Share the PDF, or issue it again with fewer lines.`}
              />
            ))}
          </>
        )}
      </QueryView>
    </Dialog>
  );
}
