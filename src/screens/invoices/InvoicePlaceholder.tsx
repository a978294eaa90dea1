import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { InvoiceListItem } from '../../api/invoices';
import { MissingDataView } from '../../components/states/QueryView';
import { Card } from '../../components/ui/Card';
import { Facts } from '../../components/ui/Facts';
import { useTheme } from '../../context/theme';
import type { DataState } from '../../hooks/useApiQuery';
import { getCachedRows } from '../../sync/cachedRows';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import { InvoiceTitle } from './InvoiceTitle';

interface InvoicePlaceholderProps {
  invoiceId: string;
  query: DataState<unknown>;
}

/** What the cached list row tells about an invoice that is loading or out of reach. */
export function InvoicePlaceholder({ invoiceId, query }: InvoicePlaceholderProps): ReactElement {
  const { tw } = useTheme();
  const cachedRows = getCachedRows<InvoiceListItem>(useQueryClient(), '/invoices');
  const row = query.error ? undefined : cachedRows.find(({ id }) => id === invoiceId);

  return (
    <Card style={tw`flex-1`}>
      {row && (
        <View style={tw`gap-4 p-4`}>
          <InvoiceTitle invoice={row} />
          <Facts
            facts={[
              { label: 'Issue date', value: row.issueDate && formatDate(row.issueDate) },
              { label: 'Due', value: row.dueDate && formatDate(row.dueDate) },
              { label: 'Total', value: formatMoney(row.total, row.currency) },
            ]}
          />
        </View>
      )}
      <MissingDataView query={query} subject={row ? 'the rest of this invoice' : 'this invoice'} />
    </Card>
  );
}
