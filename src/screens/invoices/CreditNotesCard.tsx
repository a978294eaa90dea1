import FileMinus from 'lucide-react-native/icons/file-minus';
import type { ReactElement } from 'react';
import { getCreditNotesQuery, type CreditNote } from '../../api/creditNotes';
import { QueryView } from '../../components/states/QueryView';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { Card, CardHeader } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

const MAIL_LABELS = {
  waiting: 'e-mail waiting',
  delivered: 'e-mailed',
  failed: 'e-mail not delivered',
};

function CreditNoteItem({ creditNote }: { creditNote: CreditNote }): ReactElement {
  const { id, number, kind, date, reason, mailStatus, total, currency } = creditNote;
  const name = `Credit note ${number}`;
  const { print, sharePdf } = useDocumentActions(`/credit-notes/${id}`, name);
  return (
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
          actions={[sharePdf, print]}
          isPlain
        />
      }
    />
  );
}

export function CreditNotesCard({ invoiceId }: { invoiceId: string }): ReactElement {
  const query = useApiQuery(getCreditNotesQuery({ invoiceId }));
  return (
    <Card>
      <CardHeader title="Credit notes" />
      <QueryView query={query} subject="credit notes" skeletonRowCount={1}>
        {({ items }) => items.map(item => <CreditNoteItem key={item.id} creditNote={item} />)}
      </QueryView>
    </Card>
  );
}
