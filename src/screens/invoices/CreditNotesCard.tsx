import FileCode from 'lucide-react-native/icons/file-code';
import FileMinus from 'lucide-react-native/icons/file-minus';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { getCreditNotesQuery, type CreditNote } from '../../api/creditNotes';
import type { Invoice } from '../../api/invoices';
import { EInvoiceDialog } from '../../components/exports/EInvoiceDialog';
import { QueryView } from '../../components/states/QueryView';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { Card, CardHeader } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { MailCreditNoteDialog } from './MailCreditNoteDialog';

const MAIL_LABELS = {
  waiting: 'e-mail waiting',
  delivered: 'e-mailed',
  failed: 'e-mail not delivered',
};

interface CreditNoteItemProps {
  creditNote: CreditNote;
  invoice: Invoice;
}

function CreditNoteItem({ creditNote, invoice }: CreditNoteItemProps): ReactElement {
  const { id, number, kind, date, reason, mailStatus, total, currency } = creditNote;
  const name = `Credit note ${number}`;
  const recordPath = `/credit-notes/${id}`;
  const { print, sharePdf } = useDocumentActions(recordPath, name);
  const { can } = useSession();
  const [openDialog, setOpenDialog] = useState<'mail' | 'eInvoice'>();
  const mailAction = can('invoices:send') && {
    label: mailStatus ? 'E-mail again' : 'Send by e-mail',
    icon: Mail,
    onPress: () => setOpenDialog('mail'),
  };
  const eInvoiceAction = {
    label: 'E-invoice',
    icon: FileCode,
    onPress: () => setOpenDialog('eInvoice'),
  };
  return (
    <>
      <ListRow
        leading={<IconTile icon={FileMinus} tone="warning" />}
        title={number}
        subtitle={joinParts([
          formatDate(date),
          kind === 'write_off' && 'write-off',
          mailStatus && MAIL_LABELS[mailStatus],
          reason,
        ])}
        trailing={<Text variant="strong">{formatMoney(`-${total}`, currency)}</Text>}
        trailingControl={
          <ActionMenu
            title={name}
            label={`Actions for ${name}`}
            actions={[mailAction, sharePdf, print, eInvoiceAction]}
            isPlain
          />
        }
      />
      {openDialog === 'mail' && (
        <MailCreditNoteDialog
          creditNote={creditNote}
          invoice={invoice}
          onClose={() => setOpenDialog(undefined)}
        />
      )}
      {openDialog === 'eInvoice' && (
        <EInvoiceDialog
          recordPath={recordPath}
          name={name}
          invoice={invoice}
          onClose={() => setOpenDialog(undefined)}
        />
      )}
    </>
  );
}

export function CreditNotesCard({ invoice }: { invoice: Invoice }): ReactElement {
  const query = useApiQuery(getCreditNotesQuery({ invoiceId: invoice.id }));
  return (
    <Card>
      <CardHeader title="Credit notes" />
      <QueryView query={query} subject="credit notes" skeletonRowCount={1}>
        {({ items }) =>
          items.map(item => <CreditNoteItem key={item.id} creditNote={item} invoice={invoice} />)
        }
      </QueryView>
    </Card>
  );
}
