import type { ReactElement } from 'react';
import type { EInvoiceCheck } from '../../api/eInvoices';
import type { Invoice } from '../../api/invoices';
import { useSession } from '../../context/session';
import { useNavigator } from '../../hooks/useNavigator';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

type MissingField = EInvoiceCheck['missingFields'][number];

interface FieldRow {
  title: string;
  subtitle: string;
  /** Opens the screen where the field is entered. */
  onPress?: () => void;
}

interface MissingFieldListProps {
  fields: MissingField[];
  invoice: Invoice;
  onNavigate(): void;
}

export function MissingFieldList(props: MissingFieldListProps): ReactElement {
  const { fields, invoice, onNavigate } = props;
  const { can } = useSession();
  const navigator = useNavigator();

  function openCompanySettings(): void {
    onNavigate();
    navigator.navigate('Settings', { page: 'company' });
  }

  function openAccount(): void {
    onNavigate();
    navigator.navigate('AccountDetail', { accountId: invoice.accountId });
  }

  const sellerRow = can('settings:edit')
    ? { subtitle: 'Add it in Settings, under Company', onPress: openCompanySettings }
    : { subtitle: 'Ask a manager to add it in Settings' };
  const buyerRow = { subtitle: `Add it to ${invoice.accountName}`, onPress: openAccount };
  const rowsByField: Record<MissingField, FieldRow> = {
    'seller.country': { ...sellerRow, title: 'Your country' },
    'seller.vatId': { ...sellerRow, title: 'Your VAT ID, with its country code' },
    'buyer.country': { ...buyerRow, title: 'The customer’s country' },
    'buyer.vatId': { ...buyerRow, title: 'The customer’s VAT ID, with its country code' },
    lines: { title: 'Invoice lines', subtitle: 'This invoice has none, so share its PDF' },
  };

  return (
    <>
      <Notice
        tone="warning"
        title="Some details are missing"
        message="An e-invoice needs the details below. Until they are added, e-mails carry only the PDF."
      />
      <Card>
        {fields.map((field, index) => (
          <ListRow
            key={field}
            {...rowsByField[field]}
            isFirst={index === 0}
            hasChevron={Boolean(rowsByField[field].onPress)}
          />
        ))}
      </Card>
    </>
  );
}
